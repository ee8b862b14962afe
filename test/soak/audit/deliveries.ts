import type { Goods } from '../../../supabase/functions/_shared/partners/vendor.ts';
import { brokenAmong, type Evidence } from './evidence.ts';

function spelledOut({ token, units, extraTokens = [], pins = [] }: Goods): string {
  const lists = [extraTokens.map((extra) => [extra.label, extra.token]), pins.map(({ pin, serial }) => [pin, serial])];
  return JSON.stringify([token, units, lists]);
}

export function sameGoods(first: Goods, second: Goods): boolean {
  return spelledOut(first) === spelledOut(second);
}

/** Whether every fact that both state is the same. */
export function agree(first: Record<string, unknown>, second: Record<string, unknown>): boolean {
  return Object.entries(first).every(([fact, value]) => (second[fact] ?? value) === value);
}

/** What must hold of each order, beyond its money, once the re-query has had its time. */
export function deliveryViolations({ orders, vendorRecords }: Evidence): string[] {
  const recordsById = new Map(vendorRecords.map((record) => [record.requestId, record]));
  return orders.flatMap(({ reference, status, toDeliver, goods }) => {
    const record = recordsById.get(toDeliver.requestId);
    return brokenAmong(reference, {
      'nothing is left open': status === 'success' || status === 'refunded',
      'an order that may yet be delivered is not refunded': record?.outcome !== 'pending' || status !== 'refunded',
      'an order holds the tokens and PINs that the vendor gave': sameGoods(goods, record?.goods ?? {}),
      'the vendor is asked for what was bought': agree(toDeliver, record?.order ?? {}),
    });
  });
}
