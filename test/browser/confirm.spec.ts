import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { newCustomer } from '../support/customer.ts';
import { randomPhone } from '../support/random.ts';
import { sql } from '../support/sql.ts';
import { runScheduled, vendor } from '../support/stack.ts';
import { button, draftAirtime, enterPin, field, openAs, openAsNewCustomer, shown } from './support/app.ts';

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
