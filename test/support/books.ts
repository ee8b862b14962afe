import { sql } from './sql.ts';
import { vendor } from './stack.ts';

const WRONG_SUMS = `
  select format('wallet %s holds %s, but its ledger sums to %s', user_id, balance_kobo, total) as fault
  from wallets w, lateral (select coalesce(sum(amount_kobo), 0) as total from ledger_entries where user_id = w.user_id) l
  where user_id = any ($1) and (balance_kobo <> total or balance_kobo < 0)`;

const WRONG_ENTRIES = `
  with due as (
    select user_id, id, 'purchase' as kind, -(amount_kobo + fee_kobo) as kobo from orders where user_id = any ($1)
    union all
    select user_id, id, 'refund', amount_kobo + fee_kobo from orders
    where user_id = any ($1) and status in ('failed', 'refunded')
    union all
    select user_id, id, 'funding', amount_kobo from fundings where user_id = any ($1) and status = 'success'
  ), made as (
    select user_id, ref_id as id, kind::text, amount_kobo as kobo from ledger_entries where user_id = any ($1)
  )
  select format('%s lacks its %s of %s', id, kind, kobo) as fault from (table due except all table made) missing
  union all
  select format('%s has a stray %s of %s', id, kind, kobo) from (table made except all table due) stray`;

const ORDERS = `
  select reference, status, amount_kobo, request_id,
    status in ('processing', 'pending') and next_requery_at is null and flagged_at is null as abandoned,
    exists (select from private.agent_refunds where order_id = o.id) as cancelled
  from orders o left join private.deliveries d on d.order_id = o.id where user_id = any ($1)`;

/** Every way in which these customers' wallets, ledgers, orders and fundings disagree with each other or the vendor. */
export async function faultsInBooks(customerIds: string[]): Promise<string[]> {
  const inLedger = await sql<{ fault: string }>(`(${WRONG_SUMS}) union all (${WRONG_ENTRIES})`, [customerIds]);
  return [...inLedger.map(({ fault }) => fault), ...(await faultsAgainstVendor(customerIds))];
}

async function faultsAgainstVendor(customerIds: string[]): Promise<string[]> {
  // Read in this order, so that an order in flight is never mistaken for a fault.
  const orders = await sql(ORDERS, [customerIds]);
  const sent = new Map(
    (await vendor().records()).filter(({ order }) => order).map((record) => [record.requestId, record]),
  );
  const unpaid = await sql('select unnest($1::text[]) as id except select request_id from private.deliveries', [
    [...sent.keys()],
  ]);

  const inOrders = orders.flatMap((order) => {
    const record = sent.get(order.request_id);
    const isDelivered = record?.outcome === 'success';
    const checks = {
      'was sent more than once': record && record.timesSent > 1,
      'was sent for another amount': record && record.order?.amountKobo !== order.amount_kobo,
      'succeeded without a delivery': order.status === 'success' && !isDelivered,
      'was both delivered and refunded': order.status === 'refunded' && isDelivered && !order.cancelled,
      'is open, and nobody will look at it again': order.abandoned,
    };
    return Object.entries(checks).flatMap(([fault, isSo]) => (isSo ? [`${order.reference} ${fault}`] : []));
  });
  return [...inOrders, ...unpaid.map(({ id }) => `request ${id} was sent without a debit`)];
}

/** The ledger entries of one order or funding, oldest first, in signed kobo. */
export async function movesOf({ id }: { id: string }): Promise<number[]> {
  const entries = await sql('select amount_kobo from ledger_entries where ref_id = $1 order by id', [id]);
  return entries.map((entry) => entry.amount_kobo);
}
