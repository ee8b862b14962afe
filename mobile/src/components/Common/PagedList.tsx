import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Awaiting } from './Awaiting';
import { Problem } from './Callout';
import { ScreenList, type ScreenListProps } from './ScreenList';
import { SkeletonRows } from './Skeleton';

type Props<Item> = ScreenListProps<Item> & { pages: UseInfiniteQueryResult; empty: ReactElement };

/** A list that the server gives a page at a time, with its loading, empty and failing states. */
export function PagedList<Item>({ pages, empty, ...list }: Props<Item>): ReactNode {
  const retry = pages.isFetchNextPageError ? pages.fetchNextPage : pages.refetch;
  const failedLater = pages.data !== undefined && !pages.isFetching;
  return (
    <ScreenList
      onRefresh={pages.refetch}
      onEndReached={() => pages.hasNextPage && !pages.isFetching && !pages.isError && pages.fetchNextPage()}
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
