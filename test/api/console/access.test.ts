import { readFileSync } from 'node:fs';
import { newAgent } from '../../support/agent.ts';
import { newCustomer } from '../../support/customer.ts';
import { sql } from '../../support/sql.ts';
import { openTicket } from '../../support/tickets.ts';
import { flaggedOrder } from '../../support/troubles.ts';
import { publicFunctions } from '../access/openings.ts';
import { ask, refusedWith } from '../audited.ts';
import { lookUp } from './desk.ts';

const id = crypto.randomUUID();
const REQUESTS = {
  'check-order': { orderId: id },
  'refund-order': { orderId: id, reason: 'Stuck' },
  'credit-payment': { itemId: id, email: 'ada@example.com', note: 'Hers' },
  'answer-ticket': { ticketId: id, messageId: id, message: 'Hello' },
};

async function selfStyledAgent() {
  const customer = await newCustomer();
  await customer.client.auth.updateUser({ data: { role: 'agent', staff: true } });
  return customer;
}

async function formerAgent() {
  const agent = await newAgent();
  await sql('delete from private.staff where user_id = $1', [agent.id]);
  return agent;
}

it.each([
  ['a customer, whatever their metadata says', selfStyledAgent],
  ['a former agent who is still signed in', formerAgent],
])('refuses every call of the console to %s', async (_, newCaller) => {
  const caller = await newCaller();
  const listed = readFileSync('test/api/access/allowed/console.txt', 'utf8');
  const functions = (await publicFunctions(sql)).filter(({ name }) => listed.includes(`public.${name}(`));
  expect(functions).toHaveLength(listed.match(/^authenticated/gm).length);

  for (const { name, args } of functions) {
    const { data, error } = await caller.client.rpc(name, args);
    expect([name, data, error?.message]).toEqual([name, null, 'forbidden']);
  }
  for (const [name, body] of Object.entries(REQUESTS)) {
    expect([name, await caller.call(name, body)]).toMatchObject([name, refusedWith('forbidden')]);
  }
});

it('lets no agent act on their own account', async () => {
  const agent = await newAgent({ balanceKobo: 1_000_00 });
  const [order, ticket] = [await flaggedOrder(agent), await openTicket(agent)];
  const [item] = (await lookUp(agent, order.reference)).attention;

  const replies = [
    (await agent.call('check-order', { orderId: order.id })).body,
    (await agent.call('refund-order', { orderId: order.id, reason: 'Mine' })).body,
    (await agent.call('answer-ticket', { ticketId: ticket.id, messageId: id, message: 'Mine' })).body,
    await ask(agent, 'close_ticket', { p_id: ticket.id }),
    await ask(agent, 'close_attention_item', { p_id: item.id, p_note: 'Mine' }),
    await ask(agent, 'set_spending_paused', { p_customer_id: agent.id, p_paused: false, p_note: 'Mine' }),
  ];

  expect(replies.map(({ error }) => error?.code)).toEqual(replies.map(() => 'own_account'));
});
