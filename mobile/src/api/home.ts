import type { HomeSummary } from '@shikena/domain/home';
import { queryOptions } from '@tanstack/react-query';
import { notePinLock } from '../stores/pinAttempts';
import { callDatabase } from './calls';
import { outdateActivity } from './pages';
import { queryClient } from './queryClient';

function hasNews(known: HomeSummary, latest: HomeSummary): boolean {
  const standing = ({ transactions }: HomeSummary): string => transactions.map(({ id, status }) => id + status).join();
  return latest.unreadCount > known.unreadCount || standing(latest) !== standing(known);
}

export const homeQuery = queryOptions({
  queryKey: ['home'],
  async queryFn({ queryKey }): Promise<HomeSummary> {
    const home = await callDatabase<HomeSummary>('home', {});
    notePinLock(home.profile.pinLockedUntil ?? null);
    const known = queryClient.getQueryData<HomeSummary>(queryKey);
    if (known && hasNews(known, home)) outdateActivity();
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
