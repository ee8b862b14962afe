import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactNode } from 'react';
import { useNow } from '../../fromPhone';
import { Tag } from './Tag';

const A_MINUTE_MS = 60_000;

export function WaitTag({ since }: { since: string }): ReactNode {
  const waitMs = useNow(A_MINUTE_MS) - Date.parse(since);
  const wait = waitMs < A_MINUTE_MS ? 'under a minute' : formatDistanceStrict(0, waitMs, { roundingMethod: 'floor' });
  return <Tag word={`Waiting ${wait}`} tone="warning" />;
}
