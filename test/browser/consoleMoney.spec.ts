import { expect, test } from '@playwright/test';
import { movesOf } from '../support/books.ts';
import { newCustomer } from '../support/customer.ts';
import { buySample } from '../support/purchases.ts';
import { vendor } from '../support/stack.ts';
import { flaggedOrder, mismatchedFunding, strayTransfer } from '../support/troubles.ts';
import { button, openAs, shown } from './support/app.ts';
import { confirmWith, DESK, itemAbout, link, openConsole, region, search } from './support/console.ts';
import { inspectAt } from './support/inspect.ts';
import { recordRequests } from './support/signal.ts';

test.use({ viewport: DESK });

const fundedCustomer = () => newCustomer({ balanceKobo: 10_000_00 });

test('an order stuck for 30 minutes is flagged, refunded once, and the phone shows the money back @console @a11y', async ({
  page,
}) => {
  const customer = await fundedCustomer();
  const order = await flaggedOrder(customer);
  await openConsole(page, '/attention');
  await expect(itemAbout(page, order.reference)).toContainText(/Waiting 3\d minutes/);

  await link(page, order.reference).click();
  await button(page, 'Check with vendor').click();
  await inspectAt(page, 'The vendor is still working on it.', 'console-order');
  await button(page, 'Refund').click();
  await confirmWith(page, {});
  await inspectAt(page, 'Write a reason.', 'console-refund');
  await page.getByRole('textbox', { name: 'Reason' }).fill('MTN cannot trace it');
  await button(page, 'Refund ₦800').dblclick();

  await expect(region(page, 'Timeline')).toContainText(/Paid.*Flagged.*Refunded by Ngozi Eze.*MTN cannot trace it/);
  await expect(region(page, 'Ledger entries')).toContainText(/−₦800.00.*\+₦800.00/);
  await expect(button(page, 'Refund')).toBeHidden();
  expect(await movesOf(order)).toEqual([-800_00, 800_00]);
  await openAs(page, customer);
  await expect(shown(page, '₦10,000.00')).toBeVisible();
  await expect(shown(page, 'Refunded')).toBeVisible();
});

test('a refund is refused while the vendor is down, and once it has delivered @console @a11y', async ({ page }) => {
  const order = await flaggedOrder(await fundedCustomer());
  await vendor().scriptRequeries(order.recipient, ['server_error']);
  await openConsole(page, `/lookup/${order.id}`);
  await button(page, 'Refund').click();

  await confirmWith(page, { Reason: 'Stuck' });
  await expect(shown(page, /^The vendor gave no clear answer/)).toBeVisible();
  await vendor().scriptRequeries(order.recipient, ['truth']);
  await vendor().resolve(order.recipient, 'success');
  await confirmWith(page, {});

  await inspectAt(page, 'This order was delivered, so it cannot be refunded.', 'console-refund-refused');
  await button(page, 'Dismiss').click();
  await expect(region(page, 'Summary')).toContainText('Successful');
});

test('a held payment is credited, and one that cannot be is closed with a note @console @a11y', async ({ page }) => {
  const customer = await newCustomer({ pin: null });
  const [transfer, inDollars] = [await strayTransfer(), await mismatchedFunding(customer, { currency: 'USD' })];
  await openConsole(page, '/attention');
  await inspectAt(page, 'USD 10,000.00', 'console-attention');

  await itemAbout(page, inDollars.reference).getByRole('button').click();
  await confirmWith(page, { Note: 'Returned through the gateway' });
  await expect(itemAbout(page, inDollars.reference)).toBeHidden();
  await itemAbout(page, transfer.reference).getByRole('button', { name: 'Credit a wallet' }).click();
  await confirmWith(page, { email: customer.email, Note: 'Bank slip seen' });
  await expect(shown(page, '₦7,500.00 was credited.')).toBeVisible();

  await link(page, 'Lookup').click();
  await search(page, transfer.reference.toUpperCase());
  await link(page, transfer.reference).click();
  await inspectAt(page, /^Credited by Ngozi Eze/, 'console-credited');
  expect((await customer.home()).balanceKobo).toBe(7_500_00);
});

test('a lookup is one request, masks exam PINs, and leads to pausing and resuming @console @a11y', async ({ page }) => {
  const customer = await fundedCustomer();
  const { reference, pins } = await buySample(customer, 'exam');
  await openConsole(page, '/lookup');
  await search(page, '100% (_)?');
  await inspectAt(page, 'Nothing matches', 'console-no-match');

  const requests = recordRequests(page);
  await search(page, customer.email);
  await expect(link(page, reference)).toBeVisible();
  expect(requests).toEqual(['rpc/look_up']);
  await link(page, reference).click();
  await expect(region(page, 'Details')).toContainText('PIN 1••••••••••••');
  expect(await page.content()).not.toContain(pins[0].pin);
  await button(page, 'Back').click();
  await expect(page.getByRole('searchbox')).toHaveValue(customer.email);

  await button(page, 'Pause spending').click();
  await confirmWith(page, { Note: 'Phone stolen at Ojota' });
  await inspectAt(page, /^Paused by Ngozi Eze/, 'console-lookup');
  await expect(buySample(customer, 'airtime')).rejects.toThrow('spending_paused');
  await button(page, 'Resume spending').click();
  await confirmWith(page, { Note: 'Has a new phone' });
  await expect(shown(page, /^Resumed by Ngozi Eze/)).toBeVisible();
});
