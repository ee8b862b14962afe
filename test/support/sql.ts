import { Pool, TypeOverrides, types, type QueryResultRow } from 'pg';
import { runningStack } from '../../dev/stack/addresses.ts';

// Kobo, and sums of kobo, stay far below 2^53.
const numbersAsNumbers = new TypeOverrides();
numbersAsNumbers.setTypeParser(types.builtins.INT8, Number);
numbersAsNumbers.setTypeParser(types.builtins.NUMERIC, Number);

const pools = new Map<string, Pool>();

/** For a test that holds a connection of its own, such as to keep a lock. It never keeps the process alive. */
export function databasePool(): Pool {
  const { databaseUrl } = runningStack();
  const pool = pools.get(databaseUrl) ?? newPool(databaseUrl);
  pools.set(databaseUrl, pool);
  return pool;
}

function newPool(connectionString: string): Pool {
  // Every test file has a pool, and they all share the server's few connections.
  const limits = { max: 4, idleTimeoutMillis: 1000, allowExitOnIdle: true };
  const pool = new Pool({ connectionString, types: numbersAsNumbers, ...limits });
  // A restart may cut an idle connection. The pool replaces it, and an unheard event would end the process.
  return pool.on('error', () => {});
}

/** Runs SQL as the database's owner, past grants and row-level security, and returns the rows. */
export async function sql<Row extends QueryResultRow = QueryResultRow>(
  text: string,
  params: unknown[] = [],
): Promise<Row[]> {
  return (await databasePool().query<Row>(text, params)).rows;
}
