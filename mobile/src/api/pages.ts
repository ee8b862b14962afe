import type { Page, PageCursor } from '@shikena/domain/page';
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/** Starts the key of each list that changes when something happens to the account. */
export const ACTIVITY = 'activity';

export type Pages<Row> = InfiniteData<Page<Row>>;

export type PagedQuery<Row> = UseInfiniteQueryOptions<Page<Row>, Error, Pages<Row>, QueryKey, PageCursor | undefined>;

export function pagedQuery<Row>(
  queryKey: QueryKey,
  fetchPage: (after?: PageCursor) => Promise<Page<Row>>,
): PagedQuery<Row> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
  };
}

export function rowsOf<Row>(list: Pages<Row> | undefined): Row[] {
  return list?.pages.flatMap((page) => page.rows) ?? [];
}

export function outdateActivity(): void {
  void queryClient.invalidateQueries({ queryKey: [ACTIVITY] });
}
