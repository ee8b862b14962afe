import { expect, test } from '@playwright/test';
import { newCustomer } from '../support/customer.ts';
import { buySample } from '../support/purchases.ts';
import { openAsNewCustomer, openTab, setInFront, shown } from './support/app.ts';
import { openConsole, region } from './support/console.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

// Goes offline first, so that no refetch or token refresh causes the re-render.
async function resumeNextDay(page) {
  await page.context().setOffline(true);
  await expect(shown(page, 'You are offline')).toBeVisible();
  await setInFront(page, false);
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await setInFront(page, true);
}

test('the "Today" heading of a mounted History list becomes "Yesterday" @history', async ({ page }) => {
  await openAsNewCustomer(page);
  await openTab(page, 'History');
  await expect(shown(page, 'Today')).toBeVisible();

  await resumeNextDay(page);

  await expect(shown(page, 'Yesterday')).toBeVisible();
});

test('the time on a mounted Home row becomes a date', async ({ page }) => {
  await openAsNewCustomer(page);
  await expect(shown(page, /^By card · \d+:\d\d\s[AP]M$/)).toBeVisible();

  await resumeNextDay(page);

  await expect(shown(page, /^By card · \d+\s[A-Z][a-z]{2}$/)).toBeVisible();
});

test('"Today" on an open console page becomes "Yesterday" @console', async ({ page }) => {
  const order = await buySample(await newCustomer({ balanceKobo: 1_000_00 }), 'airtime');
  await page.clock.install();
  await openConsole(page, `/lookup/${order.id}`);
  await expect(region(page, 'Timeline')).toContainText('Today');

  await page.clock.fastForward(DAY_MS);

  await expect(region(page, 'Timeline')).toContainText('Yesterday');
});
