import { expect, test } from '@playwright/test';
import { FAILING_PHONE } from '../fakes/vendor/specialNumbers.ts';
import { randomEmail, randomPhone } from '../support/random.ts';
import { sql } from '../support/sql.ts';
import { button, choice, draftAirtime, enterPin, field, openAsNewCustomer, shown } from './support/app.ts';

function ledgerOf(customer) {
  return sql('select kind, amount_kobo from ledger_entries where user_id = $1 order by id', [customer.id]);
}

test('New account and PIN', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Create account').click();
  await field(page, 'Full name').fill('Ɗanjuma Ọlá');
  await field(page, 'Email').fill(randomEmail());
  await field(page, 'Phone number').fill('+234 803 123 4567');
  await field(page, 'Password').fill('a long password');
  await button(page, 'Create account').click();

  await enterPin(page, '2580');
  await enterPin(page, '2581');
  await expect(shown(page, 'The two PINs did not match. Start again.')).toBeVisible();
  await enterPin(page, '2580');
  await enterPin(page, '2580');

  await expect(shown(page, '₦0.00')).toBeVisible();
  await expect(shown(page, 'No transactions yet')).toBeVisible();
  await expect(shown(page, 'Ɗanjuma')).toBeVisible();
});

test('Insufficient balance', async ({ page }) => {
  await openAsNewCustomer(page, { balanceKobo: 0 });
  await draftAirtime(page, randomPhone(), '100');

  await expect(shown(page, 'Insufficient balance')).toBeVisible();
  await expect(button(page, '1')).toBeHidden();
  await button(page, 'Fund wallet').click();
  await expect(field(page, 'Amount')).toHaveValue('100');
});

test('Network detection', async ({ page }) => {
  await openAsNewCustomer(page);
  await button(page, 'Airtime').click();
  await field(page, 'Phone number').pressSequentially('+2348031234567');

  await expect(choice(page, 'MTN')).toBeChecked();
  await expect(field(page, 'Phone number')).toHaveValue('08031234567');
});

test('Airtime success', async ({ page }) => {
  const customer = await openAsNewCustomer(page);
  await draftAirtime(page, '08031234567', '500');
  await enterPin(page, customer.pin);

  await expect(shown(page, 'Airtime delivered')).toBeVisible();
  await expect(shown(page, 'Successful')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, '₦4,500.00')).toBeVisible();

  await button(page, 'Notifications, 2 unread').click();
  await button(page, /Airtime delivered.*₦500 MTN airtime for 08031234567/).click();
  await expect(shown(page, '0803 123 4567')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();
});

test('Failed order refund', async ({ page }) => {
  const customer = await openAsNewCustomer(page);
  await button(page, 'Data').click();
  await field(page, 'Phone number').fill(FAILING_PHONE);
  await button(page, /^1\.5GB.*₦1,000 /).click();
  await enterPin(page, customer.pin);

  await expect(shown(page, 'Failed. ₦1,000 is back in your wallet')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, '₦5,000.00')).toBeVisible();
  await expect(shown(page, 'Refunded')).toBeVisible();
  expect(await ledgerOf(customer)).toEqual([
    { kind: 'funding', amount_kobo: 5_000_00 },
    { kind: 'purchase', amount_kobo: -1_000_00 },
    { kind: 'refund', amount_kobo: 1_000_00 },
  ]);
});

test('Recent numbers', async ({ page }) => {
  const customer = await openAsNewCustomer(page);
  await draftAirtime(page, '08051234567', '100');
  await enterPin(page, customer.pin);
  await button(page, 'Done').click();

  await button(page, 'Data').click();
  await choice(page, '0805 123 4567 Glo').click();
  await expect(field(page, 'Phone number')).toHaveValue('08051234567');
  await expect(choice(page, 'Glo')).toBeChecked();
});

test('PIN lockout', async ({ page }) => {
  const customer = await openAsNewCustomer(page);
  await draftAirtime(page, randomPhone(), '100');
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin(page, '1111');
    await expect(shown(page, `Wrong PIN. ${left} left.`)).toBeVisible();
  }
  await enterPin(page, '1111');
  await expect(shown(page, /^Purchases are locked/)).toBeVisible();

  await page.reload();
  await draftAirtime(page, randomPhone(), '200');
  const [{ until }] = await sql(
    `select to_char((pin_locked_until + interval '59.999 seconds') at time zone 'Africa/Lagos', 'FMHH12:MI AM') as until
     from users where id = $1`,
    [customer.id],
  );
  await expect(shown(page, `Purchases are locked until ${until}`)).toBeVisible();
  await expect(button(page, '1')).toBeHidden();
  expect(await ledgerOf(customer)).toHaveLength(1);
});

test('Funding webhook', async ({ page, context }) => {
  const customer = await openAsNewCustomer(page, { balanceKobo: 0 });
  await button(page, 'Fund').click();
  await choice(page, '₦10,000').click();
  const [checkout] = await Promise.all([context.waitForEvent('page'), button(page, 'Pay by card').click()]);
  await expect(shown(page, 'Waiting for your payment')).toBeVisible();

  await button(checkout, 'Pay and send the webhook twice').click();
  await expect(shown(page, 'Wallet funded')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, '₦10,000.00')).toBeVisible();
  expect(await ledgerOf(customer)).toEqual([{ kind: 'funding', amount_kobo: 10_000_00 }]);
});

test('Offline home', async ({ page, context }) => {
  await openAsNewCustomer(page);
  await context.setOffline(true);

  await expect(shown(page, 'You are offline')).toBeVisible();
  await expect(shown(page, /^Last updated: \w+, \d+:\d\d [AP]M$/)).toBeVisible();
  await expect(shown(page, '₦5,000.00')).toBeVisible();
  for (const name of ['Fund', 'Airtime', 'Data', 'TV', 'Electricity', 'Exam PINs', 'Support'])
    await expect(button(page, name)).toBeDisabled();

  await context.setOffline(false);
  await expect(shown(page, 'You are offline')).toBeHidden();
  await expect(button(page, 'Airtime')).toBeEnabled();
});
