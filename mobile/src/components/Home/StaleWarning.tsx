import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Unreachable } from '../../api/transport';
import { useCurrentDay } from '../../stores/currentDay';
import { formatRelativeDateTime } from '../../wording/dates';
import { Callout } from '../Common/Callout';

/** For when the server answers but fails. With no answer at all, the offline banner says how old Home is. */
export function StaleWarning({ home }: { home: UseQueryResult }): ReactNode {
  const today = useCurrentDay();
  if (!home.isRefetchError || home.error instanceof Unreachable) return null;
  return (
    <Callout
      tone="warning"
      title="We could not update your wallet"
      message={`Last updated: ${formatRelativeDateTime(home.dataUpdatedAt, today)}`}
      actions={[{ label: 'Try again', onPress: home.refetch, busy: home.isFetching }]}
    />
  );
}
