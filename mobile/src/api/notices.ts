import type { Notice } from '@shikena/domain/notice';
import { callDatabase } from './calls';
import { reloadHome } from './home';
import { ACTIVITY, pagedQuery, type PagedQuery, type Pages } from './pages';
import { queryClient } from './queryClient';

export const noticesQuery: PagedQuery<Notice> = {
  ...pagedQuery<Notice>([ACTIVITY, 'notices'], (after) => callDatabase('notices', { p_after: after })),
  staleTime: 0,
};

export function newestUnreadNotices(most: number): Promise<Notice[]> {
  return callDatabase('newest_unread_notices', { p_most: most });
}

/** Marks one notice read or, given none, all of them. */
export async function readNotices(id?: string): Promise<void> {
  await callDatabase('read_notices', { p_id: id });
  const marked = (notice: Notice): Notice => (!id || notice.id === id ? { ...notice, read: true } : notice);
  queryClient.setQueryData<Pages<Notice>>(
    noticesQuery.queryKey,
    (list) => list && { ...list, pages: list.pages.map((page) => ({ ...page, rows: page.rows.map(marked) })) },
  );
  void reloadHome();
}
