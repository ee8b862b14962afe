import { CATEGORIES } from '@shikena/domain/catalogue';
import { newAgent, refundAs } from '../../support/agent.ts';
import { movesOf } from '../../support/books.ts';
import { receiptNow, requeryAfter } from '../../support/orders.ts';
import { buySample } from '../../support/purchases.ts';
import { vendor } from '../../support/stack.ts';
import { flaggedOrder } from '../../support/troubles.ts';
import { ask, atOnce, auditedCustomer, balanceOf, OPENING_KOBO, refusedWith } from '../audited.ts';
import { everyRow, lookUp } from './desk.ts';

let agent;
beforeAll(async () => {
  agent = await newAgent();
});

const check = ({ id }) => agent.call('check-order', { orderId: id });
const refund = ({ id }, by = agent, reason = 'Stuck') => by.call('refund-order', { orderId: id, reason });
const isListed = async ({ reference }) =>
  (await everyRow(agent, 'attention_queue')).some(({ subject }) => subject === reference);

it.each([
  ['success', { vendorSays: 'delivered', status: 'success' }],
  ['failed', { vendorSays: 'failed', status: 'refunded' }],
  ['pending', { vendorSays: 'accepted', status: 'pending' }],
])('checks a flagged order whose truth is now %s, listing it only while it is open', async (truth, reply) => {
  const customer = await auditedCustomer();
  const order = await flaggedOrder(customer, 'exam');
  await vendor().resolve(order.recipient, truth);

  expect((await check(order)).body).toEqual(reply);

  expect((await receiptNow(customer, order)).status).toBe(reply.status);
  expect(await isListed(order)).toBe(truth === 'pending');
});

it.each([
  ['failed', 'refunded'],
  ['pending', 'pending'],
])('asks about a flagged order a day after its item was closed, and acts on %s', async (truth, status) => {
  const customer = await auditedCustomer();
  const order = await flaggedOrder(customer);
  const [item] = (await lookUp(agent, order.reference)).attention;
  await ask(agent, 'close_attention_item', { p_id: item.id, p_note: 'The vendor is looking into it' });
  expect(await isListed(order)).toBe(false);

  await vendor().resolve(order.recipient, truth);
  await requeryAfter(order, '25 hours');

  expect((await receiptNow(customer, order)).status).toBe(status);
  expect(await isListed(order)).toBe(status === 'pending');
});

it.each(CATEGORIES)('refunds a stuck %s order once, and records who did it and why', async (category) => {
  const customer = await auditedCustomer();
  const order = await flaggedOrder(customer, category);

  const replies = await atOnce(3, () => refund(order));

  expect(replies.map(({ body }) => body.status)).toEqual(['refunded', 'refunded', 'refunded']);
  expect(await ask(agent, 'transaction_file', { p_id: order.id })).toMatchObject({
    refund: { agentName: agent.fullName, note: 'Stuck' },
    ledger: [{ amountKobo: -order.amountKobo }, { amountKobo: order.amountKobo }],
  });
  expect([await balanceOf(customer), await isListed(order)]).toEqual([OPENING_KOBO, false]);
});

it('refunds once for two agents at once', async () => {
  const [order, colleague] = [await flaggedOrder(await auditedCustomer()), await newAgent()];

  await Promise.all([refund(order), refund(order, colleague)]);

  expect(await movesOf(order)).toEqual([-order.amountKobo, order.amountKobo]);
});

it('answers a repeat of the database call as it answered the first', async () => {
  const order = await flaggedOrder(await auditedCustomer());

  expect(await refundAs(agent, order)).toEqual(await refundAs(agent, order));
});

it('refuses to refund an order that turns out to be delivered, and settles it', async () => {
  const customer = await auditedCustomer();
  const order = await flaggedOrder(customer);
  await vendor().resolve(order.recipient, 'success');

  expect(await refund(order)).toMatchObject(
    refusedWith('already_settled', { message: expect.stringMatching(/delivered/) }),
  );

  expect((await receiptNow(customer, order)).status).toBe('success');
});

it.each(['server_error', 'reset', 'html'])('takes a vendor that answers with %s for no check at all', async (fault) => {
  const order = await flaggedOrder(await auditedCustomer());
  await vendor().scriptRequeries(order.recipient, [fault]);

  expect(await check(order)).toMatchObject(refusedWith('provider_unavailable'));
  expect(await refund(order)).toMatchObject(refusedWith('provider_unavailable'));
  expect(await movesOf(order)).toEqual([-order.amountKobo]);
});

it('refunds an order that the vendor has lost, but not one that may still be on its way there', async () => {
  const customer = await auditedCustomer();
  const lost = await buySample(customer, 'airtime', { outcome: 'forgotten' });
  const unsent = await buySample(customer, 'airtime', { outcome: 'unrecorded' });

  expect((await refund(lost)).body).toEqual({ vendorSays: 'no_such_request', status: 'refunded' });
  expect((await refund(unsent)).body.error.message).toMatch(/still be on its way/);
  expect(await movesOf(unsent)).toEqual([-unsent.amountKobo]);
});

it.each([
  [' ', 'Write a reason.'],
  ['a'.repeat(501), 'A reason has at most 500 characters.'],
])('wants a reason that fits (%#)', async (reason, message) => {
  const reply = await refund({ id: crypto.randomUUID() }, agent, reason);

  expect(reply).toMatchObject(refusedWith('invalid_request', { message }));
});
