import { isOpen } from '@shikena/domain/receipt';
import type { Purchase } from '../purchase.ts';
import { agree, sameGoods } from './deliveries.ts';
import { brokenAmong, type BookedOrder, type Evidence } from './evidence.ts';

function violationsOf({ customer, request, heard, hasOrder }: Purchase, order: BookedOrder | undefined): string[] {
  if (!order) return brokenAmong(request.idempotencyKey, { 'an order that a reply named exists': !hasOrder });

  const receipts = heard.flatMap((word) => ('answer' in word ? [word.answer.receipt] : []));
  const refusals = heard.filter((word) => 'refused' in word);
  return brokenAmong(order.reference, {
    'a key that was told "not charged" has no order': refusals.every(({ refused }) => refused !== 'key_closed'),
    // A refusal leaves its key usable, as when the right PIN follows a wrong one.
    'a key that was only ever refused has no order': hasOrder,
    'a replay is never refused': refusals.every(({ orderKnown }) => !orderKnown),
    'all replies for a key name its one order': receipts.every(({ id }) => id === order.id),
    'a settled receipt never changes': receipts.every(
      (receipt) => isOpen(receipt) || (receipt.status === order.status && sameGoods(receipt, order.goods)),
    ),
    'an order is what its customer confirmed':
      order.userId === customer.id && order.totalKobo === request.totalKobo && agree(order.toDeliver, request.item),
  });
}

/** Holds the end state against all that the phones were told on the way. */
export function replyViolations({ orders }: Evidence, purchases: Purchase[]): string[] {
  const ordersByKey = new Map(orders.map((order) => [order.key, order]));
  const sentKeys = new Set(purchases.map(({ request }) => request.idempotencyKey));
  return [
    ...purchases.flatMap((purchase) => violationsOf(purchase, ordersByKey.get(purchase.request.idempotencyKey))),
    ...orders.flatMap((order) =>
      brokenAmong(order.reference, {
        'a key has one order at most': ordersByKey.get(order.key) === order,
        'every order was sent by a phone': sentKeys.has(order.key),
      }),
    ),
  ];
}
