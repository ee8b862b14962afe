import { LONGEST_NOTE } from '@shikena/domain/agentRequests';
import { newAgent } from '../../support/agent.ts';
import { receiptNow } from '../../support/orders.ts';
import { sql } from '../../support/sql.ts';
import { gateway } from '../../support/stack.ts';
import { mismatchedFunding, strayTransfer } from '../../support/troubles.ts';
import { ask, atOnce, auditedCustomer, balanceOf, refusedWith } from '../audited.ts';
import { everyRow, lookUp } from './desk.ts';

let agent;
beforeAll(async () => {
  agent = await newAgent();
});

const emptyWallet = () => auditedCustomer({ balanceKobo: 0 });
const itemFor = async ({ reference }) => (await lookUp(agent, reference)).attention[0];
const close = ({ id }, note) => ask(agent, 'close_attention_item', { p_id: id, p_note: note });
const credit = async (payment, { email }, more = {}) =>
  agent.call('credit-payment', { itemId: (await itemFor(payment)).id, email, note: 'Bank slip seen', ...more });

describe('a held payment', () => {
  it("is credited once at the webhook's amount, through repeats of the call and of the webhook", async () => {
    const [customer, transfer] = [await emptyWallet(), await strayTransfer()];
    const asTyped = { email: ` ${customer.email.toUpperCase()} ` };

    const replies = await atOnce(5, () => credit(transfer, asTyped, { amountKobo: 999_999_00 }));
    await gateway().transfer(transfer);

    expect(replies.map(({ status }) => status)).toEqual(Array(5).fill(200));
    expect(await customer.home()).toMatchObject({ balanceKobo: transfer.amountKobo, unreadCount: 1 });
    expect((await lookUp(agent, transfer.reference)).attention).toMatchObject([
      { creditable: false, closing: { deed: 'credited', agentName: agent.fullName, note: 'Bank slip seen' } },
    ]);
  });

  it('reaches one wallet when two are named at once', async () => {
    const [customers, transfer] = [await atOnce(2, emptyWallet), await strayTransfer()];

    const replies = await Promise.all(customers.map((customer) => credit(transfer, customer)));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await Promise.all(customers.map(balanceOf))).sort()).toEqual([0, transfer.amountKobo]);
  });

  it("of the wrong amount goes to its funding's customer alone, at what was paid", async () => {
    const customer = await emptyWallet();
    const funding = await mismatchedFunding(customer, { amountKobo: 9_000_00 });

    expect((await credit(funding, await emptyWallet())).body.error.message).toMatch(/another customer/);
    await credit(funding, customer);

    expect(await receiptNow(customer, funding)).toMatchObject({ status: 'success', amountKobo: 9_000_00 });
    expect(await balanceOf(customer)).toBe(9_000_00);
  });

  it('is not credited in another currency', async () => {
    const customer = await emptyWallet();
    const funding = await mismatchedFunding(customer, { currency: 'USD' });

    expect((await credit(funding, customer)).body.error.message).toMatch(/not in naira/);
    expect([(await itemFor(funding)).creditable, await balanceOf(customer)]).toEqual([false, 0]);
  });

  it.each(['failed', 'charged_back'])('is not credited once the gateway calls it %s', async (status) => {
    const transfer = await strayTransfer();
    await gateway().transfer({ ...transfer, status });

    expect((await credit(transfer, await emptyWallet())).body.error.message).toMatch(/took this payment back/);
    expect((await lookUp(agent, transfer.reference)).attention.map(({ creditable }) => creditable)).toEqual([
      false,
      false,
    ]);
  });

  it('is credited neither to the agent nor to an unknown email', async () => {
    const transfer = await strayTransfer();

    expect(await credit(transfer, agent)).toMatchObject(refusedWith('own_account'));
    expect(await credit(transfer, { email: 'nobody@example.com' })).toMatchObject(refusedWith('not_found'));
    expect((await itemFor(transfer)).creditable).toBe(true);
  });

  it('stops showing as in review once it is closed, even if its webhook repeats, and can still be credited', async () => {
    const customer = await emptyWallet();
    const funding = await mismatchedFunding(customer, { amountKobo: 9_000_00 });

    await close(await itemFor(funding), 'Asked the gateway to return it');
    await gateway().pay(funding.reference, { amountKobo: 9_000_00 });
    expect((await receiptNow(customer, funding)).status).toBe('failed');

    await credit(funding, customer);
    expect(await balanceOf(customer)).toBe(9_000_00);
  });
});

it('lists open items oldest first, and closes one with a note that records its agent', async () => {
  const references = [await strayTransfer(), await strayTransfer()].map(({ reference }) => reference);
  const listed = async () =>
    (await everyRow(agent, 'attention_queue')).filter((row) => references.includes(row.subject));
  const [first, second] = await listed();
  const note = 'a'.repeat(LONGEST_NOTE);
  expect([first.subject, second.subject]).toEqual(references);

  expect((await close(first, '')).error.message).toBe('Write a note.');
  expect((await close(first, `${note}a`)).error.message).toBe('A note has at most 500 characters.');
  await close(first, note);

  expect(await listed()).toEqual([second]);
  expect((await close(first, 'Again')).error.code).toBe('already_settled');
  expect((await itemFor({ reference: first.subject })).closing).toMatchObject({ agentName: agent.fullName, note });
});

it.each([
  ['low_float', true],
  ['account_reused', false],
])('when %s recurs after it was closed, reopening it is %s', async (kind, reopens) => {
  const trouble = { reference: crypto.randomUUID() };
  const occur = () => sql('select private.call_for_attention($1, $2, null)', [kind, trouble.reference]);
  await occur();
  await close(await itemFor(trouble), 'Put right');

  await occur();

  expect((await itemFor(trouble)).closedAt === undefined).toBe(reopens);
});
