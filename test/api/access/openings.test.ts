import { sql } from '../../support/sql.ts';
import { rolledBack } from '../../support/transactions.ts';
import { allowList, holesIn, openingsIn } from './openings.ts';

const GUARDED_TABLE = 'create table planted (user_id uuid); alter table planted enable row level security;';

const holesAfter = (change) => rolledBack((query) => query(change).then(() => holesIn(query)));

// To open something on purpose, add the line that this test prints to its subject's file in allowed/.
it('leaves nothing open that the allow-list does not name', async () => {
  expect(await holesIn(sql)).toEqual([]);
});

it('has no line in the allow-list that is stale or repeated', async () => {
  expect(allowList()).toEqual(await openingsIn(sql));
});

it.each([
  ['anon select public.wallets', 'grant select on wallets to anon'],
  ['authenticated truncate public.orders', 'grant truncate on orders to authenticated'],
  ['authenticated select public.users.pin_hash', 'grant select (pin_hash) on users to authenticated'],
  ['authenticated update public.wallets.balance_kobo', 'grant update (balance_kobo) on wallets to authenticated'],
  ['authenticated insert private.staff', 'grant insert on private.staff to authenticated'],
  ['private.staff has no row security', 'grant select on private.staff to authenticated'],
  ['anon usage public.ledger_entries_id_seq', 'grant usage on ledger_entries_id_seq to anon'],
  ['anon usage private', 'grant usage on schema private to anon'],
  ['anon execute public.record_payment(jsonb) as owner', 'grant execute on function record_payment to public'],
  ['authenticated execute public.receipt(uuid) as owner', 'alter function receipt security definer'],
  ['public.planted has no row security', 'create table planted ()'],
  ['shared public.planted', `${GUARDED_TABLE} create policy wide on planted using (true)`],
  [
    'shared public.planted',
    `${GUARDED_TABLE} create policy wide on planted for insert with check (user_id is not null)`,
  ],
  ['public.planted is a view without security_invoker', 'create view planted as table wallets'],
  ['public.planted has no row security', 'create materialized view planted as table fees'],
  [
    'public.record_payment(jsonb) runs as its owner without an empty search_path',
    'alter function record_payment reset all',
  ],
])('reports "%s" after: %s', async (hole, planting) => {
  expect(await holesAfter(planting)).toContain(hole);
});

it('keeps a new function closed until it is granted', async () => {
  expect(await holesAfter('create function planted() returns integer return 1')).toEqual([]);
});
