import { isRefusal } from '@shikena/domain/refusal';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { signOut } from './access';

const REFRESH_MS = 30_000;
const NO_ACCESS = 'This account has no access to the console, which is for Shikena’s support agents.';

async function leaveIfTurnedAway(error: Error): Promise<void> {
  if (isRefusal(error, 'forbidden')) await signOut(queryClient, NO_ACCESS);
  if (isRefusal(error, 'signed_out')) await signOut(queryClient, error.message);
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: leaveIfTurnedAway }),
  // Even a refused action may have changed something: a refund settles the order that it finds delivered.
  mutationCache: new MutationCache({ onError: leaveIfTurnedAway, onSettled: () => queryClient.invalidateQueries() }),
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchInterval: REFRESH_MS },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
