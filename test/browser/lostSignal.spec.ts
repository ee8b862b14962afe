import { expect, test } from '@playwright/test';
import { randomPhone } from '../support/random.ts';
import { sql } from '../support/sql.ts';
import { runScheduled, vendor } from '../support/stack.ts';
import { button, draftAirtime, enterPin, openAsNewCustomer, setInFront, shown, storedText } from './support/app.ts';
import { inspectAt } from './support/inspect.ts';
import { breakServer, CREATE_ORDER, dropRequests, holdRequests, loseReplies, WHOLE_SERVER } from './support/signal.ts';

async function debitsOf(customer) {
  const debits = await sql(`select amount_kobo from ledger_entries where user_id = $1 and kind = 'purchase'`, [
    customer.id,
  ]);
  return debits.map(({ amount_kobo }) => -amount_kobo);
}

async function confirmingAirtime(page) {
  const customer = await openAsNewCustomer(page);
  const phone = randomPhone();
  await draftAirtime(page, phone, '500');
  return { customer, phone };
}

test('a purchase whose reply is cut off, followed by a reload, ends on its receipt with one debit', async ({
  page,
}) => {
  const { customer, phone } = await confirmingAirtime(page);
  await loseReplies(page, CREATE_ORDER);
  const restoreSignal = await dropRequests(page, '**/rpc/*');
  await enterPin(page, customer.pin);
  await inspectAt(page, 'Checking your order', 'confirm-checking');
  expect(await storedText(page)).toContain(phone);
  expect(await storedText(page)).not.toContain(customer.pinDigest());

  await page.reload();
  await inspectAt(page, 'Checking your order', 'home-checking');
  await restoreSignal();
  await expect(shown(page, 'Airtime delivered')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, '₦4,500.00')).toBeVisible();
  expect(await debitsOf(customer)).toEqual([500_00]);
  expect(await vendor().records(phone)).toMatchObject([{ timesSent: 1 }]);
});

test('a lost reply ends on the receipt without a reload', async ({ page }) => {
  const { customer } = await confirmingAirtime(page);
  await loseReplies(page, CREATE_ORDER);
  await enterPin(page, customer.pin);

  await expect(shown(page, 'Airtime delivered')).toBeVisible();
  expect(await debitsOf(customer)).toEqual([500_00]);
});

test('"You were not charged" stays true when the lost request turns up later', async ({ page }) => {
  const { customer } = await confirmingAirtime(page);
  const mend = await breakServer(page, CREATE_ORDER);
  const [lost] = await Promise.all([page.waitForRequest(CREATE_ORDER), enterPin(page, customer.pin)]);
  await inspectAt(page, 'You were not charged', 'confirm-not-charged');

  expect((await customer.call('create-order', lost.postDataJSON())).body.error.code).toBe('key_closed');
  expect(await debitsOf(customer)).toEqual([]);

  await mend();
  await enterPin(page, customer.pin);
  await expect(shown(page, 'Airtime delivered')).toBeVisible();
  expect(await debitsOf(customer)).toEqual([500_00]);
});

test('an app killed before its request left says so at the next launch, and offers the order again', async ({
  page,
}) => {
  const { customer } = await confirmingAirtime(page);
  await page.route(CREATE_ORDER, () => {}, { times: 1 });
  await Promise.all([page.waitForRequest(CREATE_ORDER), enterPin(page, customer.pin)]);
  await page.reload();

  await inspectAt(page, 'You were not charged', 'home-not-charged');
  await button(page, 'Try again').click();
  await enterPin(page, customer.pin);
  await expect(shown(page, 'Airtime delivered')).toBeVisible();
  expect(await debitsOf(customer)).toEqual([500_00]);
});

test('an app killed while the vendor works finds the order, which then settles by itself', async ({ page }) => {
  const { customer, phone } = await confirmingAirtime(page);
  await vendor().script(phone, { outcome: 'pending', reply: 'hold' });
  await enterPin(page, customer.pin);
  await vendor().untilHeld(phone);
  await page.reload();
  await expect(shown(page, 'Waiting for MTN')).toBeVisible();

  await vendor().release(phone);
  await vendor().resolve(phone, 'failed');
  await sql(
    'update private.deliveries set next_requery_at = now() from orders o where o.id = order_id and o.user_id = $1',
    [customer.id],
  );
  await runScheduled('requery-orders');
  await expect(shown(page, 'Failed. ₦500 is back in your wallet')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Progress' })).toHaveText(/^Paid.*Sent.*Refunded/);
  await button(page, 'Done').click();
  await expect(shown(page, '₦5,000.00')).toBeVisible();
});

test('Home and the latest receipts open from the phone with no signal, and it recovers by itself', async ({ page }) => {
  const { customer } = await confirmingAirtime(page);
  await enterPin(page, customer.pin);
  await expect.poll(() => storedText(page)).toContain('450000');

  const restoreSignal = await dropRequests(page, WHOLE_SERVER);
  // Twice: the failed refresh of the first launch must not cost the second its cache.
  for (const launch of [1, 2]) {
    await page.reload();
    await expect(shown(page, 'You are offline'), `launch ${launch}`).toBeVisible();
    await expect(shown(page, '₦4,500.00')).toBeVisible();
    await button(page, /^MTN airtime/).click();
    await expect(shown(page, 'Airtime delivered')).toBeVisible();
    await button(page, 'Back').click();
  }

  await customer.fund(1_000_00);
  await restoreSignal();
  await expect(shown(page, '₦5,500.00')).toBeVisible();
  await expect(shown(page, 'You are offline')).toBeHidden();
});

test('Home awaits no request, and never shows a balance that it does not know', async ({ page }) => {
  await openAsNewCustomer(page);
  await expect.poll(() => storedText(page)).toContain('500000');
  const release = await holdRequests(page, WHOLE_SERVER);
  await page.reload();
  await expect(shown(page, '₦5,000.00')).toBeVisible();
  await expect(button(page, 'Airtime')).toBeEnabled();

  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (key.includes('.cache.')) localStorage.setItem(key, '{cut sh');
  });
  await page.reload();
  await inspectAt(page, 'Wallet balance', 'home-loading');
  await expect(page.getByText('₦')).toHaveCount(0);
  await release();
  await expect(shown(page, '₦5,000.00')).toBeVisible();
});

test('a reply clears the banner although the phone still says that it is offline', async ({ page }) => {
  await openAsNewCustomer(page);
  await setInFront(page, false);
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    dispatchEvent(new Event('offline'));
  });
  await expect(shown(page, 'You are offline')).toBeVisible();

  await setInFront(page, true);
  await expect(shown(page, 'You are offline')).toBeHidden();
});

test('Confirm takes no PIN while offline', async ({ page, context }) => {
  await confirmingAirtime(page);
  await context.setOffline(true);
  await expect(shown(page, 'You can pay as soon as you are back online.')).toBeVisible();
  await expect(button(page, '1')).toBeHidden();
  await context.setOffline(false);
  await expect(button(page, '1')).toBeVisible();
});
