import { withPayment } from '@shikena/domain/decoders';
import { withLatest } from '@shikena/domain/home';
import { lacksPins, type Receipt, type ReceiptReply } from '@shikena/domain/receipt';
import type { UseQueryOptions } from '@tanstack/react-query';
import { callDatabase } from './calls';
import { amendHome, reloadHome } from './home';
import { outdateActivity } from './pages';
import { queryClient } from './queryClient';
import { outdateVerifications } from './verification';

const AN_HOUR_MS = 60 * 60_000;

queryClient.setQueryDefaults(['receipt'], { meta: { keptOffline: true } });

/** Spreads a new or changed receipt, and the balance that came with it, to every screen. */
export function takeReceipt({ receipt, balanceKobo }: { receipt: Receipt; balanceKobo?: number }): void {
  primeReceipt(receipt);
  amendHome((home) => ({
    balanceKobo: balanceKobo ?? home.balanceKobo,
    transactions: withLatest(home.transactions, receipt),
    decoders: withPayment(home.decoders, receipt),
  }));
  void reloadHome();
  void outdateVerifications();
  outdateActivity();
}

function isComplete(receipt: Receipt | undefined): boolean {
  return receipt?.status === 'refunded' || (receipt?.status === 'success' && !lacksPins(receipt));
}

export function receiptQuery(id: string): UseQueryOptions<Receipt> {
  const queryKey = ['receipt', id];
  return {
    queryKey,
    async queryFn(): Promise<Receipt> {
      const reply = await callDatabase<ReceiptReply>('receipt', { p_id: id });
      const known = queryClient.getQueryData<Receipt>(queryKey);
      if (known && known.status !== reply.receipt.status) takeReceipt(reply);
      return reply.receipt;
    },
    // All that changes on a complete receipt is the price of buying it again.
    staleTime: ({ state }) => (isComplete(state.data) ? AN_HOUR_MS : 0),
  };
}

/** Lets a listed receipt open at once and offline, as the list shows it. */
export function primeReceipt(receipt: Receipt): void {
  queryClient.setQueryData(['receipt', receipt.id], receipt);
}
