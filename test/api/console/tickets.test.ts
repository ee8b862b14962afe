import { LONGEST_MESSAGE, LONGEST_SUBJECT, MOST_MESSAGES, newTicketSchema } from '@shikena/domain/ticket';
import { newAgent } from '../../support/agent.ts';
import { accepted } from '../../support/client.ts';
import { newCustomer } from '../../support/customer.ts';
import { buySample } from '../../support/purchases.ts';
import { sql } from '../../support/sql.ts';
import { openTicket, replyToTicket, threadNow } from '../../support/tickets.ts';
import { ask, atOnce, auditedCustomer } from '../audited.ts';
import { everyRow } from './desk.ts';

let agent;
beforeAll(async () => {
  agent = await newAgent();
});

const answer = async ({ id }, message, messageId = crypto.randomUUID()) =>
  accepted(await agent.call('answer-ticket', { ticketId: id, messageId, message }));
const opening = (more = {}) => ({
  p_id: crypto.randomUUID(),
  p_subject: 'No data',
  p_message: 'Where is it?',
  ...more,
});
const said = ({ messages }) => messages.map(({ author, body }) => `${author}: ${body}`);

it('is opened, answered with a notice, closed, and reopened by a reply', async () => {
  const customer = await newCustomer();
  const ticket = await openTicket(customer, { subject: 'No data', message: 'Where is it?' });

  await answer(ticket, 'On its way.');
  expect((await threadNow(customer, ticket)).status).toBe('answered');
  expect((await ask(customer, 'notices')).rows).toMatchObject([
    { kind: 'ticket', subjectId: ticket.id, title: 'Support replied', body: 'No data' },
  ]);

  await ask(agent, 'close_ticket', { p_id: ticket.id });
  expect(await ask(agent, 'ticket_file', { p_id: ticket.id })).toMatchObject({
    status: 'closed',
    closing: { agentName: agent.fullName },
  });

  const reopened = await replyToTicket(customer, ticket, 'Still nothing.');
  expect(reopened.status).toBe('open');
  expect(said(reopened)).toEqual(['user: Where is it?', 'agent: On its way.', 'user: Still nothing.']);
  expect(JSON.stringify(reopened)).not.toMatch(new RegExp(`${agent.id}|${agent.fullName}`));
});

it('makes one ticket, message and notice however often each is retried', async () => {
  const customer = await newCustomer();
  const [first, answerId] = [opening(), crypto.randomUUID()];
  const reply = { p_ticket_id: first.p_id, p_id: crypto.randomUUID(), p_message: 'Thanks' };

  const [ticket] = await atOnce(4, () => ask(customer, 'open_ticket', first));
  await atOnce(4, () => answer(ticket, 'Sent', answerId));
  await atOnce(4, () => ask(customer, 'reply_to_ticket', reply));
  await answer(ticket, 'Sent', answerId);

  expect((await ask(customer, 'own_tickets')).rows).toMatchObject([{ status: 'open', latest: { excerpt: 'Thanks' } }]);
  expect(said(await threadNow(customer, ticket))).toEqual(['user: Where is it?', 'agent: Sent', 'user: Thanks']);
  expect((await customer.home()).unreadCount).toBe(1);
});

it('keeps the words of a retry that was edited, in the same ticket', async () => {
  const [customer, first] = [await newCustomer(), opening()];
  await ask(customer, 'open_ticket', first);

  const retried = await ask(customer, 'open_ticket', { ...first, p_message: 'It was for my mother.' });

  expect(said(retried)).toEqual(['user: Where is it?', 'user: It was for my mother.']);
});

it("takes the customer's own order or funding, with no exam PIN, and nobody else's", async () => {
  const customer = await auditedCustomer();
  const { pins } = await buySample(customer, 'exam');

  for (const transaction of (await customer.home()).transactions) {
    const ticket = await openTicket(customer, { transactionId: transaction.id });
    expect(ticket.transaction).toEqual(transaction);
    expect(JSON.stringify(await ask(agent, 'ticket_file', { p_id: ticket.id }))).not.toContain(pins[0].pin);
    await expect(openTicket(agent, { transactionId: transaction.id })).rejects.toThrow('could not find');
  }
});

it('lets another customer neither read nor write in a ticket', async () => {
  const [owner, other] = [await newCustomer(), await newCustomer()];
  const ticket = await openTicket(owner);

  await expect(threadNow(other, ticket)).rejects.toThrow('could not find');
  await expect(replyToTicket(other, ticket, 'Hello')).rejects.toThrow('could not find');
  expect(await ask(other, 'open_ticket', opening({ p_id: ticket.id }))).toEqual({ error: { code: 'not_found' } });
  expect((await other.client.from('ticket_messages').select('body')).data).toEqual([]);
  expect(await threadNow(owner, ticket)).toEqual(ticket);
});

it.each([
  ['emoji up to both limits', '🙏'.repeat(LONGEST_SUBJECT), '🙏'.repeat(LONGEST_MESSAGE), undefined],
  ['a long subject', 'a'.repeat(LONGEST_SUBJECT + 1), 'Hello', 'A subject has at most 120 characters.'],
  ['a long message', 'Hello', 'a'.repeat(LONGEST_MESSAGE + 1), 'A message has at most 2000 characters.'],
  ['no subject', ' ', 'Hello', 'Write a subject.'],
  ['no message', 'Hello', ' \n', 'Write a message.'],
])('has the form and the database agree on %s', async (_, subject, message, objection) => {
  const { error } = await ask(await newCustomer(), 'open_ticket', opening({ p_subject: subject, p_message: message }));

  expect(error?.message).toBe(objection);
  expect(newTicketSchema.safeParse({ subject, message }).error?.issues[0].message).toBe(objection);
});

it('keeps a pasted reply as it reads, without its control characters', async () => {
  const customer = await newCustomer();
  const ticket = await openTicket(customer);

  await answer(ticket, ' Dear Ọlá,\r\n\r\n<b>100%</b>\0 done 👩‍💻\n');

  expect(said(await threadNow(customer, ticket))[1]).toBe('agent: Dear Ọlá,\n\n<b>100%</b> done 👩‍💻');
});

it('takes 10 messages a minute, and a retry even after that', async () => {
  const [customer, first] = [await newCustomer(), opening()];
  const ticket = await ask(customer, 'open_ticket', first);
  await atOnce(9, () => replyToTicket(customer, ticket, 'Hello?'));

  await expect(replyToTicket(customer, ticket, 'Hello?')).rejects.toThrow('Too many requests');
  await expect(openTicket(customer)).rejects.toThrow('Too many requests');
  expect((await ask(customer, 'open_ticket', first)).messages).toHaveLength(10);
});

it('says when a ticket is full', async () => {
  const customer = await newCustomer();
  const ticket = await openTicket(customer);
  await sql(`select private.add_message($1, gen_random_uuid(), 'Hello') from generate_series(3, $2)`, [
    ticket.id,
    MOST_MESSAGES,
  ]);

  expect((await replyToTicket(customer, ticket, 'Last')).messages).toHaveLength(MOST_MESSAGES);
  await expect(replyToTicket(customer, ticket, 'More')).rejects.toThrow('at most 200 messages');
});

it('queues the longest waiting first: asking again keeps a place, and reopening goes to the back', async () => {
  const customer = await newCustomer();
  const [first, second, third] = [await openTicket(customer), await openTicket(customer), await openTicket(customer)];
  await answer(first, 'Sent');
  await replyToTicket(customer, first, 'It was not.');
  await replyToTicket(customer, second, 'Hello?');

  const queue = await everyRow(agent, 'ticket_queue', { p_status: 'open' });

  expect(queue.filter((row) => row.customer.id === customer.id)).toMatchObject(
    [second, third, first].map(({ id }) => ({ id })),
  );
});

it('pages every list without a gap or a repeat', async () => {
  const customer = await newCustomer();
  const made = await sql(
    `insert into tickets (user_id, subject, created_at, status_since)
     select $1, 'Same instant', now(), now() from generate_series(1, 60) returning id`,
    [customer.id],
  );
  const ids = made.map(({ id }) => id).sort();
  const idsIn = async (...list) => (await everyRow(...list)).map(({ id }) => id).filter((id) => ids.includes(id));

  expect(await idsIn(customer, 'own_tickets')).toEqual(ids.toReversed());
  expect(await idsIn(agent, 'ticket_queue', { p_status: 'open' })).toEqual(ids);
  await sql(`update tickets set status = 'closed' where user_id = $1`, [customer.id]);
  expect(await idsIn(agent, 'ticket_queue', { p_status: 'closed' })).toEqual(ids.toReversed());
});
