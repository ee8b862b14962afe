import { requeryAfter } from '../../support/orders.ts';
import { SAMPLE_PURCHASES } from '../../support/purchases.ts';
import { randomEmail } from '../../support/random.ts';
import { sql } from '../../support/sql.ts';
import { vendor } from '../../support/stack.ts';
import { lastEmailedCode } from '../../support/mail.ts';
import { atOnce, auditedCustomer, balanceOf, OPENING_KOBO, refusedWith } from '../audited.ts';
import { NEW_PIN, resetPin, securityNoticesOf } from './changes.ts';

const capOf = async (customer) => (await customer.home()).profile.spendingCap;

async function takeNewPassword(customer) {
  customer.password = crypto.randomUUID();
  expect((await customer.client.auth.updateUser({ password: customer.password })).error).toBeNull();
}

async function spend(customer, amountKobo, outcome = 'success') {
  const item = { ...SAMPLE_PURCHASES.airtime().item, amountKobo };
  await vendor().script(item.recipient, { outcome });
  return customer.order(item, amountKobo);
}

function letPass({ id }, interval) {
  return sql(
    'update users set sign_in_changed_at = sign_in_changed_at - $2::interval, capped_until = capped_until - $2::interval where id = $1',
    [id, interval],
  );
}

async function cappedCustomer() {
  const customer = await auditedCustomer({ pin: NEW_PIN });
  await takeNewPassword(customer);
  await resetPin(customer);
  return customer;
}

it('allows ₦5,000 in all from the reset until 24 hours after the password changed', async () => {
  const customer = await auditedCustomer({ pin: NEW_PIN });
  await takeNewPassword(customer);
  expect((await spend(customer, 9_000_00)).status).toBe(200);
  await letPass(customer, '23 hours');

  const { leftKobo, until } = (await resetPin(customer)).body.profile.spendingCap;

  expect(leftKobo).toBe(5_000_00);
  expect((await spend(customer, 4_900_00)).status).toBe(200);
  expect(await spend(customer, 101_00)).toMatchObject(
    refusedWith('spending_capped', { details: { leftKobo: 100_00, until } }),
  );
  expect((await spend(customer, 100_00)).status).toBe(200);
  await letPass(customer, '55 minutes');
  expect(await spend(customer, 50_00)).toMatchObject(refusedWith('spending_capped'));
  await letPass(customer, '5 minutes');
  expect((await spend(customer, 9_000_00)).status).toBe(200);
  expect(await securityNoticesOf(customer)).toEqual(['Your password was changed', 'Your PIN was reset']);
});

it('holds for orders sent at once', async () => {
  const customer = await cappedCustomer();

  const replies = await atOnce(12, () => spend(customer, 2_000_00));

  expect(replies.filter(({ body }) => body.error?.code === 'spending_capped')).toHaveLength(10);
  expect(await balanceOf(customer)).toBe(OPENING_KOBO - 4_000_00);
});

it('counts a pending order until it is refunded', async () => {
  const customer = await cappedCustomer();
  await spend(customer, 4_000_00, 'failed');
  const { receipt } = (await spend(customer, 3_000_00, 'pending')).body;
  expect((await capOf(customer)).leftKobo).toBe(2_000_00);

  await vendor().resolve(receipt.recipient, 'failed');
  await requeryAfter(receipt, '2 minutes');

  expect((await capOf(customer)).leftKobo).toBe(5_000_00);
});

it('starts no fresh ₦5,000 for another password and another reset', async () => {
  const customer = await cappedCustomer();
  await spend(customer, 4_000_00);

  await takeNewPassword(customer);

  expect((await resetPin(customer)).body.profile.spendingCap.leftKobo).toBe(1_000_00);
});

it('records a change of email, and caps a reset after it', async () => {
  const customer = await auditedCustomer({ balanceKobo: 0 });
  const newEmail = randomEmail();
  await customer.client.auth.updateUser({ email: newEmail });
  // Hosted Auth wants a code from the new address too.
  for (const email of [customer.email, newEmail]) {
    if ((await customer.home()).profile.email === newEmail) break;
    await customer.client.auth.verifyOtp({ email, token: await lastEmailedCode(email), type: 'email_change' });
  }

  expect((await resetPin(customer)).body.profile).toMatchObject({
    email: newEmail,
    spendingCap: { leftKobo: 5_000_00 },
  });
  expect(await securityNoticesOf(customer)).toEqual(['Your email was changed', 'Your PIN was reset']);
});

it('caps neither a first PIN nor a reset a day after the change', async () => {
  const customer = await auditedCustomer({ pin: null });
  await takeNewPassword(customer);
  await customer.call('set-pin', { pinDigest: customer.pinDigest() });
  expect((await spend(customer, 9_000_00)).status).toBe(200);

  await letPass(customer, '24 hours');

  expect((await resetPin(customer)).body.profile).not.toHaveProperty('spendingCap');
});
