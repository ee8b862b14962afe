import { readFile } from 'node:fs/promises';
import { sql } from './sql.ts';
import { runningStack } from './stack.ts';

/** All that the functions have printed. The emulator writes it to the same file as its mail. */
export function functionsLog(): Promise<string> {
  return readFile(runningStack().mailbox, 'utf8');
}

/** Our tables, and Auth's, in which any row holds this text. */
export async function tablesHolding(text: string): Promise<string[]> {
  const tables = await sql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'private', 'auth')`,
  );
  const searches = tables.map(({ name }) => `select '${name}' as name from ${name} t where strpos(t::text, $1) > 0`);
  return (await sql(searches.join(' union '), [text])).map(({ name }) => name).sort();
}
