import type { Notice } from '@shikena/domain/notice';
import type { Page, PageCursor } from '@shikena/domain/page';
import { infiniteQueryOptions } from '@tanstack/react-query';
import { callDatabase } from './calls';
import { reloadHome } from './home';
import { queryClient } from './queryClient';
import { ACTIVITY } from './receipts';

export const noticesQuery = infiniteQueryOptions({
  queryKey: [ACTIVITY, 'notices'],
  queryFn: ({ pageParam }): Promise<Page<Notice>> => callDatabase('notices', { p_after: pageParam }),
  initialPageParam: undefined as PageCursor | undefined,
  getNextPageParam: (page: Page<Notice>) => page.next,
  staleTime: 0,
});

/** Marks one notice read or, given none, all of them. */
export async function readNotices(id?: string): Promise<void> {
  await callDatabase('read_notices', { p_id: id });
  const marked = (notice: Notice): Notice => (!id || notice.id === id ? { ...notice, read: true } : notice);
  queryClient.setQueryData(
    noticesQuery.queryKey,
    (list) => list && { ...list, pages: list.pages.map((page) => ({ ...page, rows: page.rows.map(marked) })) },
  );
  void reloadHome();
}
