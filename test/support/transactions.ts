import { databasePool, sql } from './sql.ts';
import { waitUntil } from './stack.ts';

export type Query = typeof sql;

/** Runs SQL that no other test can see and that leaves nothing behind. Its locks are held until it ends. */
export async function rolledBack<Result>(work: (query: Query) => Promise<Result>): Promise<Result> {
  const connection = await databasePool().connect();
  try {
    await connection.query('begin');
    return await work(async (text, params) => (await connection.query(text, params)).rows);
  } finally {
    await connection.query('rollback');
    connection.release();
  }
}

/** Waits until a backend blocks on a lock held by the transaction of `query`, and returns that backend's pid. */
async function waitForBlockedPid(query: Query): Promise<number> {
  const [holder] = await query('select pg_backend_pid() as pid');
  return waitUntil('a call waits for the lock', async () => {
    const [waiter] = await sql('select pid from pg_locks where not granted and $1 = any (pg_blocking_pids(pid))', [
      holder?.pid,
    ]);
    return waiter?.pid;
  });
}

/** Makes the database fail under a call, at the point where that call needs the given lock. */
export function failingAt<Result>(lock: string, params: unknown[], call: () => Promise<Result>): Promise<Result> {
  return rolledBack(async (query) => {
    await query(lock, params);
    const result = call();
    await sql('select pg_cancel_backend($1)', [await waitForBlockedPid(query)]);
    return result;
  });
}

/** Waits until no other test file holds this name, and returns the way to give it up. */
export async function takeTurn(name: string): Promise<() => void> {
  const connection = await databasePool().connect();
  await connection.query('select pg_advisory_lock(hashtext($1))', [`test ${name}`]);
  return () => connection.release(true);
}
