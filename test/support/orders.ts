import type { OrderReceipt, Receipt } from '@shikena/domain/receipt';
import type { Customer } from './customer.ts';
import { sql } from './sql.ts';
import { runScheduled, waitUntil } from './stack.ts';

type Order = Pick<OrderReceipt, 'id'>;

/** The receipt as its owner would see it now. */
export async function receiptNow<Kind extends Receipt>(customer: Customer, { id }: Pick<Kind, 'id'>): Promise<Kind> {
  return (await customer.client.rpc('receipt', { p_id: id }).throwOnError()).data.receipt;
}

/** Moves one order into the past, as if that long (`'8 minutes'`) had gone by. Returns whether it is now due a re-query. */
export async function ageOrder({ id }: Order, interval: string): Promise<boolean> {
  const due = await sql(
    `with aged as (
       update orders set created_at = created_at - $2::interval, settled_at = settled_at - $2::interval,
         updated_at = updated_at - $2::interval
       where id = $1 returning id
     )
     update private.deliveries set next_requery_at = next_requery_at - $2::interval
     where order_id = (select id from aged) returning next_requery_at <= now() as is_due`,
    [id, interval],
  );
  return due[0]?.is_due === true;
}

/**
 * Lets that long go by for one order, ticks the schedule, and waits until the vendor's answer is on our books.
 * Another file's tick may be the one that claims the order, so the end of our own tick proves nothing.
 */
export async function requeryAfter(order: Order, interval: string): Promise<void> {
  const [start] = await sql('select now()::text');
  const isDue = await ageOrder(order, interval);
  await waitUntil(`order ${order.id} is re-queried`, async () => {
    await runScheduled('requery-orders');
    const answered = await sql(
      `select from orders o join private.deliveries d on d.order_id = o.id
       where o.id = $1 and (o.updated_at > $2 or coalesce(d.next_requery_at > now() + interval '2 minutes', true))`,
      [order.id, start?.now],
    );
    return !isDue || answered.length > 0;
  });
}
