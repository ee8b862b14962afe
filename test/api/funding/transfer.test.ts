import { randomDigits } from '../../fakes/randomDigits.ts';
import { attentionFor } from '../../support/agent.ts';
import { sql } from '../../support/sql.ts';
import { gateway } from '../../support/stack.ts';
import { functionsLog, tablesHolding } from '../../support/traces.ts';
import { atOnce, auditedCustomer, balanceOf, refusedWith } from '../audited.ts';

const READY = {
  status: 'ready',
  bankName: 'Sample Bank',
  accountName: expect.any(String),
  accountNumber: expect.stringMatching(/^\d{10}$/),
};

const accountOf = async (customer, identity) => (await customer.call('transfer-account', { identity })).body;

async function applicant(script = {}) {
  const customer = await auditedCustomer({ balanceKobo: 0 });
  await gateway().script(customer.email, script);
  return customer;
}

async function accountHolder() {
  const customer = await applicant();
  const { accountNumber } = await accountOf(customer);
  return {
    customer,
    accountNumber,
    transfer: (terms) => gateway().transfer({ accountNumber, amountKobo: 2_000_00, ...terms }),
  };
}

describe('the transfer account', () => {
  it('is issued once, and then shown without the gateway', async () => {
    const customer = await applicant();
    const [first, second] = await atOnce(2, () => accountOf(customer));
    await gateway().script(customer.email, { accountFault: 'server_error' });

    expect([first, second, await accountOf(customer)]).toEqual([READY, first, first]);
  });

  it.each(['bvn', 'nin'])('passes a %s on when asked for one, and keeps it in no table or log', async (kind) => {
    const customer = await applicant({ accountFault: 'server_error' });
    const identity = { kind, number: randomDigits(11) };
    expect(await customer.call('transfer-account', { identity })).toMatchObject(refusedWith('gateway_unavailable'));
    await gateway().script(customer.email, { account: 'needs_identity' });

    expect(await accountOf(customer)).toEqual({ status: 'needs_identity' });
    expect((await accountOf(customer, { kind, number: '123' })).error.message).toBe('A BVN or NIN has 11 digits.');
    const account = await accountOf(customer, identity);
    await gateway().sendRaw(JSON.stringify({ type: 'account', identity }));

    expect(await gateway().identities(customer.email)).toEqual([identity]);
    expect(await tablesHolding(account.accountNumber)).toEqual(['private.transfer_accounts']);
    expect(await tablesHolding(identity.number)).toEqual([]);
    expect((await functionsLog()).includes(identity.number)).toBe(false);
  });

  it('shows as being issued until its webhook comes', async () => {
    const customer = await applicant({ account: 'issuing' });
    expect(await accountOf(customer)).toEqual({ status: 'issuing' });

    expect(await gateway().finishIssuing(customer.email)).toEqual([200]);
    await gateway().script(customer.email, { accountFault: 'server_error' });

    expect(await accountOf(customer)).toEqual(READY);
  });

  it.each(['refused', 'issuing'])('shows as refused after a first answer of %s', async (account) => {
    const customer = await applicant({ account });
    await accountOf(customer);
    await gateway().finishIssuing(customer.email, 'refused');

    expect(await accountOf(customer)).toEqual({ status: 'refused' });
  });

  it("is never shown when its number would credit someone else's wallet", async () => {
    const { customer, accountNumber } = await accountHolder();
    const earlierHolder = await applicant();
    await sql('update private.transfer_accounts set user_id = $2 where user_id = $1', [customer.id, earlierHolder.id]);

    expect(await accountOf(customer)).toEqual({ status: 'refused' });
    expect(await attentionFor(accountNumber)).toMatchObject([{ kind: 'account_reused', userId: customer.id }]);
  });
});

describe('a transfer', () => {
  it('is credited once from 20 webhooks at once, and has a receipt', async () => {
    const { customer, transfer } = await accountHolder();

    expect(await transfer({ copies: 20, atOnce: true })).toEqual(Array(20).fill(200));

    expect(await customer.home()).toMatchObject({
      balanceKobo: 2_000_00,
      transactions: [{ kind: 'funding', channel: 'transfer', status: 'success', amountKobo: 2_000_00 }],
    });
  });

  it.each([
    ['twice when an equal one has another reference', [2_000_00, 2_000_00], 4_000_00],
    ['under ₦100 and over ₦500,000', [19_99, 30_000_000_00], 30_000_019_99],
  ])('is credited %s', async (_, amounts, balanceKobo) => {
    const { customer, transfer } = await accountHolder();

    await Promise.all(amounts.map((amountKobo) => transfer({ amountKobo, feeKobo: 10_00 })));

    expect(await balanceOf(customer)).toBe(balanceKobo);
  });

  it('is credited after a deletion request, when no new funding can be started', async () => {
    const { customer, transfer } = await accountHolder();
    await sql(`update users set status = 'deletion_requested' where id = $1`, [customer.id]);

    await transfer();

    expect(await balanceOf(customer)).toBe(2_000_00);
    for (const name of ['start-funding', 'transfer-account']) {
      expect(await customer.call(name, { amountKobo: 100_00 })).toMatchObject(refusedWith('account_closing'));
    }
  });

  it('is credited at an old number after the gateway has replaced the account', async () => {
    const { customer, transfer } = await accountHolder();
    const account = { ...(await accountOf(customer)), accountNumber: randomDigits(10) };
    await gateway().sendRaw(JSON.stringify({ type: 'account', customerId: customer.id, account }));

    await transfer();

    expect([await accountOf(customer), await balanceOf(customer)]).toEqual([account, 2_000_00]);
  });

  it("is kept for an agent, and not taken for a copy, when it bears another customer's reference", async () => {
    const [first, second] = await atOnce(2, accountHolder);
    const reference = crypto.randomUUID();

    await first.transfer({ reference });
    await second.transfer({ reference });

    expect(await attentionFor(reference)).toMatchObject([
      { kind: 'payment_mismatch', details: { accountNumber: second.accountNumber } },
    ]);
  });

  it.each([
    ['to an account that we do not know', { accountNumber: randomDigits(10) }, 'payment_unknown'],
    ['in another currency', { currency: 'USD' }, 'payment_mismatch'],
  ])('%s is kept for an agent', async (_, details, kind) => {
    const { customer, transfer } = await accountHolder();
    const reference = crypto.randomUUID();

    expect(await transfer({ reference, copies: 2, ...details })).toEqual([200, 200]);

    expect(await attentionFor(reference)).toMatchObject([{ kind, details: { amountKobo: 2_000_00, ...details } }]);
    expect(await balanceOf(customer)).toBe(0);
  });
});
