import { expect, test } from '@playwright/test';
import { randomPhone } from '../support/random.ts';
import { gateway } from '../support/stack.ts';
import {
  button,
  choice,
  draftAirtime,
  enterPin,
  field,
  openAsNewCustomer,
  setInFront,
  shown,
  storedText,
} from './support/app.ts';

async function openTransfer(page) {
  await button(page, 'Fund').click();
  await choice(page, 'Bank transfer').click();
}

async function openCheckout(page) {
  const [checkout] = await Promise.all([page.context().waitForEvent('page'), button(page, 'Pay by card').click()]);
  return checkout;
}

test('a short balance names the shortfall, and funding it by card comes back to the same order', async ({ page }) => {
  const customer = await openAsNewCustomer(page, { balanceKobo: 300_00 });
  await draftAirtime(page, randomPhone(), '1,000');
  await expect(shown(page, /^You need ₦700 more/)).toBeVisible();
  await button(page, 'Fund wallet').click();
  await expect(field(page, 'Amount')).toHaveValue('700');
  await button(await openCheckout(page), 'Pay').click();

  await expect(shown(page, 'Enter your PIN to pay ₦1,000')).toBeVisible();
  await enterPin(page, customer.pin);
  await button(page, 'Done').click();
  await expect(shown(page, '₦0.00')).toBeVisible();
});

test('funding a shortfall by transfer comes back to the same order too', async ({ page }) => {
  await openAsNewCustomer(page, { balanceKobo: 0 });
  await draftAirtime(page, randomPhone(), '50');
  await button(page, 'Fund wallet').click();
  await expect(field(page, 'Amount')).toHaveValue('100');
  await choice(page, 'Bank transfer').click();
  await gateway().transfer({ accountNumber: await shown(page, /^\d{10}$/).innerText(), amountKobo: 50_00 });

  await expect(shown(page, 'Enter your PIN to pay ₦50')).toBeVisible();
});

test('the balance moves by itself after a trip to the bank app, even if the bank is late', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAsNewCustomer(page);
  await openTransfer(page);
  await button(page, 'Copy account number').click();
  await expect(shown(page, 'Account number copied')).toBeVisible();
  const accountNumber = await page.evaluate(() => navigator.clipboard.readText());
  await button(page, 'Back').click();

  await setInFront(page, false);
  await Promise.all([page.waitForResponse('**/rpc/home'), setInFront(page, true)]);
  await gateway().transfer({ accountNumber, amountKobo: 2_500_00 });
  await expect(shown(page, '₦7,500.00')).toBeVisible();
  await button(page, /^Wallet funding \+₦2,500/).click();
  await expect(shown(page, 'Bank transfer')).toBeVisible();
});

test('a NIN is asked for when the gateway needs one, passed on, and not kept', async ({ page }) => {
  const customer = await openAsNewCustomer(page);
  await gateway().script(customer.email, { account: 'needs_identity' });
  await openTransfer(page);
  await choice(page, 'NIN').click();
  await field(page, 'Your NIN').fill('987 654');
  await button(page, 'Get my account').click();
  await expect(shown(page, 'A BVN or NIN has 11 digits.')).toBeVisible();
  await field(page, 'Your NIN').fill('987 6543 2109');
  await button(page, 'Get my account').click();

  await expect(shown(page, 'Account number')).toBeVisible();
  expect(await gateway().identities(customer.email)).toEqual([{ kind: 'nin', number: '98765432109' }]);
  await expect.poll(() => storedText(page)).toContain('accountNumber');
  expect(await storedText(page)).not.toContain('98765432109');
});

for (const [ending, text] of [
  ['ready', 'Account number'],
  ['refused', 'The bank did not issue an account'],
]) {
  test(`an account that is still being issued shows by itself that it is ${ending}`, async ({ page }) => {
    const customer = await openAsNewCustomer(page);
    await gateway().script(customer.email, { account: 'issuing' });
    await openTransfer(page);
    await expect(shown(page, 'Your account is being issued')).toBeVisible();
    await gateway().finishIssuing(customer.email, ending);
    await expect(shown(page, text)).toBeVisible();
  });
}

test('a gateway that is down says so and keeps the amount; a declined card leaves the balance alone', async ({
  page,
}) => {
  const customer = await openAsNewCustomer(page);
  await gateway().script(customer.email, { start: 'server_error' });
  await button(page, 'Fund').click();
  await field(page, 'Amount').fill('N1 250');
  await button(page, 'Pay by card').click();
  await expect(shown(page, 'We could not reach our payment partner. You were not charged.')).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('N1 250');

  await gateway().script(customer.email, {});
  await button(await openCheckout(page), 'Decline').click();
  await expect(shown(page, 'The payment did not go through')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, '₦5,000.00')).toBeVisible();
});
