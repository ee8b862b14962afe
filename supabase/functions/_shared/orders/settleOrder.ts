import { callAndPush } from '../callAndPush.ts';
import type { OrderReceipt, ReceiptReply } from '../domain/receipt.ts';
import { log } from '../log.ts';
import type { VendorAnswer } from '../partners/vendor.ts';

export async function settleOrder(orderId: string, answer: VendorAnswer): Promise<ReceiptReply<OrderReceipt>> {
  const reply = await callAndPush<ReceiptReply<OrderReceipt>>('settle_order', {
    p_order_id: orderId,
    p_answer: answer,
  });
  log('order', { reference: reply.receipt.reference, outcome: answer.outcome, status: reply.receipt.status });
  return reply;
}
