import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Query } from '../../support/transactions.ts';

const ALLOW_LIST_FOLDER = 'test/api/access/allowed';

const OURS = `
  clients (role) as (values ('anon'), ('authenticated')),
  schemas as (select oid, nspname from pg_namespace where nspname in ('public', 'private')),
  relations as (
    select c.*, nspname, nspname || '.' || relname as name from pg_class c join schemas s on s.oid = c.relnamespace
    where relkind in ('r', 'p', 'v', 'm', 'f', 'S')
  ),
  routines as (
    select p.*, format('%s.%s(%s)', nspname, proname, oidvectortypes(proargtypes)) as name
    from pg_proc p join schemas s on s.oid = p.pronamespace
    -- The emulator's own.
    where proname <> '_local_admin'
  )`;

const GRANTS = `
  select role, privilege, nspname::text as name, s.oid from clients, schemas s, unnest('{usage,create}'::text[]) privilege
  where has_schema_privilege(role, s.oid, privilege)
  union all
  select role, privilege, name, r.oid
  from clients, relations r, unnest('{select,insert,update,delete,truncate,references,trigger}'::text[]) privilege
  where has_table_privilege(role, r.oid, privilege)
  union all
  select role, 'usage', name, r.oid from clients, relations r
  where case when relkind = 'S' then has_sequence_privilege(role, r.oid, 'usage') end
  union all
  select role, privilege, name || '.' || attname, r.oid
  from clients, unnest('{select,insert,update,references}'::text[]) privilege,
    relations r join pg_attribute on attrelid = r.oid and attnum > 0 and not attisdropped
  where has_column_privilege(role, r.oid, attnum, privilege) and not has_table_privilege(role, r.oid, privilege)
  union all
  select role, 'execute', name || case when prosecdef then ' as owner' else '' end, f.oid from clients, routines f
  where has_function_privilege(role, f.oid, 'execute')`;

const OPENINGS = `
  with ${OURS}, grants as (${GRANTS})
  select concat_ws(' ', role, privilege, name) as line from grants
  union
  -- A policy that compares nothing with the caller's id gives every customer the same rows.
  select 'shared ' || name from relations r join pg_policy on polrelid = r.oid and polpermissive,
    unnest(array[pg_get_expr(polqual, r.oid), pg_get_expr(polwithcheck, r.oid)]) rule
  where rule !~ '= [( ]*(SELECT )?private.current_user_id'`;

const FLAWS = `
  with ${OURS}, grants as (${GRANTS})
  select name || ' has no row security' as line from relations
  where relkind not in ('v', 'S') and not relrowsecurity and (nspname = 'public' or oid in (select oid from grants))
  union all
  select name || ' is a view without security_invoker' from relations
  where relkind = 'v' and not coalesce(reloptions && '{security_invoker=true,security_invoker=on}', false)
  union all
  select name || ' runs as its owner without an empty search_path' from routines
  where prosecdef and not coalesce('search_path=""' = any (proconfig), false)`;

async function linesOf(query: Query, text: string): Promise<string[]> {
  return (await query(text)).map(({ line }) => line).sort();
}

/** Every line of every file in the folder, but for blanks and `#` comments. */
export function allowList(): string[] {
  return readdirSync(ALLOW_LIST_FOLDER)
    .flatMap((file) => readFileSync(path.join(ALLOW_LIST_FOLDER, file), 'utf8').split(/\r?\n/))
    .filter((line) => line && !line.startsWith('#'))
    .sort();
}

/** All that a stranger or a customer may do, each spelled as its line in the allow-list. */
export function openingsIn(query: Query): Promise<string[]> {
  return linesOf(query, OPENINGS);
}

/** Openings that are not listed, and flaws that no list can excuse. */
export async function holesIn(query: Query): Promise<string[]> {
  const allowed = allowList();
  return [...(await openingsIn(query)).filter((line) => !allowed.includes(line)), ...(await linesOf(query, FLAWS))];
}

/** The tables and views that the data API lets a customer read, each with its readable columns. */
export function readableTables(): [table: string, columns: string][] {
  const columnsByTable = new Map<string, string[]>();
  for (const line of allowList()) {
    const [, table, column = '*'] = /^authenticated select public\.(\w+)(?:\.(\w+))?$/.exec(line) ?? [];
    if (table) columnsByTable.set(table, [...(columnsByTable.get(table) ?? []), column]);
  }
  return [...columnsByTable].map(([table, columns]) => [table, columns.join()]);
}

/** The functions that the data API serves, each with a null for every argument. */
export function publicFunctions(query: Query): Promise<{ name: string; args: object; forCustomers: boolean }[]> {
  return query(`
    with ${OURS}
    select proname as name, has_function_privilege('authenticated', oid, 'execute') as "forCustomers",
      (select coalesce(jsonb_object_agg(arg, null::text), '{}') from unnest(proargnames[:pronargs]) arg) as args
    from routines where pronamespace = 'public'::regnamespace`);
}
