import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from '../support/sql.ts';
import { runScheduled, vendor, waitUntil } from '../support/stack.ts';
import type { Crowd } from './crowd.ts';

const TICK_MS = 500;
const REQUERIES_TO_FINAL_TRUTH = 3;
const GRACE_TIME = '8 minutes';
const PATIENCE = '30 minutes';
// As many as the two-minute schedule fits between those two.
const ROUNDS_AFTER_GRACE = 11;
const LAST_ROUNDS_MS = 60_000;

/** Gives how many orders it made due. */
async function makeDue(youngerThan: string): Promise<number> {
  const due = await sql(
    `update private.deliveries set next_requery_at = now()
     where order_id in (
       select order_id from private.deliveries d join orders o on o.id = d.order_id
       where next_requery_at is not null and o.created_at > now() - $1::interval
       for update of d skip locked
     ) returning order_id`,
    [youngerThan],
  );
  return due.length;
}

/** New orders are made due at once, so that re-queries race the purchases that are still sending them. */
export async function requeryAlongside(crowd: Crowd): Promise<void> {
  while (!crowd.dispersed) {
    // A tick that falls in an outage is lost, as pg_cron's would be.
    await Promise.allSettled([makeDue('5 seconds').then(() => runScheduled('requery-orders')), sleep(TICK_MS)]);
  }
}

/** The fake settles a slow order at its nth re-query, and misses that one if it outran the order itself. */
async function deliverOverdueOrders(): Promise<void> {
  for (const { order, outcome, timesRequeried } of await vendor().records()) {
    if (order && outcome === 'pending' && timesRequeried >= REQUERIES_TO_FINAL_TRUTH) {
      await vendor().resolve(order.recipient, 'success');
    }
  }
}

/** Moves time on until every open order is this old, and asks about each. Gives how many there were. */
async function requeryAtAge(age: string): Promise<number> {
  await sql(
    `update orders set created_at = least(created_at, now() - $1::interval) where status in ('processing', 'pending')`,
    [age],
  );
  const open = await makeDue('1 day');
  for (let unasked = open; unasked > 0;) {
    const { asked } = await runScheduled<{ asked: number }>('requery-orders');
    unasked = asked === 0 ? 0 : unasked - asked;
  }
  return open;
}

/** Has the re-query settle every order, or hand it to support. No purchase may still be running. */
export async function finishOpenOrders(): Promise<void> {
  for (let round = 0; round < ROUNDS_AFTER_GRACE; round += 1) {
    await requeryAtAge(GRACE_TIME);
    await deliverOverdueOrders();
  }
  // A full batch starts the next one by itself, and that one may still be at work.
  await waitUntil('the re-query has no order left', async () => (await requeryAtAge(PATIENCE)) === 0, LAST_ROUNDS_MS);
}
