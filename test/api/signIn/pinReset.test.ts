import { signInCustomer } from '../../support/customer.ts';
import { readyPurchase } from '../../support/purchases.ts';
import { sessionIdOf } from '../../support/session.ts';
import { sql } from '../../support/sql.ts';
import { functionsLog, tablesHolding } from '../../support/traces.ts';
import { atOnce, auditedCustomer, refusedWith } from '../audited.ts';
import { NEW_PIN, resetPin, securityNoticesOf } from './changes.ts';

const guess = async (customer) => (await resetPin(customer, 'not the password')).body.error;

function ageTries({ id }, interval) {
  return sql('update private.password_tries set tried_at = tried_at - $2::interval where user_id = $1', [id, interval]);
}

it('replaces the PIN for the right password, with a notice, and leaves no session or secret behind', async () => {
  const customer = await auditedCustomer({ password: `  ${crypto.randomUUID()} ` });
  const { send } = await readyPurchase(customer, 'airtime');

  expect(await resetPin(customer, customer.password.trim())).toMatchObject(refusedWith('wrong_password'));
  expect((await resetPin(customer)).body).toEqual({ profile: (await customer.home()).profile });

  expect(await send()).toMatchObject(refusedWith('wrong_pin'));
  expect((await send({ pinDigest: customer.pinDigest(NEW_PIN) })).status).toBe(200);
  expect(await securityNoticesOf(customer)).toEqual(['Your PIN was reset']);
  expect(
    await sql('select s.id from auth.sessions s join users u on u.auth_uid = s.user_id where u.id = $1', [customer.id]),
  ).toEqual([{ id: await sessionIdOf(customer) }]);
  for (const secret of [customer.password.trim(), customer.pinDigest(NEW_PIN)]) {
    expect(await tablesHolding(secret)).toEqual([]);
    expect(await functionsLog()).not.toContain(secret);
  }
});

it('keeps the PIN after a wrong password, and after a check that sends no new one', async () => {
  const customer = await auditedCustomer();

  expect(await guess(customer)).toMatchObject({ code: 'wrong_password', details: { triesLeft: 4 } });
  expect(await customer.call('reset-pin', { password: customer.password })).toEqual({ status: 200, body: {} });

  expect((await (await readyPurchase(customer, 'airtime')).send()).status).toBe(200);
  expect(await securityNoticesOf(customer)).toEqual([]);
  expect((await guess(customer)).details).toEqual({ triesLeft: 4 });
});

it('checks 5 of 20 passwords sent at once, then none on any phone for 30 minutes', async () => {
  const customer = await auditedCustomer({ balanceKobo: 0 });

  const errors = await atOnce(20, () => guess(customer));

  expect(errors.flatMap(({ details }) => details?.triesLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
  expect(await sql('select from private.password_tries where user_id = $1', [customer.id])).toHaveLength(5);
  await ageTries(customer, '29 minutes');
  expect(await resetPin(await signInCustomer(customer))).toMatchObject(refusedWith('password_locked'));
  await ageTries(customer, '1 minute');
  expect((await guess(customer)).details).toEqual({ triesLeft: 4 });
  expect((await resetPin(customer)).status).toBe(200);
});

it('counts a repeated database call once, and frees the places of tries whose function died', async () => {
  const customer = await auditedCustomer({ balanceKobo: 0 });
  const sessionId = await sessionIdOf(customer);
  const thisTry = [sessionId, crypto.randomUUID()];
  for (const call of ['start_password_try($1, $2)', 'end_password_try($1, $2, false)', `reset_pin($1, 'hash', $2)`]) {
    expect(await sql(`select ${call}`, thisTry)).toEqual(await sql(`select ${call}`, thisTry));
  }
  expect(await securityNoticesOf(customer)).toHaveLength(1);

  await sql('select start_password_try($1, gen_random_uuid()) from generate_series(1, 4)', [sessionId]);
  expect(await resetPin(customer)).toMatchObject(refusedWith('too_many_requests'));
  await ageTries(customer, '61 seconds');
  expect((await guess(customer)).details).toEqual({ triesLeft: 3 });
});

it('does not lift a lock on purchases', async () => {
  const customer = await auditedCustomer();
  const { send } = await readyPurchase(customer, 'airtime');
  await atOnce(5, () => send({ pinDigest: customer.pinDigest('9999') }));
  const { pinLockedUntil: lockedUntil } = (await customer.home()).profile;

  expect((await resetPin(customer)).status).toBe(200);

  expect(await send({ pinDigest: customer.pinDigest(NEW_PIN) })).toMatchObject(
    refusedWith('pin_locked', { details: { lockedUntil } }),
  );
});

it('sets no first PIN', async () => {
  const customer = await auditedCustomer({ balanceKobo: 0, pin: null });

  expect(await resetPin(customer)).toMatchObject(refusedWith('pin_not_set'));
});

it('lets a phone that another has signed out neither read, buy nor reset the PIN', async () => {
  const stolen = await auditedCustomer();
  const { send } = await readyPurchase(stolen, 'airtime');

  await (await signInCustomer(stolen)).client.auth.signOut({ scope: 'others' });

  await expect(stolen.home()).rejects.toMatchObject({ message: 'signed_out' });
  expect([await send(), await resetPin(stolen)]).toMatchObject([refusedWith('signed_out'), refusedWith('signed_out')]);
});

it("shows no client the PIN's hash", async () => {
  const { client } = await auditedCustomer({ balanceKobo: 0 });

  for (const columns of ['pin_hash', '*']) {
    expect(await client.from('users').select(columns)).toMatchObject({ data: null, error: { code: '42501' } });
  }
});
