import { isOpen, type Receipt } from '@shikena/domain/receipt';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { pollingInterval } from '../api/polling';
import { receiptQuery } from '../api/receipts';

/** A receipt that keeps itself up to date until it has settled. */
export function useReceipt(id: string): UseQueryResult<Receipt> {
  return useQuery({
    ...receiptQuery(id),
    refetchInterval: ({ state }) => !!state.data && isOpen(state.data) && pollingInterval(),
  });
}
