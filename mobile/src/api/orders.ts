import type { OrderRequest } from '@shikena/domain/order';
import type { OrderReceipt, ReceiptReply } from '@shikena/domain/receipt';
import { isRefusal } from '@shikena/domain/refusal';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { callDatabase, callFunction } from './calls';
import { pollingInterval, quickenPolling } from './polling';
import { takeReceipt } from './receipts';

// Longer than the server waits for the vendor, so that a slow vendor still ends in a reply.
const ORDER_DEADLINE_MS = 30_000;

type OrderReply = ReceiptReply<OrderReceipt>;

/** What became of a key: its order, or the server's word that it never will have one. */
export type Outcome = OrderReceipt | 'not_charged';

function receiptFrom(reply: OrderReply): OrderReceipt {
  quickenPolling();
  takeReceipt(reply);
  return reply.receipt;
}

export async function createOrder(request: OrderRequest): Promise<OrderReceipt> {
  return receiptFrom(await callFunction<OrderReply>('create-order', request, ORDER_DEADLINE_MS));
}

/** Asks until the server answers, however long the signal is gone. */
export function outcomeQuery(key: string): FetchQueryOptions<Outcome> {
  return {
    queryKey: ['outcome', key],
    async queryFn(): Promise<Outcome> {
      const reply = await callDatabase<OrderReply | { keyClosed: true }>('find_order_or_close_key', { p_key: key });
      return 'keyClosed' in reply ? 'not_charged' : receiptFrom(reply);
    },
    retry: (_, error) => !isRefusal(error, 'signed_out'),
    retryDelay: () => Math.min(pollingInterval(), 5_000),
    staleTime: Infinity,
  };
}
