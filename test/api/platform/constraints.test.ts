import { faultsInBooks } from '../../support/books.ts';
import { newCustomer } from '../../support/customer.ts';
import { buySample } from '../../support/purchases.ts';
import { sql } from '../../support/sql.ts';
import { rolledBack } from '../../support/transactions.ts';

const ENTRY = 'insert into ledger_entries (user_id, amount_kobo, kind, ref_id)';
const again = (kind) =>
  `${ENTRY} select user_id, amount_kobo, kind, ref_id from ledger_entries where user_id = $1 and kind = '${kind}'`;
const move = (table, from, to) => `update ${table} set status = '${to}' where user_id = $1 and status = '${from}'`;

let customer;
beforeAll(async () => {
  customer = await newCustomer({ balanceKobo: 10_000_00 });
  for (const outcome of ['success', 'failed', 'pending']) await buySample(customer, 'airtime', { outcome });
});

describe("even the database's owner cannot", () => {
  it.each([
    ['change a ledger entry', 'update ledger_entries set amount_kobo = 1 where user_id = $1', 'append-only'],
    ['delete a ledger entry', 'delete from ledger_entries where user_id = $1', 'append-only'],
    ['delete a wallet with its ledger', 'delete from wallets where user_id = $1', 'foreign key'],
    ['delete a user with their wallet', 'delete from users where id = $1', 'foreign key'],
    ['overdraw a wallet', `${ENTRY} values ($1, -840001, 'purchase', gen_random_uuid())`, 'never_overdrawn'],
    ['credit by a purchase', `${ENTRY} values ($1, 1, 'purchase', gen_random_uuid())`, 'sign_fits_kind'],
    ['debit by a refund', `${ENTRY} values ($1, -1, 'refund', gen_random_uuid())`, 'sign_fits_kind'],
    ['debit an order twice', again('purchase'), 'moves_once'],
    ['refund an order twice', again('refund'), 'moves_once'],
    ['credit a funding twice', again('funding'), 'moves_once'],
    [
      'use a gateway reference twice',
      `insert into fundings (user_id, amount_kobo, gateway_ref, channel)
       select user_id, amount_kobo, gateway_ref, channel from fundings where user_id = $1`,
      'gateway_ref',
    ],
    ['show a token early', `update orders set token = '1' where user_id = $1`, 'goods_only_when_delivered'],
    ...[
      ['orders', 'success', 'pending'],
      ['orders', 'success', 'failed'],
      ['orders', 'success', 'refunded'],
      ['orders', 'refunded', 'success'],
      ['orders', 'refunded', 'failed'],
      ['orders', 'pending', 'processing'],
      ['orders', 'pending', 'refunded'],
      ['fundings', 'success', 'failed'],
      ['fundings', 'success', 'initiated'],
    ].map(([table, from, to]) => [`move ${table} from ${from} to ${to}`, move(table, from, to), 'change of status']),
  ])('%s', async (_, statement, complaint) => {
    await expect(rolledBack((query) => query(statement, [customer.id]))).rejects.toThrow(complaint);
  });

  it('put a fee on exam PINs', async () => {
    await expect(rolledBack((query) => query(`update fees set fee_kobo = 1 where category = 'exam'`))).rejects.toThrow(
      'exam_pins_carry_no_fee',
    );
  });
});

it('keeps the ledger when a sign-in is removed', async () => {
  const kept = await rolledBack(async (query) => {
    await query('delete from auth.users where id = (select auth_uid from public.users where id = $1)', [customer.id]);
    return query('select sum(amount_kobo) from ledger_entries where user_id = $1', [customer.id]);
  });

  expect(kept).toEqual([{ sum: 8_400_00 }]);
});

it.each([
  ['its ledger sums to', 'update wallets set balance_kobo = 1 where user_id = $1'],
  ['has a stray funding', `${ENTRY} values ($1, 100, 'funding', gen_random_uuid())`],
  ['lacks its refund', move('orders', 'pending', 'failed')],
  ['succeeded without a delivery', move('orders', 'pending', 'success')],
])('the check of the books notices a planted fault: %s', async (fault, planting) => {
  const victim = await newCustomer({ balanceKobo: 1_000_00 });
  await buySample(victim, 'airtime', { outcome: 'pending' });

  await sql(planting, [victim.id]);

  expect(await faultsInBooks([victim.id])).toEqual([expect.stringContaining(fault)]);
});
