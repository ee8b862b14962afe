import { CATEGORIES } from '@shikena/domain/catalogue';
import { attentionFor, newAgent } from '../../support/agent.ts';
import { accepted, newClient } from '../../support/client.ts';
import { newCustomer } from '../../support/customer.ts';
import { receiptNow, requeryAfter } from '../../support/orders.ts';
import { buySample, readyPurchase } from '../../support/purchases.ts';
import { sql } from '../../support/sql.ts';
import { gateway, runScheduled, vendor } from '../../support/stack.ts';
import { openTicket } from '../../support/tickets.ts';
import { tablesHolding } from '../../support/traces.ts';
import { ask, auditedCustomer, balanceOf, refusedWith } from '../audited.ts';

async function requestDeletion(customer) {
  return accepted(await customer.call('request-deletion', { password: customer.password })).profile.deletion;
}

async function daysPass(customer, interval) {
  await sql('update private.deletion_requests set due_at = due_at - $2::interval where user_id = $1', [
    customer.id,
    interval,
  ]);
  await runScheduled('remove-accounts');
}

function ledgerOf(customer) {
  return sql('select * from ledger_entries where user_id = $1 order by id', [customer.id]);
}

it('needs the password, and counts wrong ones', async () => {
  const customer = await auditedCustomer();
  expect(await customer.call('request-deletion', { password: 'not the one' })).toMatchObject(
    refusedWith('wrong_password', { details: { triesLeft: 4 } }),
  );
  expect((await customer.home()).profile.status).toBe('active');
});

it('leaves the account readable but unable to buy or start a funding, until the request is cancelled', async () => {
  const customer = await auditedCustomer();
  const bought = await buySample(customer, 'airtime');
  const purchases = await Promise.all(CATEGORIES.map((category) => readyPurchase(customer, category)));
  const deletion = await requestDeletion(customer);
  expect(Math.round((Date.parse(deletion.dueAt) - Date.now()) / 86_400_000)).toBe(30);
  expect(await requestDeletion(customer)).toEqual(deletion);

  for (const purchase of purchases) expect(await purchase.send()).toMatchObject(refusedWith('account_closing'));
  expect(await customer.call('start-funding', { amountKobo: 500_00 })).toMatchObject(refusedWith('account_closing'));
  expect((await receiptNow(customer, bought)).status).toBe('success');

  expect((await ask(customer, 'cancel_deletion')).profile).not.toHaveProperty('deletion');
  expect(
    await sql('select from private.attention_items where user_id = $1 and closed_at is null', [customer.id]),
  ).toEqual([]);
  await daysPass(customer, '31 days');
  expect((await purchases[0].send()).body.receipt.status).toBe('success');
});

it('credits a refund and a transfer that come after the request, and shows an agent all that is owed', async () => {
  const customer = await auditedCustomer({ balanceKobo: 800_00 });
  const { accountNumber } = accepted(await customer.call('transfer-account'));
  const order = await buySample(customer, 'airtime', { outcome: 'pending' });
  const { claimReference } = await requestDeletion(customer);
  expect(await attentionFor(claimReference)).toEqual([]);

  await vendor().resolve(order.recipient, 'failed');
  await requeryAfter(order, '2 minutes');
  await gateway().transfer({ accountNumber, amountKobo: 200_00 });
  expect(await balanceOf(customer)).toBe(1_000_00);
  expect(await attentionFor(claimReference)).toEqual([
    { kind: 'balance_at_deletion', userId: customer.id, details: { balanceKobo: 1_000_00 } },
  ]);
});

it('removes the sign-in and every trace of the person on day 30, and leaves the ledger and the claim', async () => {
  const fullName = `Leaver ${crypto.randomUUID()}`;
  const [customer, agent] = [await newCustomer({ fullName, balanceKobo: 50_000_00 }), await newAgent()];
  const { accountNumber } = accepted(await customer.call('transfer-account'));
  await gateway().transfer({ accountNumber, amountKobo: 100_00, currency: 'USD' });
  const orders = await Promise.all(CATEGORIES.map((category) => buySample(customer, category)));
  const stuck = await buySample(customer, 'data', { outcome: 'pending' });
  accepted(await agent.call('refund-order', { orderId: stuck.id, reason: `${fullName} rang` }));
  await openTicket(customer, { subject: fullName, message: `Call me on ${customer.phone}` });
  const traces = [
    ...[fullName, customer.email, customer.phone, accountNumber, stuck.recipient],
    ...orders.flatMap(({ recipient, token, pins }) => [recipient, token, pins?.[0].pin].filter(Boolean)),
  ];
  const { claimReference } = await requestDeletion(customer);
  const [ledger, owedKobo] = [await ledgerOf(customer), await balanceOf(customer)];

  await daysPass(customer, '29 days 23 hours');
  for (const trace of traces) expect(await tablesHolding(trace)).not.toEqual([]);
  await daysPass(customer, '1 hour');
  for (const trace of traces) expect([trace, await tablesHolding(trace)]).toEqual([trace, []]);
  expect(await sql('select from orders where user_id = $1 and customer_name is not null', [customer.id])).toEqual([]);

  expect(await ledgerOf(customer)).toEqual(ledger);
  expect(await attentionFor(claimReference)).toMatchObject([
    { userId: customer.id, details: { balanceKobo: owedKobo } },
  ]);
  await expect(customer.home()).rejects.toThrow('signed_out');
  const { email, password } = customer;
  expect((await newClient().auth.signInWithPassword({ email, password })).error.code).toBe('invalid_credentials');
  expect(await (await newCustomer({ email })).home()).toMatchObject({ balanceKobo: 0, transactions: [] });
});
