import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Awaiting } from './Awaiting';
import { Problem } from './Callout';
import { ScreenList, type ScreenListProps } from './ScreenList';
import { SkeletonRows } from './Skeleton';

type Props<Item> = ScreenListProps<Item> & { pages: UseInfiniteQueryResult; empty: ReactElement };

/** A list that the server gives a page at a time, with its loading, empty and failing states. */
export function PagedList<Item>({ pages, empty, ...list }: Props<Item>): ReactNode {
  const retry = pages.isFetchNextPageError ? pages.fetchNextPage : pages.refetch;
  const failedLater = pages.data !== undefined && !pages.isFetching;
  // A list says only once that its end was reached, perhaps during a refresh, so that is remembered.
  const rowCount = list.data?.length;
  const [readTo, setReadTo] = useState<number>();
  const { fetchNextPage } = pages;
  const needsMore = readTo === rowCount && pages.hasNextPage && !pages.isFetching && !pages.isError;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage]);

  return (
    <ScreenList
      onRefresh={pages.refetch}
      onEndReached={() => setReadTo(rowCount)}
      ListEmptyComponent={pages.data ? empty : <Awaiting query={pages} />}
      ListFooterComponent={
        <>
          {pages.hasNextPage && pages.isFetching && <SkeletonRows count={1} />}
          {failedLater && <Problem error={pages.error} onRetry={retry} />}
        </>
      }
      {...list}
    />
  );
}
