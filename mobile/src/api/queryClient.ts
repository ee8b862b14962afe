import { QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { keptOffline?: true };
  }
}

export const queryClient = new QueryClient({
  // Requests go out even when we seem offline, because a reply is how we learn that we are not.
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 30_000, gcTime: Infinity },
    // A finished mutation holds its PIN or password, so it is dropped at once.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
