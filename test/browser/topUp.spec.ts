import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { newCustomer } from '../support/customer.ts';
import { randomPhone } from '../support/random.ts';
import { sql } from '../support/sql.ts';
import { runScheduled, vendor } from '../support/stack.ts';
import {
  button,
  choice,
  draftAirtime,
  enterPin,
  field,
  openAs,
  openAsNewCustomer,
  shown,
  signIn,
  signOut,
  storedText,
} from './support/app.ts';
import { recordRequests } from './support/signal.ts';

function airtimeFor(recipient) {
  return { category: 'airtime', provider: 'mtn', productCode: 'airtime', recipient, amountKobo: 500_00 };
}

function age(customer, interval) {
  return sql('update orders set created_at = created_at - $2::interval where user_id = $1', [customer.id, interval]);
}

/** A 9mobile plan that no other test buys. */
async function ownPlan() {
  const code = randomUUID();
  const name = `Plan ${code.slice(0, 8)}`;
  const synced = (change) => change.then(() => runScheduled('sync-catalogue'));
  await synced(
    vendor().addProduct('data', '9mobile', {
      code,
      name,
      pricing: 'fixed',
      priceKobo: 700_00,
      sizeMb: 700,
      validityDays: 7,
    }),
  );
  return {
    code,
    name,
    reprice: (kobo) => synced(vendor().repriceProduct('data', '9mobile', code, kobo)),
    withdraw: () => synced(vendor().withdrawProduct('data', '9mobile', code)),
  };
}

test('bad input gets its cause at the field, and what was typed stays', async ({ page }) => {
  await openAsNewCustomer(page);
  await draftAirtime(page, '080312345678', '1,5');
  await expect(shown(page, 'This number is too long. It needs 11 digits.')).toBeVisible();
  await expect(shown(page, /^A comma or space marks thousands/)).toBeVisible();
  await expect(field(page, 'Phone number')).toHaveValue('080312345678');
  await expect(field(page, 'Amount')).toHaveValue('1,5');

  await field(page, 'Amount').fill('50,000.01');
  await expect(shown(page, 'The maximum is ₦50,000.')).toBeVisible();
  await field(page, 'Phone number').fill('\u202d+234 (0) 803 123 4567\u202c');
  await field(page, 'Amount').fill('₦1,000.00');
  await button(page, 'Continue').click();
  await expect(shown(page, '0803 123 4567')).toBeVisible();
  await expect(shown(page, 'Enter your PIN to pay ₦1,000')).toBeVisible();
});

test('the network shows from the fourth digit, and an unknown prefix asks', async ({ page }) => {
  const customer = await openAsNewCustomer(page);
  await button(page, 'Airtime').click();
  await field(page, 'Phone number').pressSequentially('080');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await field(page, 'Phone number').pressSequentially('2');
  await expect(choice(page, 'Airtel')).toBeChecked();

  await field(page, 'Phone number').fill('09171234567');
  await choice(page, '₦200').click();
  await button(page, 'Continue').click();
  await expect(shown(page, 'We do not know this prefix. Pick the network.')).toBeVisible();
  await choice(page, 'Glo').click();
  await button(page, 'Continue').click();
  await expect(shown(page, 'Glo airtime')).toBeVisible();

  await button(page, 'Back').click();
  await choice(page, /^My number/).click();
  await expect(field(page, 'Phone number')).toHaveValue(customer.phone);
  await expect(choice(page, 'MTN')).toBeChecked();
});

test('a corrected network is remembered for that number alone', async ({ page }) => {
  await openAsNewCustomer(page);
  const ported = randomPhone();
  await button(page, 'Airtime').click();
  await field(page, 'Phone number').fill(ported);
  await choice(page, 'Airtel').click();
  await expect(shown(page, 'This number began on MTN. Keep Airtel only if it was ported.')).toBeVisible();
  await choice(page, '₦100').click();
  await button(page, 'Continue').click();

  await page.reload();
  await button(page, 'Data').click();
  await field(page, 'Phone number').fill(ported);
  await expect(choice(page, 'Airtel')).toBeChecked();
  await field(page, 'Phone number').fill(randomPhone());
  await expect(choice(page, 'MTN')).toBeChecked();
});

test('plans open from the phone, filter, search, and follow the network', async ({ page }) => {
  await openAsNewCustomer(page);
  await button(page, 'Data').click();
  await expect.poll(() => storedText(page)).toContain('sizeMb');
  const requests = recordRequests(page);
  await page.reload();
  await button(page, 'Data').click();
  await field(page, 'Phone number').fill(randomPhone());
  const plans = button(page, /\/GB$/);

  await choice(page, 'Weekly').click();
  await expect(button(page, /Night only/)).toContainText('₦125/GB');
  await expect(button(page, /Best value/)).toHaveText(/^11GB.*₦3,500₦318\/GB$/);
  await field(page, 'Search by size or price').fill('1.5 gb');
  await expect(plans).toHaveText([/^1\.5GB/]);
  await field(page, 'Search by size or price').fill('₦1,000');
  await expect(plans).toHaveText([/^1\.5GB/]);

  await plans.click();
  await button(page, 'Back').click();
  await choice(page, 'Glo').click();
  await expect(plans).toHaveText([/^3\.7GB/]);
  expect(requests).toEqual(['rpc/home']);
});

test("buying again from Home is one tap and the PIN, at today's price", async ({ page }) => {
  const plan = await ownPlan();
  const customer = await newCustomer({ balanceKobo: 5_000_00 });
  await customer.order(
    { category: 'data', provider: '9mobile', productCode: plan.code, recipient: randomPhone('0809') },
    700_00,
  );
  await age(customer, '1 day');
  await plan.reprice(800_00);
  await openAs(page, customer);

  await button(page, /^Buy again: ₦800/).click();
  await enterPin(page, customer.pin);
  await expect(shown(page, 'Data delivered')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, '₦3,500.00')).toBeVisible();
  await expect(button(page, 'Fund')).toBeVisible();
});

test('a changed price is shown to confirm again, and a withdrawn plan is refused', async ({ page }) => {
  const plan = await ownPlan();
  const customer = await openAsNewCustomer(page);
  async function draftPlan() {
    await button(page, 'Data').click();
    await field(page, 'Phone number').fill(randomPhone('0809'));
    await field(page, 'Search by size or price').fill(plan.name);
    await button(page, /^700MB/).click();
  }

  await draftPlan();
  await plan.reprice(900_00);
  await enterPin(page, customer.pin);
  await expect(shown(page, 'The total is now ₦900')).toBeVisible();
  expect((await customer.home()).balanceKobo).toBe(5_000_00);
  await enterPin(page, customer.pin);
  await button(page, 'Done').click();

  await draftPlan();
  await plan.withdraw();
  await enterPin(page, customer.pin);
  await expect(shown(page, 'This is no longer on sale. You were not charged.')).toBeVisible();
  await button(page, 'Go back').click();
  await expect(shown(page, 'No plan matches')).toBeVisible();
  expect((await customer.home()).balanceKobo).toBe(4_100_00);
});

test('buying the same thing within five minutes takes an explicit yes, even after another phone bought it', async ({
  page,
}) => {
  const customer = await newCustomer({ balanceKobo: 5_000_00 });
  const [known, unknown] = [randomPhone(), randomPhone()];
  await customer.order(airtimeFor(known), 500_00);
  await age(customer, '2 minutes');
  await openAs(page, customer);
  await customer.order(airtimeFor(unknown), 500_00);

  await draftAirtime(page, known, '500');
  await expect(shown(page, 'You bought this 2 minutes ago')).toBeVisible();
  await expect(button(page, '1')).toBeHidden();
  await button(page, 'Go back').click();

  await field(page, 'Phone number').fill(unknown);
  await button(page, 'Continue').click();
  await enterPin(page, customer.pin);
  await button(page, 'Yes, buy again').click();
  expect((await customer.home()).balanceKobo).toBe(4_000_00);
  await enterPin(page, customer.pin);
  await button(page, 'Done').click();
  await expect(shown(page, '₦3,500.00')).toBeVisible();
});

test('a forgotten PIN is reset from Confirm, which then takes the new one for the same order', async ({ page }) => {
  const customer = await openAsNewCustomer(page);
  await draftAirtime(page, randomPhone(), '500');
  await enterPin(page, '1111');
  await button(page, 'Forgot PIN?').click();
  await field(page, 'Password').fill(customer.password);
  await button(page, 'Continue').click();
  await enterPin(page, '73917391');
  await button(page, 'Done').click();

  await expect(shown(page, 'Enter your PIN to pay ₦500')).toBeVisible();
  await enterPin(page, '7391');
  await expect(shown(page, 'Airtime delivered')).toBeVisible();
});

test('a shared receipt carries our name and never the balance', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const customer = await openAsNewCustomer(page);
  await draftAirtime(page, '08031234567', '500');
  await enterPin(page, customer.pin);
  await button(page, 'Share receipt').click();
  await expect(page.getByRole('main')).toContainText('Shikena');
  await expect(page.getByRole('main')).not.toContainText('4,500');

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share as image').click()]);
  expect(download.suggestedFilename()).toMatch(/^Shikena-SK\w{14}\.png$/);
  const pngHeight = (await readFile(await download.path())).readUInt32BE(20);
  expect(pngHeight).toBeGreaterThan(500);
  if (process.env.SHIKENA_SHOTS) await download.saveAs(`${process.env.SHIKENA_SHOTS}/shared-receipt.png`);

  await button(page, 'Share as text').click();
  await expect(shown(page, 'Receipt copied')).toBeVisible();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    'Shikena receipt',
    'Status: Successful',
    expect.stringMatching(/^Reference: SK\w{14}$/),
    expect.stringMatching(/^Date: \d+ \w+ \d{4}, \d+:\d\d [AP]M$/),
    'Item: MTN airtime',
    'Phone number: 0803 123 4567',
    'Amount: ₦500.00',
    'Fee: ₦0.00',
    'Total: ₦500.00',
  ]);
});

test('the eye hides the balance, and is remembered', async ({ page }) => {
  await openAsNewCustomer(page);
  await button(page, 'Hide balance').click();
  await page.reload();
  await expect(shown(page, '₦ • • • •')).toBeVisible();
  await expect(shown(page, '₦5,000.00')).toBeHidden();
  await button(page, 'Show balance').click();
  await expect(shown(page, '₦5,000.00')).toBeVisible();
});

test('the next account on the phone sees nothing of the last', async ({ page }) => {
  const first = await openAsNewCustomer(page);
  await draftAirtime(page, randomPhone(), '500');
  await enterPin(page, first.pin);
  await button(page, 'Done').click();
  await signOut(page);
  const storedKeys = () => page.evaluate(() => Object.keys(localStorage).sort());
  await expect.poll(storedKeys).toEqual(['shikena.v1.preferences', 'shikena.v1.session']);

  await signIn(page, await newCustomer());
  await expect(shown(page, '₦0.00')).toBeVisible();
  await expect(shown(page, 'No transactions yet')).toBeVisible();
  await button(page, 'Airtime').click();
  await expect(page.getByRole('radiogroup', { name: 'Recent numbers' }).getByRole('radio')).toHaveText([/^My number/]);
  expect(await storedText(page)).not.toContain(first.email);
});
