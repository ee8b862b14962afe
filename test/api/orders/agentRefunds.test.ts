import { CATEGORIES } from '@shikena/domain/catalogue';
import { attentionFor, newAgent, refundAs } from '../../support/agent.ts';
import { movesOf } from '../../support/books.ts';
import { ageOrder, requeryAfter } from '../../support/orders.ts';
import { buySample, readyPurchase } from '../../support/purchases.ts';
import { runScheduled, vendor } from '../../support/stack.ts';
import { auditedCustomer, balanceOf, OPENING_KOBO, ordersOf } from '../audited.ts';

let agent;
beforeAll(async () => {
  agent = await newAgent();
});

/** An order that the vendor has delivered, while its answer is kept back. */
async function deliveredUnheard(customer, category) {
  const { item, send } = await readyPurchase(customer, category, { reply: 'hold' });
  const reply = send();
  await vendor().untilHeld(item.recipient);
  const [order] = await ordersOf(customer);
  return {
    order,
    hear: () =>
      vendor()
        .release(item.recipient)
        .then(async () => (await reply).body.receipt),
  };
}

describe.each(CATEGORIES)("an agent's refund of %s", (category) => {
  it('is paid once when two re-queries report failure at the same moment', async () => {
    const customer = await auditedCustomer();
    const order = await buySample(customer, category, { outcome: 'pending', later: 'failed', requeries: ['hold'] });
    const ticks = [];
    for (const calls of [1, 2]) {
      await ageOrder(order, '2 minutes');
      ticks.push(runScheduled('requery-orders'));
      await vendor().untilHeld(order.recipient, calls);
    }

    await Promise.all([refundAs(agent, order), vendor().release(order.recipient), ...ticks]);

    expect(await movesOf(order)).toEqual([-order.amountKobo, order.amountKobo]);
  });

  it('has one winner when it races a success', async () => {
    const customer = await auditedCustomer();
    const { order, hear } = await deliveredUnheard(customer, category);

    const [refund, { status, reference }] = await Promise.all([refundAs(agent, order), hear()]);

    expect([
      ['success', 'already_settled', []],
      ['refunded', undefined, ['delivered_after_refund']],
    ]).toContainEqual([status, refund.error?.code, (await attentionFor(reference)).map(({ kind }) => kind)]);
  });

  it('stands when success follows it, and an agent sees the loss', async () => {
    const customer = await auditedCustomer();
    const { order, hear } = await deliveredUnheard(customer, category);

    await refundAs(agent, order);
    const { status, token, pins, reference } = await hear();

    expect({ status, token, pins }).toEqual({ status: 'refunded' });
    expect(await attentionFor(reference)).toMatchObject([{ kind: 'delivered_after_refund' }]);
    expect(await balanceOf(customer)).toBe(OPENING_KOBO);
  });

  it('is checked with the vendor a day later, again if it cannot be heard, and never debited anew', async () => {
    const customer = await auditedCustomer();
    const order = await buySample(customer, category, {
      outcome: 'pending',
      later: 'success',
      requeries: ['html', 'truth'],
    });
    expect((await refundAs(agent, order)).receipt.failure).toBe('Our support team cancelled this order.');

    for (const [wait, timesRequeried] of [
      ['23 hours', 0],
      ['1 hour', 1],
      ['1 hour', 2],
      ['2 days', 2],
    ]) {
      await requeryAfter(order, wait);
      expect(await vendor().records(order.recipient)).toMatchObject([{ timesRequeried }]);
    }

    expect(await attentionFor(order.reference)).toMatchObject([
      { kind: 'delivered_after_refund', userId: customer.id },
    ]);
    expect(await movesOf(order)).toEqual([-order.amountKobo, order.amountKobo]);
  });
});

it("is refused to a customer, for a settled or unknown order, and for an agent's own", async () => {
  const customer = await auditedCustomer();
  await agent.fund(1_000_00);
  const pending = await buySample(customer, 'airtime', { outcome: 'pending' });

  const replies = [
    await refundAs(customer, pending),
    await refundAs(agent, await buySample(customer, 'airtime')),
    await refundAs(agent, await buySample(customer, 'airtime', { outcome: 'failed' })),
    await refundAs(agent, { id: crypto.randomUUID() }),
    await refundAs(agent, await buySample(agent, 'airtime', { outcome: 'pending' })),
  ];

  expect(replies.map(({ error }) => error.code)).toEqual([
    'forbidden',
    'already_settled',
    'already_settled',
    'not_found',
    'own_account',
  ]);
});
