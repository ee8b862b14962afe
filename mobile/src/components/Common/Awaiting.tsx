import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { problemText } from '../../wording/problems';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

type Props = { query: { error: Error | null; isFetching: boolean; refetch: () => unknown }; rows?: number };

/** Stands in for data that has not come: a skeleton while it loads, and a way to try again if it failed. */
export function Awaiting({ query, rows = 4 }: Props): ReactNode {
  if (!query.error) return <SkeletonRows count={rows} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="muted"
      title="This did not load"
      message={problemText(query.error)}
      action={{ label: 'Try again', onPress: query.refetch, busy: query.isFetching }}
    />
  );
}
