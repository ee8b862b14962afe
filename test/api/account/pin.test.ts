import { CATEGORIES } from '@shikena/domain/catalogue';
import { signInCustomer } from '../../support/customer.ts';
import { readyPurchase } from '../../support/purchases.ts';
import { sql } from '../../support/sql.ts';
import { tablesHolding } from '../../support/traces.ts';
import { atOnce, auditedCustomer, ordersOf, refusedWith } from '../audited.ts';

function ageLock(customer, interval) {
  return sql('update users set pin_locked_until = pin_locked_until - $2::interval where id = $1', [
    customer.id,
    interval,
  ]);
}

async function guesser(category = 'airtime') {
  const customer = await auditedCustomer();
  const purchase = await readyPurchase(customer, category);
  const guess = async () => (await purchase.send({ pinDigest: customer.pinDigest('9999') })).body.error;
  return { ...purchase, customer, guess };
}

it.each(CATEGORIES)('checks exactly 5 of 20 wrong PINs sent at once for %s', async (category) => {
  const { customer, guess, send } = await guesser(category);

  const errors = await atOnce(20, guess);

  expect(errors.flatMap(({ details }) => details.triesLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
  expect(errors.filter(({ code }) => code === 'pin_locked')).toHaveLength(16);
  expect(await sql('select pin_attempts from users where id = $1', [customer.id])).toEqual([{ pin_attempts: 5 }]);
  expect(await send()).toMatchObject(refusedWith('pin_locked'));
  expect(await ordersOf(customer)).toEqual([]);
});

it("holds a lock for 30 minutes by the server's clock, through a reinstall", async () => {
  const { customer, guess, item, totalKobo } = await guesser();
  await atOnce(4, guess);
  const { details } = await guess();
  const reinstalled = await signInCustomer(customer);

  expect((await reinstalled.home()).profile.pinLockedUntil).toBe(details.lockedUntil);
  expect(await reinstalled.order(item, totalKobo)).toMatchObject(refusedWith('pin_locked', { details }));
  await ageLock(customer, '29 minutes');
  expect(await reinstalled.order(item, totalKobo)).toMatchObject(refusedWith('pin_locked'));
  await ageLock(customer, '1 minute');
  expect((await reinstalled.home()).profile.pinLockedUntil).toBeUndefined();
  expect((await reinstalled.order(item, totalKobo)).status).toBe(200);
});

it('starts the count afresh when a lock has run out, and after the right PIN', async () => {
  const { customer, guess, item, totalKobo } = await guesser();
  await atOnce(5, guess);
  await ageLock(customer, '30 minutes');
  expect((await guess()).details).toEqual({ triesLeft: 4 });
  expect((await guess()).details).toEqual({ triesLeft: 3 });

  await customer.order(item, totalKobo);

  expect((await guess()).details).toEqual({ triesLeft: 4 });
});

it('sells nothing before a PIN is set, and sets one only once', async () => {
  const customer = await auditedCustomer({ pin: null });
  const { send } = await readyPurchase(customer, 'airtime');
  const setPin = (pinDigest) => customer.call('set-pin', { pinDigest });

  expect(await send()).toMatchObject(refusedWith('pin_not_set'));
  expect(await setPin(customer.pin)).toMatchObject(refusedWith('invalid_request'));
  expect((await setPin(customer.pinDigest())).status).toBe(200);
  // The right PIN gets the same answer as any other, or this would be a way to guess without being counted.
  for (const pin of [customer.pin, '9999']) {
    expect(await setPin(customer.pinDigest(pin))).toMatchObject(refusedWith('pin_already_set'));
  }
  expect((await send()).status).toBe(200);
  expect(await tablesHolding(customer.pinDigest())).toEqual([]);
});
