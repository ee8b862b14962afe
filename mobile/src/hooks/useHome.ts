import { useIsFocused } from '@react-navigation/native';
import type { HomeSummary } from '@shikena/domain/home';
import { isOpen, type Receipt } from '@shikena/domain/receipt';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { homeQuery } from '../api/home';
import { pollingInterval } from '../api/polling';
import { isTransferExpected } from '../stores/expectedTransfer';
import { useOnline } from './useOnline';

const OFFLINE_RETRY_MS = 5_000;

export function useHome(): UseQueryResult<HomeSummary> {
  return useQuery(homeQuery);
}

/** Used once, above all signed-in screens: asks on each return to the app, and until the signal is back. */
export function useHomeKeptFresh(): UseQueryResult<HomeSummary> {
  return useQuery({
    ...homeQuery,
    refetchOnWindowFocus: 'always',
    refetchInterval: useOnline() ? false : OFFLINE_RETRY_MS,
  });
}

// An order that is with support may take hours, and an idle app should spend no data on it.
function willSettleSoon(receipt: Receipt): boolean {
  return isOpen(receipt) && !('flagged' in receipt);
}

/** Polls while the screen is focused, if `always` is set, a transfer is expected or a transaction is pending. */
export function usePolledHome({ always = false }: { always?: boolean } = {}): UseQueryResult<HomeSummary> {
  const isFocused = useIsFocused();
  return useQuery({
    ...homeQuery,
    refetchInterval: ({ state }) =>
      isFocused &&
      (always || isTransferExpected() || !!state.data?.transactions.some(willSettleSoon)) &&
      pollingInterval(),
  });
}
