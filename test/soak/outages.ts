import { setTimeout as sleep } from 'node:timers/promises';
import type { Stack } from '../../dev/stack/startStack.ts';
import { sql } from '../support/sql.ts';
import type { Crowd } from './crowd.ts';

const ORDERS_PER_OUTAGE = 1_500;
const MOST_OUTAGES = 7;
const WATCH_MS = 20;

/** Stops the back end under the crowd at even stages of its run. Gives how many times it did. */
export async function causeOutages(stack: Stack, crowd: Crowd, orders: number): Promise<number> {
  const planned = Math.min(Math.ceil(orders / ORDERS_PER_OUTAGE), MOST_OUTAGES);
  let caused = 0;
  while (caused < planned && !crowd.dispersed) {
    if (crowd.ordersPlaced >= (orders * (caused + 1)) / (planned + 1)) {
      console.log(`Stopping the back end at order ${crowd.ordersPlaced}`);
      await stack.restart();
      caused += 1;
    }
    await sleep(WATCH_MS);
  }
  return caused;
}

/** Stopped under load, the emulator's data API lives on for as long as it holds a connection to our database. */
export async function closeOtherConnections(): Promise<void> {
  await sql(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );
}
