import { CATEGORIES } from '@shikena/domain/catalogue';
import { newAgent } from '../../support/agent.ts';
import { accepted } from '../../support/client.ts';
import { checkDecoderNow, savedDecoder } from '../../support/decoders.ts';
import { requeryAfter } from '../../support/orders.ts';
import { buySample, readyPurchase } from '../../support/purchases.ts';
import { pushAbout } from '../../support/pushes.ts';
import { pushRecorder } from '../../support/stack.ts';
import { openTicket } from '../../support/tickets.ts';
import { flaggedOrder } from '../../support/troubles.ts';
import { ask, atOnce, auditedCustomer, OPENING_KOBO } from '../audited.ts';

let agent;
beforeAll(async () => {
  agent = await newAgent();
});

/** A later order's push marks the point by which a second copy would have come. */
async function everyPushAbout(customer, subject) {
  await pushAbout(customer, subject);
  await pushAbout(customer, await buySample(customer, 'airtime'));
  return (await pushRecorder().messages(customer.id)).filter(({ link }) => link.subjectId === subject.id);
}

describe.each(CATEGORIES)('an order for %s', (category) => {
  it.each(['success', 'failed'])('pushes its notice once when it ends as %s, without its goods', async (outcome) => {
    const customer = await auditedCustomer();
    const { send } = await readyPurchase(customer, category, { outcome });
    const reply = accepted(await send());
    await send();

    const { id: orderId, token, pins = [] } = reply.receipt;
    const [{ id, title, body }] = (await ask(customer, 'notices')).rows;
    const pushes = await everyPushAbout(customer, reply.receipt);
    const link = { id, userId: customer.id, kind: 'order', subjectId: orderId };
    expect(pushes).toMatchObject([{ userId: customer.id, title, body, orderId, link }]);
    const goods = [token, ...pins.map(({ pin }) => pin)];
    expect(goods.filter((secret) => secret && JSON.stringify(pushes).includes(secret))).toEqual([]);
    expect(Object.keys(reply).sort()).toEqual(['balanceKobo', 'receipt']);
  });

  it.each(['stall', 'reset', 'server_error'])('is untouched by a push that ends in %s', async (fault) => {
    const customer = await auditedCustomer();
    await pushRecorder().breakFor(customer.id, fault);
    const { send, totalKobo } = await readyPurchase(customer, category);

    const { receipt, balanceKobo } = accepted(await send());

    // Still hanging after the reply, so the reply did not wait for it.
    if (fault === 'stall') expect(await pushAbout(customer, receipt)).toMatchObject({ waiting: true });
    expect([receipt.status, balanceKobo]).toEqual(['success', OPENING_KOBO - totalKobo]);
    expect((await ask(customer, 'notices')).rows[0]).toMatchObject({ subjectId: receipt.id });
    expect(await everyPushAbout(customer, receipt)).toHaveLength(1);
  });
});

const byRequery = (order) => requeryAfter(order, '2 minutes');
const byAgent = (order) => agent.call('check-order', { orderId: order.id });

describe.each([
  ['the re-query', byRequery],
  ["an agent's check", byAgent],
  ['both at once', (order) => Promise.all([byRequery(order), atOnce(4, () => byAgent(order))])],
])('a pending order settled by %s', (_, settle) => {
  it.each([
    ['success', 'Airtime delivered'],
    ['failed', 'Order refunded'],
  ])('pushes %s once', async (later, title) => {
    const customer = await auditedCustomer();
    const order = await buySample(customer, 'airtime', { outcome: 'pending', later });
    await settle(order);
    expect(await everyPushAbout(customer, order)).toMatchObject([{ title }]);
  });
});

it("pushes the hand-over to support, then the agent's refund, once each", async () => {
  const customer = await auditedCustomer();
  const order = await flaggedOrder(customer);
  await atOnce(3, () => agent.call('refund-order', { orderId: order.id, reason: 'The vendor has lost it' }));
  expect(await everyPushAbout(customer, order)).toMatchObject([
    { title: 'Support has your order' },
    { title: 'Order refunded' },
  ]);
});

it('pushes a TV reminder once, with no order', async () => {
  const customer = await auditedCustomer();
  const decoder = await savedDecoder(customer, { dueInDays: 2, nickname: 'Parlour' });
  await checkDecoderNow(decoder);
  await checkDecoderNow(decoder);

  const pushes = await everyPushAbout(customer, decoder);
  expect(pushes).toMatchObject([{ title: expect.stringMatching(/^Parlour is due/), link: { kind: 'decoder' } }]);
  expect(pushes[0]).not.toHaveProperty('orderId');
});

it("pushes a reply from support once, without the ticket's own words", async () => {
  const customer = await auditedCustomer();
  const ticket = await openTicket(customer, { subject: 'Token 01112222333344445555 is refused' });
  const answer = { ticketId: ticket.id, messageId: crypto.randomUUID(), message: 'Try it again now.' };

  expect((await atOnce(2, () => agent.call('answer-ticket', answer))).map(accepted)).toEqual([{}, {}]);
  expect(await everyPushAbout(customer, ticket)).toMatchObject([
    { title: 'Support replied', body: 'Open Shikena to read the reply.' },
  ]);
});
