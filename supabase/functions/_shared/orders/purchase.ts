import { callDatabase } from '../database.ts';
import { REPEAT_WINDOW_SECONDS, type OrderRequest } from '../domain/order.ts';
import type { OrderReceipt, ReceiptReply } from '../domain/receipt.ts';
import { logFailure } from '../log.ts';
import type { Vendor } from '../partners/vendor.ts';
import { pinHashOf } from '../pinHash.ts';
import { settleOrder } from './settleOrder.ts';

// Far inside the grace time after which the database refunds an order that the vendor never heard of.
const SEND_WITHIN_MS = 60_000;

/** Debits, asks the vendor once, and settles. Whatever is cut short after the debit, the re-query finishes. */
export async function purchase(
  vendor: Vendor,
  sessionId: string,
  request: OrderRequest,
): Promise<ReceiptReply<OrderReceipt>> {
  const sendBy = Date.now() + SEND_WITHIN_MS;
  const requestId = vendor.newRequestId();
  const { toSend, ...placed } = await callDatabase<ReceiptReply<OrderReceipt> & { toSend?: true }>('place_order', {
    p_session_id: sessionId,
    p_key: request.idempotencyKey,
    p_item: request.item,
    p_total_kobo: request.totalKobo,
    p_pin_hash: pinHashOf(request.pinDigest),
    p_request_id: requestId,
    p_repeat_seconds: request.repeatConfirmed ? undefined : REPEAT_WINDOW_SECONDS,
  });
  if (!toSend || Date.now() > sendBy) return placed;

  const { id, reference, category, provider, productCode, recipient, quantity, amountKobo } = placed.receipt;
  const answer = await vendor.deliver({ requestId, category, provider, productCode, recipient, quantity, amountKobo });
  try {
    return await settleOrder(id, answer);
  } catch (error) {
    logFailure('order', error, { reference, outcome: answer.outcome });
    return placed;
  }
}
