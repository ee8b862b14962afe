import { spellingsOf } from '@shikena/domain/lookup';
import { newAgent } from '../../support/agent.ts';
import { buySample, readyPurchase } from '../../support/purchases.ts';
import { ask, atOnce, auditedCustomer, refusedWith } from '../audited.ts';
import { everyRow, lookUp } from './desk.ts';

let agent;
beforeAll(async () => {
  agent = await newAgent();
});

it('finds a transaction by its reference or recipient, however that is spelled', async () => {
  const customer = await auditedCustomer();
  const [funding] = (await customer.home()).transactions;
  const [airtime, tv] = [await buySample(customer, 'airtime'), await buySample(customer, 'tv')];
  const national = airtime.recipient.slice(1).replace(/(...)(...)/, '$1 $2 ');
  const searches = [
    [` ${airtime.reference.toLowerCase()} `, airtime],
    [`0${national}`, airtime],
    [`\u202d+234 (0) ${national}\u202c`, airtime],
    [national, airtime],
    [tv.recipient.replace(/(....)(....)/, '$1-$2 '), tv],
    [funding.reference.toLowerCase(), funding],
  ];

  for (const [text, { id }] of searches) {
    expect([text, (await lookUp(agent, text)).rows]).toMatchObject([text, [{ id, customer: { id: customer.id } }]]);
  }
});

it('finds a customer by email or phone, and pages through all that they did', async () => {
  const customer = await auditedCustomer();
  await atOnce(22, () => buySample(customer, 'airtime'));

  for (const text of [customer.email.toUpperCase(), `+234${customer.phone.slice(1)}`]) {
    expect((await lookUp(agent, text)).customers).toMatchObject([{ id: customer.id }]);
  }
  const rows = await everyRow(agent, 'look_up', { p_spellings: spellingsOf(customer.email) });
  expect(rows.map(({ kind }) => kind)).toEqual([...Array(22).fill('order'), 'funding']);
  expect(new Set(rows.map(({ id }) => id)).size).toBe(23);
});

it.each(['%', '_', '-', '%@example.com', 'SK%', '0803_______', "'),(", '\\', '.*'])(
  'takes %s as plain text',
  async (text) => {
    expect(await lookUp(agent, text)).toEqual({ rows: [], customers: [], attention: [] });
  },
);

it('gives the serial of an exam PIN, and never the PIN', async () => {
  const item = { category: 'exam', provider: 'waec', productCode: 'result-checker', quantity: 1 };
  const order = (await (await auditedCustomer()).order(item, 5_350_00)).body.receipt;
  const [{ pin, serial }] = order.pins;

  const file = await ask(agent, 'transaction_file', { p_id: order.id });

  expect(file.maskedPins).toEqual([{ pin: '••••••••••••', serial: expect.stringContaining(serial) }]);
  const everythingElse = [
    await lookUp(agent, order.reference),
    await agent.call('check-order', { orderId: order.id }),
    await ask(agent, 'receipt', { p_id: order.id }),
    await agent.client.from('orders').select(),
  ];
  expect(JSON.stringify([file, everythingElse])).not.toContain(pin);
});

it('pauses and resumes spending, recording the agent and telling the customer once each', async () => {
  const customer = await auditedCustomer();
  const purchase = await readyPurchase(customer, 'airtime');
  const setPaused = (paused, note) =>
    atOnce(2, () => ask(agent, 'set_spending_paused', { p_customer_id: customer.id, p_paused: paused, p_note: note }));
  const lastAction = async () => (await lookUp(agent, customer.email)).customers[0].lastAction;

  await setPaused(true, 'Phone stolen');
  expect(await purchase.send()).toMatchObject(refusedWith('spending_paused'));
  expect(await lastAction()).toMatchObject({ deed: 'paused', agentName: agent.fullName, note: 'Phone stolen' });

  await setPaused(false, 'New phone');
  expect((await purchase.send()).body.receipt.status).toBe('success');
  expect(await lastAction()).toMatchObject({ deed: 'resumed', agentName: agent.fullName, note: 'New phone' });
  const warnings = (await ask(customer, 'notices')).rows.filter(({ kind }) => kind === 'security');
  expect(warnings.map(({ title }) => title)).toEqual(['Spending resumed', 'Spending paused']);
});
