import { CATEGORIES } from '@shikena/domain/catalogue';
import { movesOf } from '../../support/books.ts';
import { receiptNow, requeryAfter } from '../../support/orders.ts';
import { buySample, readyPurchase } from '../../support/purchases.ts';
import { SECOND_STACK_TIMEOUT_MS, startSecondStack } from '../../support/secondStack.ts';
import { sql } from '../../support/sql.ts';
import { runScheduled, vendor, waitUntil } from '../../support/stack.ts';
import { failingAt } from '../../support/transactions.ts';
import { ask, auditedCustomer, balanceOf, OPENING_KOBO, ordersOf, refusedWith } from '../audited.ts';

// These change or stop what every customer shares, so they have a stack to themselves.
jest.setTimeout(SECOND_STACK_TIMEOUT_MS);

let stack;
beforeAll(async () => {
  // A held call must still be waiting when the functions are stopped.
  stack = await startSecondStack({ functionSettings: { VENDOR_TIMEOUT_MS: '60000' } });
});
afterAll(() => stack?.stop());

describe.each(CATEGORIES)('an order for %s', (category) => {
  afterEach(() => sql('update fees set fee_kobo = 0'));

  it('leaves nothing behind when it dies between the debit and the commit', async () => {
    const customer = await auditedCustomer();
    const { item, send } = await readyPurchase(customer, category);

    const reply = await failingAt('lock private.deliveries in share mode', [], send);

    expect(reply).toMatchObject({ status: 500, body: { error: { code: 'internal' } } });
    expect([await ordersOf(customer), await vendor().records(item.recipient)]).toEqual([[], []]);
    expect(await balanceOf(customer)).toBe(OPENING_KOBO);
    expect((await send()).body.receipt.status).toBe('success');
  });

  // Exam PINs can carry no fee.
  if (category === 'exam') return;
  it('is charged a new fee only once the customer has seen it, and the fee is refunded too', async () => {
    const customer = await auditedCustomer();
    const { totalKobo: amountKobo, send } = await readyPurchase(customer, category, { outcome: 'failed' });
    const feeKobo = 50_00;
    const totalKobo = amountKobo + feeKobo;
    await sql('update fees set fee_kobo = $2 where category = $1', [category, feeKobo]);

    expect(await send()).toMatchObject(refusedWith('price_changed', { details: { amountKobo, feeKobo } }));
    expect(await customer.home()).toMatchObject({ balanceKobo: OPENING_KOBO, feesKobo: { [category]: feeKobo } });

    const { receipt } = (await send({ totalKobo })).body;
    expect(receipt).toMatchObject({ amountKobo, feeKobo });
    expect(await movesOf(receipt)).toEqual([-totalKobo, totalKobo]);
  });
});

it('refuses to empty the ledger, even for its owner', async () => {
  await expect(sql('truncate ledger_entries')).rejects.toThrow('append-only');
});

it('finishes orders of every category after the functions are stopped in mid-flight', async () => {
  const customer = await auditedCustomer();
  const readyAll = (outcome) =>
    Promise.all(CATEGORIES.map((category) => readyPurchase(customer, category, { outcome, reply: 'hold' })));
  const purchases = [...(await readyAll('success')), ...(await readyAll('unrecorded'))];
  const cutOff = Promise.allSettled(purchases.map(({ send }) => send()));
  await Promise.all(purchases.map(({ item }) => vendor().untilHeld(item.recipient)));
  await stack.restart();
  await cutOff;

  const orders = await Promise.all(
    purchases.map(async ({ key }) => (await ask(customer, 'find_order_or_close_key', { p_key: key })).receipt),
  );
  expect(orders.map(({ status }) => status)).toEqual(purchases.map(() => 'processing'));

  // A hosted function can live for 400 seconds, and until then it might still send the order.
  for (const [wait, unheard] of [
    ['400 seconds', 'pending'],
    ['2 minutes', 'refunded'],
  ]) {
    await Promise.all(orders.map((order) => requeryAfter(order, wait)));
    const statuses = await Promise.all(orders.map(async (order) => (await receiptNow(customer, order)).status));
    expect(statuses).toEqual(['success', unheard].flatMap((status) => CATEGORIES.map(() => status)));
  }
});

it('drains a backlog of 5,000 from one tick, asking about each order once before it is flagged', async () => {
  const customers = await Promise.all(CATEGORIES.map(() => auditedCustomer({ balanceKobo: 7_500_000_00 })));
  const models = await Promise.all(CATEGORIES.map((category, index) => buySample(customers[index], category)));
  await sql(
    `with copies as (
       insert into orders (
         user_id, idempotency_key, status, created_at,
         category, provider, provider_name, product_code, product_name, recipient, amount_kobo, fee_kobo
       )
       select user_id, gen_random_uuid(), 'pending', now() - interval '6 hours',
         category, provider, provider_name, product_code, product_name, recipient, amount_kobo, fee_kobo
       from orders, generate_series(1, 1000) where id = any ($1) returning *
     ), debits as (
       insert into ledger_entries (user_id, amount_kobo, kind, ref_id) select user_id, -amount_kobo, 'purchase', id from copies
     )
     insert into private.deliveries (order_id, request_id, acknowledged, next_requery_at)
     select id, 'backlog-' || id, true, created_at + random() * interval '2 minutes' from copies`,
    [models.map(({ id }) => id)],
  );

  expect(await runScheduled('requery-orders')).toEqual({ asked: 50 });
  const allFlagged = async () => (await sql('select count(flagged_at) from orders'))[0].count === 5000;
  await waitUntil('the backlog has drained', allFlagged, SECOND_STACK_TIMEOUT_MS);

  const asked = (await vendor().records()).filter(({ requestId }) => requestId.startsWith('backlog-'));
  expect(asked.map(({ timesRequeried }) => timesRequeried)).toEqual(Array(5000).fill(1));
});

it('refuses every category, Verify and funding before money moves when no partner is configured', async () => {
  const customer = await auditedCustomer();
  const purchases = await Promise.all(CATEGORIES.map((category) => readyPurchase(customer, category)));
  const before = await customer.home();
  await stack.restartWith({ VENDOR_URL: '', GATEWAY_URL: '' });

  const replies = await Promise.all([
    ...purchases.map(({ send }) => send()),
    customer.call('verify-number', { category: 'tv', provider: 'dstv', number: '7000009900' }),
    customer.call('start-funding', { amountKobo: 500_00 }),
    customer.call('transfer-account'),
  ]);

  expect(replies).toMatchObject(replies.map(() => refusedWith('not_configured')));
  expect(await customer.home()).toEqual(before);
});
