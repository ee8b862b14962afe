import { CATEGORIES } from '@shikena/domain/catalogue';
import { ageOrder } from '../../support/orders.ts';
import { readyPurchase } from '../../support/purchases.ts';
import { sql } from '../../support/sql.ts';
import { vendor } from '../../support/stack.ts';
import { atOnce, auditedCustomer, balanceOf, OPENING_KOBO, ordersOf, refusedWith } from '../audited.ts';

describe.each(CATEGORIES)('buying %s', (category) => {
  it('debits, delivers what was asked, and answers with the receipt and the balance', async () => {
    const customer = await auditedCustomer();
    const { item, totalKobo, send } = await readyPurchase(customer, category);
    const { provider, productCode, recipient } = item;
    const bought = { category, provider, productCode, recipient, quantity: 1, amountKobo: totalKobo };

    const { body } = await send();

    expect(body).toEqual({
      balanceKobo: OPENING_KOBO - totalKobo,
      receipt: expect.objectContaining({ ...bought, status: 'success', feeKobo: 0, settledAt: expect.any(String) }),
    });
    expect(await vendor().records(recipient)).toMatchObject([{ order: bought }]);
  });

  it('takes an explicit yes to buy the same again within 5 minutes', async () => {
    const customer = await auditedCustomer();
    const { item, totalKobo, send } = await readyPurchase(customer, category);
    const { receipt } = (await customer.order(item, totalKobo)).body;

    expect(await send()).toMatchObject(
      refusedWith('repeat_purchase', { details: { boughtAt: receipt.createdAt, pending: false } }),
    );
    await ageOrder(receipt, '4 minutes');
    expect(await send()).toMatchObject(refusedWith('repeat_purchase'));
    await send({ repeatConfirmed: true });
    for (const order of await ordersOf(customer)) await ageOrder(order, '5 minutes');
    await customer.order(item, totalKobo);

    expect(await balanceOf(customer)).toBe(OPENING_KOBO - 3 * totalKobo);
  });

  it('asks nothing after a refund, but asks however long the same order has been pending', async () => {
    const customer = await auditedCustomer();
    const { item, totalKobo, send } = await readyPurchase(customer, category, { outcome: 'failed' });
    await send();
    await vendor().script(item.recipient, { outcome: 'pending' });
    await ageOrder((await customer.order(item, totalKobo)).body.receipt, '20 minutes');

    expect(await customer.order(item, totalKobo)).toMatchObject(
      refusedWith('repeat_purchase', { details: { pending: true } }),
    );
  });

  it('lets one of two orders through when the wallet covers only one', async () => {
    const customer = await auditedCustomer({ balanceKobo: 0 });
    const purchases = await atOnce(2, () => readyPurchase(customer, category));
    const balanceKobo = purchases[0].totalKobo - 1;
    await customer.fund(purchases[0].totalKobo + balanceKobo);

    const replies = await Promise.all(purchases.map(({ send }) => send()));

    expect(replies.sort((first, second) => first.status - second.status)).toMatchObject([
      { body: { receipt: { status: 'success' }, balanceKobo } },
      refusedWith('insufficient_balance', { message: 'Insufficient balance', details: { balanceKobo } }),
    ]);
  });

  it('is refused to an account that is paused or closing', async () => {
    const customer = await auditedCustomer();
    const { send } = await readyPurchase(customer, category);

    await sql('update users set spending_paused = true where id = $1', [customer.id]);
    expect(await send()).toMatchObject(refusedWith('spending_paused'));
    await sql(`update users set spending_paused = false, status = 'deletion_requested' where id = $1`, [customer.id]);
    expect(await send()).toMatchObject(refusedWith('account_closing'));
    expect(await ordersOf(customer)).toEqual([]);
  });

  it('is refused for a misshapen request', async () => {
    const customer = await auditedCustomer();
    const { item, totalKobo, send } = await readyPurchase(customer, category);
    const changes = [
      ...[0, -totalKobo, totalKobo + 0.5, String(totalKobo), 2 ** 53, null].map((total) => ({ totalKobo: total })),
      ...['', 'a\0b', 'a\ud83d'].map((productCode) => ({ item: { ...item, productCode } })),
      { item: { ...item, recipient: '123' } },
      { idempotencyKey: 'not-a-key' },
      { pinDigest: customer.pin },
    ];

    for (const change of changes) expect(await send(change)).toMatchObject(refusedWith('invalid_request'));
    expect(await ordersOf(customer)).toEqual([]);
  });
});

it.each([
  ['airtime', 'amountKobo', 50_00, 50_000_00, '₦50', '₦50,000', 1],
  ['electricity', 'amountKobo', 1_000_00, 200_000_00, '₦1,000', '₦200,000', 1],
  ['tv', 'quantity', 1, 12, '1 to', '12 months', 4_400_00],
  ['exam', 'quantity', 1, 5, '1 to', '5 PINs', 7_200_00],
])('sells %s with %s from %d to %d, and names the limit', async (category, field, least, most, low, high, unitKobo) => {
  const customer = await auditedCustomer({ balanceKobo: 300_000_00 });
  const { item, send } = await readyPurchase(customer, category);
  const outside = [
    [0, low],
    [-least, low],
    [least - 1, low],
    [least + 0.5, low],
    [String(least), low],
    [most + 1, high],
    [2 ** 53, high],
  ];

  for (const [value, limit] of outside) {
    expect(await send({ item: { ...item, [field]: value } })).toMatchObject(
      refusedWith('invalid_request', { message: expect.stringContaining(limit) }),
    );
  }
  for (const value of [least, most]) {
    await customer.order({ ...item, [field]: value }, value * unitKobo, { repeatConfirmed: true });
  }

  expect(await balanceOf(customer)).toBe(300_000_00 - (least + most) * unitKobo);
});

it('asks before any second payment for a decoder that has one pending', async () => {
  const customer = await auditedCustomer();
  const { item, send } = await readyPurchase(customer, 'tv', { outcome: 'pending' });
  await send();

  expect(await customer.order({ ...item, productCode: 'yanga' }, 6_000_00)).toMatchObject(
    refusedWith('repeat_purchase'),
  );
});
