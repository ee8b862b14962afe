import { expect, test } from '@playwright/test';
import { newCustomer } from '../support/customer.ts';
import { buySample } from '../support/purchases.ts';
import { sql } from '../support/sql.ts';
import { button, choice, field, openAs, openAsNewCustomer, openTab, setInFront, shown } from './support/app.ts';
import { inspect, inspectAt } from './support/inspect.ts';
import { breakServer, holdRequests, recordRequests } from './support/signal.ts';

const rowsOn = (page) => button(page, /(Successful|Refunded|Pending)$/);

async function scrollUntil(page, wanted) {
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(wanted).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 20_000 });
}

test('History groups by day, pages, and combines its filters and search @history @a11y', async ({ page }) => {
  const customer = await newCustomer({ balanceKobo: 100_000_00 });
  const old = await buySample(customer, 'data', { outcome: 'failed' });
  await sql(`update orders set created_at = '2026-03-02 00:30+01' where id = $1`, [old.id]);
  await Promise.all(Array.from({ length: 20 }, () => buySample(customer, 'airtime')));
  for (const category of ['tv', 'electricity', 'exam']) await buySample(customer, category);
  await buySample(customer, 'data', { outcome: 'failed' });
  await openAs(page, customer);
  const requests = recordRequests(page);
  await button(page, 'See all').click();
  await inspectAt(page, 'Today', 'history');
  await scrollUntil(page, shown(page, '2 Mar 2026'));
  expect(requests).toEqual(['rpc/history', 'rpc/history']);

  await button(page, 'Filter').click();
  await choice(page, 'Data').click();
  await choice(page, 'Failed or refunded').click();
  await field(page, 'From').fill('2026-03-02');
  await field(page, 'To').fill('2026-03-01');
  await inspectAt(page, 'The last day is before the first.', 'history-filter');
  await field(page, 'To').fill('2026-03-02');
  await button(page, 'Show results').click();
  await expect(rowsOn(page)).toHaveText([/12:30\sAM/]);
  await field(page, 'Reference or number').fill('%');
  await inspectAt(page, 'Nothing matches', 'history-no-match');

  await button(page, 'Clear filters').click();
  await field(page, 'Reference or number').fill(`+234 ${old.recipient.slice(1)}`);
  await expect(rowsOn(page)).toHaveCount(1);
  await rowsOn(page).click();
  await expect(shown(page, old.reference)).toBeVisible();
});

test('History loads, fails, is empty, and then shows what arrives @history @a11y', async ({ page }) => {
  const customer = await openAsNewCustomer(page, { balanceKobo: 0 });
  const mend = await breakServer(page, '**/rpc/history');
  const release = await holdRequests(page, '**/rpc/history');
  await openTab(page, 'History');
  await inspect(page, 'history-loading');
  await release();
  await inspectAt(page, 'This did not load', 'history-failing');
  await mend();
  await button(page, 'Try again').click();
  await expect(shown(page, 'This did not load')).toBeHidden();
  await inspectAt(page, 'No transactions yet', 'history-empty');

  await setInFront(page, false);
  await customer.fund(700_00);
  await setInFront(page, true);
  await expect(rowsOn(page)).toHaveText([/^Wallet funding\+₦700/]);
});

test('notices page, each kind opens what it is about, and all can be marked read @notifications', async ({ page }) => {
  const customer = await newCustomer({ balanceKobo: 100_000_00 });
  await Promise.all(Array.from({ length: 20 }, () => buySample(customer, 'airtime')));
  const order = await buySample(customer, 'tv');
  await sql(`update decoders set due_date = current_date + 2, checked_at = now() where user_id = $1`, [customer.id]);
  await sql('select private.remind_of(d) from decoders d where user_id = $1', [customer.id]);
  await customer.call('reset-pin', { password: customer.password, pinDigest: customer.pinDigest('7391') });
  // As when Chromium stops granting idle time.
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await openAs(page, customer);

  await button(page, 'Notifications, 24 unread').click();
  for (const [notice, subject] of [
    [/^TV subscription paid/, order.reference],
    [/^Your DStv is due/, 'Remind me'],
    [/^Wallet funded/, 'Paid by'],
  ]) {
    await scrollUntil(page, button(page, notice));
    await button(page, notice).click();
    await expect(shown(page, subject)).toBeVisible();
    await button(page, 'Back').click();
  }
  await button(page, 'Back').click();
  await button(page, 'Notifications, 21 unread').click();
  await button(page, /^Your (transaction )?PIN was/).click();
  await expect(button(page, /^Reset PIN/)).toBeVisible();

  await openTab(page, 'Home');
  await button(page, 'Notifications, 20 unread').click();
  await button(page, 'Mark all as read').click();
  await expect(shown(page, 'New')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, 'Notifications')).toBeVisible();
});
