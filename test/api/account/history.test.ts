import { CATEGORIES } from '@shikena/domain/catalogue';
import { searchSpellings } from '@shikena/domain/history';
import { newCustomer } from '../../support/customer.ts';
import { buySample, SAMPLE_PURCHASES } from '../../support/purchases.ts';
import { sql } from '../../support/sql.ts';
import { ask, atOnce } from '../audited.ts';

let customer;
const made = {};

async function found({ search = '', ...filter }) {
  const { rows } = await ask(customer, 'history', { p_filter: { ...filter, spellings: searchSpellings(search) } });
  return rows.map(({ id }) => Object.keys(made).find((name) => made[name].id === id));
}

beforeAll(async () => {
  customer = await newCustomer({ balanceKobo: 100_000_00 });
  [made.funding] = (await customer.home()).transactions;
  for (const category of CATEGORIES) made[category] = await buySample(customer, category);
  made.refunded = await buySample(customer, 'data', { outcome: 'failed' });
  made.pending = await buySample(customer, 'data', { outcome: 'pending' });
  const { item, totalKobo } = SAMPLE_PURCHASES.airtime();
  made.known = (await customer.order({ ...item, provider: 'glo', recipient: '08051234567' }, totalKobo)).body.receipt;
  made.unpaid = (await customer.call('start-funding', { amountKobo: 500_00 })).body.receipt;
  // The last instant of 1 March in Lagos, and the first of 2 March. In UTC both fall on 1 March.
  await sql(`update orders set created_at = '2026-03-01 23:59:59.999999+01' where id = $1`, [made.airtime.id]);
  await sql(`update orders set created_at = '2026-03-02 00:00:00+01' where id = $1`, [made.data.id]);
});

it.each([
  [{}, ['unpaid', 'known', 'pending', 'refunded', 'exam', 'electricity', 'tv', 'funding', 'data', 'airtime']],
  [{ type: 'data' }, ['pending', 'refunded', 'data']],
  [{ type: 'funding' }, ['unpaid', 'funding']],
  [{ status: 'pending' }, ['unpaid', 'pending']],
  [{ status: 'failed' }, ['refunded']],
  [{ to: '2026-03-01' }, ['airtime']],
  [{ from: '2026-03-02', to: '2026-03-02' }, ['data']],
  [{ type: 'data', status: 'success', from: '2026-01-01', search: '0803' }, ['data']],
  [{ type: 'tv', status: 'failed' }, []],
])('filters by %j', async (filter, names) => {
  expect(await found(filter)).toEqual(names);
});

it.each(['+234 805 123 4567', '0805-123-4567', '\u202d8051234567\u202c', '+234 805 12', '1234567'])(
  'finds a number typed as %j',
  async (search) => {
    expect(await found({ search })).toEqual(['known']);
  },
);

it('finds a reference in lower case, and a meter number in groups', async () => {
  expect(await found({ search: ` ${made.tv.reference.toLowerCase()} ` })).toEqual(['tv']);
  expect(await found({ search: made.funding.reference.toLowerCase() })).toEqual(['funding']);
  expect(await found({ search: made.electricity.recipient.replace(/(\d{4})/g, '$1 ') })).toEqual(['electricity']);
});

it.each(['%', '_', ',', '(', 'SK%', "' or 1=1 --", '\\', '-', 'x\0', 'SK'.repeat(60)])(
  'takes %j as plain text',
  async (search) => {
    expect(await found({ search })).toEqual([]);
  },
);

it("never lists exam PINs, or another customer's orders", async () => {
  expect(JSON.stringify(await ask(customer, 'history', { p_filter: {} }))).not.toContain(made.exam.pins[0].pin);
  expect(await ask(await newCustomer(), 'history', { p_filter: {} })).toEqual({ rows: [] });
});

it('pages through rows made in the same instant with none missed or repeated', async () => {
  const busy = await newCustomer({ balanceKobo: 100_000_00 });
  await Promise.all([atOnce(23, () => buySample(busy, 'airtime')), atOnce(3, () => busy.fund(100_00))]);
  for (const table of ['orders', 'fundings'])
    await sql(`update ${table} set created_at = '2026-05-05' where user_id = $1`, [busy.id]);

  const first = await ask(busy, 'history', { p_filter: {} });
  await buySample(busy, 'airtime');
  const second = await ask(busy, 'history', { p_filter: {}, p_after: first.next });
  expect([first.rows.length, second.rows.length, second.next]).toEqual([20, 7, undefined]);
  expect(new Set([...first.rows, ...second.rows].map(({ id }) => id)).size).toBe(27);
});
