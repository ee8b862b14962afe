import { test } from '@playwright/test';
import { FAILING_PHONE, PENDING_FOR_EVER_PHONE } from '../fakes/vendor/specialNumbers.ts';
import { newCustomer } from '../support/customer.ts';
import { randomPhone } from '../support/random.ts';
import { gateway } from '../support/stack.ts';
import {
  button,
  choice,
  draftAirtime,
  enterPin,
  field,
  openAs,
  openAsNewCustomer,
  openTab,
  shown,
} from './support/app.ts';
import { inspect, inspectAt } from './support/inspect.ts';
import { breakServer, CREATE_ORDER, holdRequests } from './support/signal.ts';

test('Home, notifications and profile @a11y', async ({ page, context }) => {
  const customer = await newCustomer({ fullName: 'Oluwadamilọ́lá Ɗanjuma-Nwachukwu O’Neil' });
  await openAs(page, customer);
  await inspectAt(page, 'No transactions yet', 'home-empty');
  const release = await holdRequests(page, '**/rpc/notices');
  await button(page, 'Notifications').click();
  await inspectAt(page, 'Notifications', 'notices-loading');
  await release();
  await inspectAt(page, 'No notifications yet', 'notices-empty');

  await customer.fund(1_250_000_00);
  for (const recipient of [FAILING_PHONE, PENDING_FOR_EVER_PHONE, randomPhone(), randomPhone()]) {
    await customer.order(
      { category: 'airtime', provider: 'mtn', productCode: 'airtime', recipient, amountKobo: 12_500_00 },
      12_500_00,
    );
  }
  await page.reload();
  await inspectAt(page, 'Buy again', 'home');
  await shown(page, 'Wallet funding').scrollIntoViewIfNeeded();
  await inspect(page, 'home-transactions');
  await button(page, /^Notifications/).click();
  await inspectAt(page, 'Order refunded', 'notices');

  const mend = await breakServer(page, '**/rpc/*');
  await page.reload();
  await inspectAt(page, 'We could not update your wallet', 'home-failing');
  await button(page, /^Notifications/).click();
  await inspectAt(page, 'This did not load', 'notices-failing');
  await mend();
  await page.reload();
  await openTab(page, 'Profile');
  await inspectAt(page, 'On this phone', 'profile');
  await openTab(page, 'Home');
  await context.setOffline(true);
  await inspectAt(page, 'You are offline', 'home-offline');
});

test('airtime, Confirm and the receipt @a11y', async ({ page }) => {
  const customer = await openAsNewCustomer(page);
  await draftAirtime(page, '0803 123', '20');
  await inspectAt(page, 'The minimum is ₦50.', 'airtime-errors');
  await field(page, 'Phone number').fill(randomPhone());
  await field(page, 'Amount').fill('6000');
  await button(page, 'Continue').click();
  await inspectAt(page, 'Insufficient balance', 'confirm-short');
  await button(page, 'Back').click();
  await choice(page, '₦500').click();
  await inspect(page, 'airtime');

  await button(page, 'Continue').click();
  await enterPin(page, '11');
  await inspect(page, 'confirm');
  await enterPin(page, '11');
  await inspectAt(page, 'Wrong PIN. 4 tries left.', 'confirm-wrong-pin');
  const release = await holdRequests(page, CREATE_ORDER);
  await enterPin(page, customer.pin);
  await inspectAt(page, 'Sending your order', 'confirm-sending');
  await release();
  await inspectAt(page, 'Airtime delivered', 'receipt');
  await button(page, 'Share receipt').click();
  await inspectAt(page, 'Share as text', 'receipt-share');
  await button(page, 'Back').click();
  await button(page, 'Buy again').click();
  await inspectAt(page, 'Yes, buy again', 'confirm-repeat');
});

test('data, and orders that do not arrive @a11y', async ({ page }) => {
  const customer = await openAsNewCustomer(page);
  const mend = await breakServer(page, '**/rpc/catalogue');
  await button(page, 'Data').click();
  await inspectAt(page, 'Who is it for?', 'data-start');
  await field(page, 'Phone number').fill(FAILING_PHONE);
  await inspectAt(page, 'This did not load', 'data-failing');
  await mend();
  await button(page, 'Try again').click();
  await inspectAt(page, 'Weekly', 'data');
  await field(page, 'Search by size or price').fill('999GB');
  await inspectAt(page, 'No plan matches', 'data-no-match');
  await button(page, 'Show all plans').click();
  await choice(page, 'Weekly').click();
  await shown(page, 'Best value').scrollIntoViewIfNeeded();
  await inspect(page, 'data-plans');

  await button(page, /^1\.5GB/).click();
  await enterPin(page, customer.pin);
  await inspectAt(page, 'Done', 'receipt-refunded');
  await button(page, 'Done').click();
  await draftAirtime(page, PENDING_FOR_EVER_PHONE, '200');
  await enterPin(page, customer.pin);
  await inspectAt(page, 'Waiting for MTN', 'receipt-pending');
});

test('funding @a11y', async ({ page }) => {
  const customer = await openAsNewCustomer(page);
  await gateway().script(customer.email, { account: 'needs_identity' });
  await button(page, 'Fund').click();
  await choice(page, '₦2,000').click();
  await inspect(page, 'fund-card');
  await choice(page, 'Bank transfer').click();
  await inspectAt(page, 'Your BVN', 'fund-identity');
  await field(page, 'Your BVN').fill('12345678901');
  await button(page, 'Get my account').click();
  await inspectAt(page, 'Account number', 'fund-transfer');
  await choice(page, 'Debit card').click();
  await button(page, 'Pay by card').click();
  await inspectAt(page, 'Waiting for your payment', 'fund-pending');
});
