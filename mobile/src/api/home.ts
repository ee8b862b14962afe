import type { HomeSummary } from '@shikena/domain/home';
import { queryOptions } from '@tanstack/react-query';
import { notePinLock } from '../stores/pinAttempts';
import { callDatabase } from './calls';
import { queryClient } from './queryClient';

export const homeQuery = queryOptions({
  queryKey: ['home'],
  async queryFn(): Promise<HomeSummary> {
    const home = await callDatabase<HomeSummary>('home', {});
    notePinLock(home.profile.pinLockedUntil ?? null);
    return home;
  },
  meta: { keptOffline: true },
  // Many screens read this, and opening one should cost no data.
  refetchOnMount: false,
  retryOnMount: false,
});

/** Shows at once what a reply has just told us. */
export function amendHome(amend: (home: HomeSummary) => Partial<HomeSummary>): void {
  queryClient.setQueryData(homeQuery.queryKey, (home) => home && { ...home, ...amend(home) });
}

/** Also drops a request already on its way, whose answer may be older than what we have just learned. */
export function reloadHome(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: homeQuery.queryKey });
}
