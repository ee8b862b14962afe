import { expect, test, type Page } from '@playwright/test';
import { sampleName } from '../fakes/vendor/sampleCustomers.ts';
import { decoderNumber } from '../fakes/vendor/specialNumbers.ts';
import { settleByRequery } from '../support/decoders.ts';
import { sql } from '../support/sql.ts';
import { vendor } from '../support/stack.ts';
import { button, choice, enterPin, openAsNewCustomer, shown } from './support/app.ts';
import { inspect, inspectAt } from './support/inspect.ts';
import { breakServer, holdRequests } from './support/signal.ts';
import { ENOUGH_FOR_TV, expectFacts, smartcardField, verifySmartcard } from './support/tv.ts';

const WAYS_TO_PAY = /^(Renew|Change|Choose)/;

async function openTv(page: Page) {
  const customer = await openAsNewCustomer(page, ENOUGH_FOR_TV);
  await button(page, 'TV').click();
  return customer;
}

test('a first DStv payment renews at the amount that Verify gave, and saves the decoder @tv @a11y', async ({
  page,
}) => {
  const { pin } = await openTv(page);
  const number = `0${decoderNumber('priceLocked')}`;
  await button(page, 'Verify').click();
  await expect(shown(page, 'Pick the provider.')).toBeVisible();
  await choice(page, 'DStv').click();
  await inspectAt(page, /sticker under the decoder/, 'tv-start');
  await verifySmartcard(page, 'DStv', `\u202d${number.slice(0, 4)} ${number.slice(4, 8)}-${number.slice(8)}\u202c`);
  await inspectAt(page, 'Due in 20 days', 'tv-verified');

  await button(page, 'Renew for ₦18,350').click();
  const facts = { Smartcard: number, Name: sampleName(number), Period: '1 month', Total: '₦18,350.00' };
  await inspectAt(page, 'DStv Compact', 'tv-confirm');
  await expectFacts(page, facts);
  await enterPin(page, pin);
  await inspectAt(page, /^Keep the decoder on.*No picture.*Do not pay again/, 'tv-receipt');
  await expectFacts(page, { ...facts, Item: 'DStv Compact' });

  await button(page, 'Done').click();
  await button(page, 'TV').click();
  await expect(button(page, new RegExp(number))).toHaveText(/DStvCompact.*Paid \d+ \w+New date to follow$/);
});

test('a change of DStv bouquet keeps the add-on, and outlasts its verification @tv @a11y', async ({ page }) => {
  const { id, pin } = await openTv(page);
  const number = decoderNumber('withAddOn');
  await verifySmartcard(page, 'DStv', number);
  await button(page, /^Change bouquet/).click();
  await expect(button(page, /₦/)).toHaveText([
    'Padi₦10,400With ExtraView₦14,600 less',
    /^Yanga/,
    /^Confam/,
    'CompactCurrent₦25,000With ExtraViewSame as now',
    /^Compact Plus/,
    /^Premium.*₦25,500 more$/,
  ]);

  await button(page, /^Yanga/).click();
  await expect(choice(page, /^ExtraView/)).toBeChecked();
  await choice(page, /^Movies/).click();
  await expect(button(page, 'Fewer months')).toBeDisabled();
  for (let months = 1; months < 12; months += 1) await button(page, 'More months').click();
  await expect(button(page, 'More months')).toBeDisabled();
  await inspect(page, 'tv-add-ons');

  await button(page, 'Continue with ₦114,000').click();
  await sql('update private.verifications set expires_at = now() where user_id = $1', [id]);
  await enterPin(page, pin);
  await expect(shown(page, 'Verify the number again before you pay.')).toBeVisible();
  await button(page, 'Go back').click();
  await button(page, 'Continue with ₦114,000').click();
  await enterPin(page, pin);
  await expectFacts(page, { Status: 'Successful', Item: 'DStv Yanga + Movies', Period: '12 months' });
  expect(await vendor().records(number)).toMatchObject([{ order: { productCode: 'yanga-movies', quantity: 12 } }]);
});

test('a Startimes week is pending, guards against a second payment, then succeeds @tv @a11y', async ({ page }) => {
  const customer = await openTv(page);
  const number = decoderNumber('noRenewalAmount');
  await vendor().script(number, { outcome: 'pending' });
  async function listForDish(period: string) {
    await verifySmartcard(page, 'Startimes', number);
    await expect(button(page, WAYS_TO_PAY)).toHaveText(['Choose bouquet']);
    await button(page, 'Choose bouquet').click();
    for (const name of ['Dish', period]) await choice(page, name).click();
  }

  await listForDish('Weekly');
  await inspect(page, 'tv-startimes');
  await button(page, 'Classic ₦2,500').click();
  await enterPin(page, customer.pin);
  await expectFacts(page, { Status: 'Pending', Item: 'Startimes Classic Dish Weekly', Period: '7 days' });

  await button(page, 'Done').click();
  await button(page, 'TV').click();
  await listForDish('Monthly');
  await button(page, /^Nova/).click();
  await expect(button(page, 'Yes, buy again')).toBeVisible();
  await expect(button(page, '1')).toHaveCount(0);

  await page.reload();
  await button(page, /^Startimes Classic/).click();
  await vendor().resolve(number, 'success');
  await settleByRequery((await customer.home()).transactions[0]!);
  await expect(shown(page, 'Subscription paid')).toBeVisible();
});

test('a failed GOtv payment is refunded, and saves no decoder @tv', async ({ page }) => {
  const { pin } = await openTv(page);
  await verifySmartcard(page, 'GOtv', decoderNumber('paymentFails'));
  await button(page, 'Renew for ₦5,800').click();
  await enterPin(page, pin);
  await expect(shown(page, 'Failed. ₦5,800 is back in your wallet')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, '₦200,000.00')).toBeVisible();
  await expect(button(page, /saved decoder/)).toHaveCount(0);
});

test('a failed Verify blocks Confirm, and says whether the number is to blame @tv @a11y', async ({ page }) => {
  const mend = await breakServer(page, '**/rpc/catalogue');
  await openTv(page);
  await inspectAt(page, 'This did not load', 'tv-failing');
  await mend();
  await button(page, 'Try again').click();

  await verifySmartcard(page, 'GOtv', '123');
  await expect(shown(page, 'This number is too short.')).toBeVisible();
  await verifySmartcard(page, 'GOtv', decoderNumber('unknown'));
  await inspectAt(page, 'Could not verify number', 'tv-not-found');
  await expect(button(page, WAYS_TO_PAY)).toHaveCount(0);

  const number = decoderNumber('nameless');
  await vendor().scriptVerify(number, { down: true });
  await verifySmartcard(page, 'GOtv', number);
  await inspectAt(page, /The number may be fine/, 'tv-provider-down');
  await expect(button(page, WAYS_TO_PAY)).toHaveCount(0);
  await vendor().scriptVerify(number, {});
  await button(page, 'Try again').click();
  await inspectAt(page, 'No name on record', 'tv-nameless');
});

test('an edit clears the result, and a late answer is dropped @tv', async ({ page }) => {
  await openTv(page);
  await verifySmartcard(page, 'DStv', decoderNumber('suspended'));
  await expect(shown(page, 'Suspended')).toBeVisible();
  await choice(page, 'GOtv').click();
  await choice(page, 'DStv').click();
  await expect(shown(page, 'Suspended')).toBeHidden();

  const release = await holdRequests(page, '**/verify-number');
  await verifySmartcard(page, 'DStv', decoderNumber('expired'));
  await expect(button(page, 'Verifying')).toBeVisible();
  await smartcardField(page).fill(decoderNumber('nearlyDue'));
  await Promise.all([page.waitForEvent('requestfinished', (sent) => sent.url().endsWith('verify-number')), release()]);
  await expect(button(page, WAYS_TO_PAY)).toHaveCount(0);
  await button(page, 'Verify').click();
  await expect(shown(page, 'Due in 2 days')).toBeVisible();
  await smartcardField(page).press('1');
  await expect(button(page, WAYS_TO_PAY)).toHaveCount(0);
});
