import { decoderNumber } from '../../fakes/vendor/specialNumbers.ts';
import { readyPurchase, SAMPLE_PURCHASES } from '../../support/purchases.ts';
import { accessTokenOf } from '../../support/session.ts';
import { sql } from '../../support/sql.ts';
import { ask, atOnce, auditedCustomer, refusedWith } from '../audited.ts';
import { bearing, FUNCTION_NAMES, rawRequest } from './requests.ts';

const bodyOf = (bytes) => '{}'.padEnd(bytes);

describe.each(FUNCTION_NAMES)('%s', (name) => {
  const path = `/functions/v1/${name}`;

  it.each([
    ['with its length declared', (body) => ({ body })],
    ['in chunks', (body) => ({ body: new Blob([body]).stream(), duplex: 'half' })],
  ])('refuses a body over 64 kB that comes %s', async (_, sent) => {
    expect(await rawRequest(path, sent(bodyOf(64_001)))).toMatchObject(
      refusedWith('too_large', { message: expect.stringContaining('64 kB') }),
    );
    expect([401, 403]).toContain((await rawRequest(path, sent(bodyOf(64_000)))).status);
  });

  it('takes only a POST', async () => {
    expect(await rawRequest(path, { method: 'GET', body: null })).toMatchObject(refusedWith('wrong_method'));
  });
});

it('refuses a body that is not a JSON object', async () => {
  const signedIn = bearing(await accessTokenOf(await auditedCustomer({ balanceKobo: 0 })));

  for (const body of ['', '{"item":', 'null', '[]', '['.repeat(30_000) + ']'.repeat(30_000)]) {
    expect(await rawRequest('/functions/v1/create-order', { ...signedIn, body })).toMatchObject(
      refusedWith('invalid_request'),
    );
  }
});

it.each([
  ['orders', 60, (customer) => customer.order(SAMPLE_PURCHASES.data().item, 1_000_00)],
  ['fundings', 20, (customer) => customer.call('start-funding', { amountKobo: 100_00 })],
  ['looks at the transfer account', 20, (customer) => customer.call('transfer-account')],
  [
    'Verifies',
    15,
    (customer) => customer.call('verify-number', { category: 'tv', provider: 'dstv', number: decoderNumber() }),
  ],
  [
    'closed keys',
    60,
    async (customer) => ({ body: await ask(customer, 'find_order_or_close_key', { p_key: crypto.randomUUID() }) }),
  ],
])("limits one customer's %s to %d a minute", async (_, most, call) => {
  const [customer, neighbour] = await atOnce(2, () => auditedCustomer({ balanceKobo: 0 }));
  const isLimited = async (caller) => (await call(caller)).body.error?.code === 'too_many_requests';

  expect((await atOnce(most + 2, () => isLimited(customer))).filter(Boolean)).toHaveLength(2);
  expect(await isLimited(neighbour)).toBe(false);

  await sql(`update private.rate_windows set opened_at = opened_at - interval '1 minute' where user_id = $1`, [
    customer.id,
  ]);
  expect(await isLimited(customer)).toBe(false);
});

it('still tells a customer over every limit what became of an order', async () => {
  const customer = await auditedCustomer();
  const { key, send } = await readyPurchase(customer, 'airtime');
  const original = await send();
  await ask(customer, 'find_order_or_close_key', { p_key: crypto.randomUUID() });
  await sql('update private.rate_windows set requests = 1000 where user_id = $1', [customer.id]);

  expect(await send({ idempotencyKey: crypto.randomUUID() })).toMatchObject(refusedWith('too_many_requests'));
  expect(await send()).toEqual(original);
  expect(await ask(customer, 'find_order_or_close_key', { p_key: key })).toEqual(original.body);
});

it('lets a customer fund by card however often they have looked at their transfer account', async () => {
  const customer = await auditedCustomer({ balanceKobo: 0 });
  await atOnce(21, () => customer.call('transfer-account'));

  expect((await customer.call('start-funding', { amountKobo: 100_00 })).status).toBe(200);
});
