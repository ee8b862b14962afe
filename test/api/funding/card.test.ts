import { attentionFor } from '../../support/agent.ts';
import { movesOf } from '../../support/books.ts';
import { receiptNow } from '../../support/orders.ts';
import { sql } from '../../support/sql.ts';
import { gateway, waitUntil } from '../../support/stack.ts';
import { tablesHolding } from '../../support/traces.ts';
import { failingAt } from '../../support/transactions.ts';
import { auditedCustomer, balanceOf, refusedWith } from '../audited.ts';

const AMOUNT_KOBO = 10_000_00;

async function startedFunding(script = {}) {
  const customer = await auditedCustomer({ balanceKobo: 0 });
  await gateway().script(customer.email, script);
  const reply = await customer.call('start-funding', { amountKobo: AMOUNT_KOBO });
  const [funding] = (await customer.home()).transactions;
  return {
    customer,
    reply,
    funding,
    pay: (payment) => gateway().pay(funding.reference, payment),
    standing: async () => [(await receiptNow(customer, funding)).status, await balanceOf(customer)],
  };
}

it.each([
  ['twice', { copies: 2 }],
  ['20 times at once', { copies: 20, atOnce: true }],
])('credits once when the webhook comes %s, and answers each 200', async (_, sending) => {
  const { customer, pay, standing } = await startedFunding();

  expect(await pay(sending)).toEqual(Array(sending.copies).fill(200));

  expect(await standing()).toEqual(['success', AMOUNT_KOBO]);
  expect((await customer.home()).unreadCount).toBe(1);
});

it("credits nothing for a bad or missing signature, or for opening the gateway's page", async () => {
  const { reply, pay, standing } = await startedFunding();

  expect([await pay({ signature: 'bad' }), await pay({ signature: 'missing' })]).toEqual([[403], [403]]);
  expect((await fetch(reply.body.checkoutUrl)).status).toBe(200);

  expect(await standing()).toEqual(['pending', 0]);
});

it("credits a webhook that outruns the gateway's answer", async () => {
  const { reply, standing } = await startedFunding({ start: 'webhook_first' });

  expect([reply.status, await standing()]).toEqual([200, ['success', AMOUNT_KOBO]]);
});

it('credits a success that follows a failure', async () => {
  const { pay, standing } = await startedFunding();

  await pay({ status: 'failed' });
  expect(await standing()).toEqual(['failed', 0]);
  await pay({ copies: 2 });
  expect(await standing()).toEqual(['success', AMOUNT_KOBO]);
});

it.each(['failed', 'charged_back'])('keeps a credit that is later reported %s, and shows an agent', async (status) => {
  const { customer, funding, pay, standing } = await startedFunding();

  await pay();
  await pay({ status, copies: 2 });

  expect(await standing()).toEqual(['success', AMOUNT_KOBO]);
  expect(await attentionFor(funding.reference)).toMatchObject([
    { kind: 'payment_reversed', userId: customer.id, details: { status } },
  ]);
});

it.each([{ amountKobo: AMOUNT_KOBO - 1 }, { amountKobo: AMOUNT_KOBO + 1 }, { currency: 'USD' }])(
  'holds a payment with %p for an agent',
  async (difference) => {
    const { funding, pay, standing } = await startedFunding();

    expect(await pay({ ...difference, copies: 2 })).toEqual([200, 200]);

    expect(await standing()).toEqual(['held', 0]);
    expect(await attentionFor(funding.reference)).toMatchObject([{ kind: 'payment_mismatch', details: difference }]);
  },
);

it('credits what the customer paid, whatever fee the gateway keeps', async () => {
  const { funding, pay } = await startedFunding();

  await pay({ feeKobo: 250_00 });

  expect(await movesOf(funding)).toEqual([AMOUNT_KOBO]);
});

it('answers 500 when the database fails, and credits when the gateway sends again', async () => {
  const { customer, pay, standing } = await startedFunding();

  expect(await failingAt('select from wallets where user_id = $1 for update', [customer.id], pay)).toEqual([500]);

  await waitUntil('the webhook is sent again', () => balanceOf(customer));
  expect(await standing()).toEqual(['success', AMOUNT_KOBO]);
});

it('stops showing as pending after 30 minutes with no webhook, and still credits a late one', async () => {
  const { funding, pay, standing } = await startedFunding();
  expect(Date.parse(funding.expiresAt) - Date.parse(funding.createdAt)).toBe(30 * 60_000);

  await sql(`update fundings set created_at = created_at - interval '30 minutes' where id = $1`, [funding.id]);
  expect(await standing()).toEqual(['expired', 0]);
  await pay();
  expect(await standing()).toEqual(['success', AMOUNT_KOBO]);
});

it.each(['server_error', 'html', 'reset'])('fails a start that meets %s, yet credits if it is paid', async (start) => {
  const { reply, pay, standing } = await startedFunding({ start });

  expect(reply).toMatchObject(refusedWith('gateway_unavailable'));
  expect(await standing()).toEqual(['failed', 0]);
  await pay();
  expect(await standing()).toEqual(['success', AMOUNT_KOBO]);
});

it('starts a funding from ₦100 to ₦500,000, and names the limit', async () => {
  const customer = await auditedCustomer({ balanceKobo: 0 });
  const amountsByLimit = { '₦100': [0, -100_00, 99_99, 100_00.5, '10000'], '₦500,000': [500_000_01, 2 ** 53] };

  for (const [limit, amounts] of Object.entries(amountsByLimit)) {
    const replies = await Promise.all(amounts.map((amountKobo) => customer.call('start-funding', { amountKobo })));
    expect(replies).toMatchObject(
      amounts.map(() => refusedWith('invalid_request', { message: expect.stringContaining(limit) })),
    );
  }
  await Promise.all([customer.fund(100_00), customer.fund(500_000_00)]);
  expect(await balanceOf(customer)).toBe(500_100_00);
});

it.each([
  ['names no funding of ours', {}],
  ['has an amount in text', { amountKobo: '100' }],
  ['holds a NUL', { currency: 'NGN\0' }],
  ['holds half a surrogate pair', { currency: 'NGN\ud83d' }],
])('keeps for an agent a signed payment that %s', async (_, flaw) => {
  const reference = crypto.randomUUID();
  const payment = { type: 'payment', reference, status: 'success', channel: 'card', amountKobo: 100, currency: 'NGN' };

  expect(await gateway().sendRaw(JSON.stringify({ ...payment, ...flaw }))).toEqual([200]);

  expect(await tablesHolding(reference)).toEqual(['private.attention_items']);
});
