import { meterNumber } from '../../fakes/vendor/specialNumbers.ts';
import { receiptNow, requeryAfter } from '../../support/orders.ts';
import { buySample, SAMPLE_PURCHASES, verified } from '../../support/purchases.ts';
import { sql } from '../../support/sql.ts';
import { vendor } from '../../support/stack.ts';
import { tablesHolding } from '../../support/traces.ts';
import { auditedCustomer } from '../audited.ts';

const goodsFor = async ({ recipient }) => (await vendor().records(recipient))[0].goods;

async function payMeter(changes) {
  const customer = await auditedCustomer();
  const { item, totalKobo } = SAMPLE_PURCHASES.electricity();
  return (await customer.order(await verified(customer, { ...item, ...changes }), totalKobo)).body.receipt;
}

async function threePinsWithOneMissing(customer) {
  await vendor().script(customer.phone, { outcome: 'partial', later: 'success' });
  const item = { category: 'exam', provider: 'waec', productCode: 'result-checker', quantity: 3 };
  return (await customer.order(item, 3 * 5_350_00)).body.receipt;
}

it.each(['ordinary', 'leadingZero', 'extraTokens'])('puts every token on the receipt for a meter: %s', async (kind) => {
  const receipt = await payMeter({ recipient: meterNumber(kind) });

  expect(receipt.token).toMatch(/^\d{20}$/);
  expect(receipt).toMatchObject(await goodsFor(receipt));
});

it('waits for no token on a postpaid account', async () => {
  const { status, token } = await payMeter({ productCode: 'postpaid' });

  expect({ status, token }).toEqual({ status: 'success' });
});

it.each(['electricity', 'exam'])('keeps %s pending while it is "delivered" with nothing to show', async (category) => {
  const customer = await auditedCustomer();
  const order = await buySample(customer, category, { outcome: 'partial', later: 'success' });
  expect(order.status).toBe('pending');

  await requeryAfter(order, '2 minutes');

  expect(await receiptNow(customer, order)).toMatchObject({ status: 'success', ...(await goodsFor(order)) });
});

it('keeps the exam PINs that have come out of sight until all have', async () => {
  const customer = await auditedCustomer();
  const order = await threePinsWithOneMissing(customer);
  expect([order.status, order.pins]).toEqual(['pending', undefined]);
  expect(await tablesHolding((await goodsFor(order)).pins[0].pin)).toEqual(['private.deliveries']);

  await requeryAfter(order, '2 minutes');

  const { pins } = await receiptNow(customer, order);
  expect(pins).toHaveLength(3);
  expect(pins).toEqual((await goodsFor(order)).pins);
  expect(await tablesHolding(pins[0].pin)).toEqual(['public.orders']);
});

it('adds up PINs that come in separate answers, and keeps a repeated one once, with its serial', async () => {
  const customer = await auditedCustomer();
  const order = await threePinsWithOneMissing(customer);
  await vendor().resolve(order.recipient, 'success');
  const { pins } = await goodsFor(order);
  const answerWith = (pin) => sql('select settle_order($1, $2)', [order.id, { outcome: 'delivered', pins: [pin] }]);

  await answerWith({ pin: pins[0].pin });
  expect((await receiptNow(customer, order)).status).toBe('pending');
  await answerWith(pins[2]);

  expect(new Set((await receiptNow(customer, order)).pins)).toEqual(new Set(pins));
});
