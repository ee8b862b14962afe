import { expect, test } from '@playwright/test';
import { regularCustomer } from '../support/topUps.ts';
import { button, enterPin, openAs, openTab, shown } from './support/app.ts';
import { recordRequests } from './support/signal.ts';
import { recordTraffic } from './support/traffic.ts';

test('a launch and a repeated top-up take three requests and at most 8 kB', async ({ page }) => {
  const customer = await regularCustomer();
  await openAs(page, customer);
  await expect(shown(page, 'Buy again')).toBeVisible();
  const untilQuiet = recordTraffic(page);

  await Promise.all([page.waitForResponse('**/rpc/home'), page.reload()]);
  await button(page, /^Buy again: /)
    .first()
    .click();
  await button(page, 'Yes, buy again').click();
  await enterPin(page, customer.pin);
  await expect(shown(page, 'Airtime delivered')).toBeVisible();

  const traffic = await untilQuiet();
  expect(traffic.map(({ path }) => path)).toEqual(['rpc/home', 'create-order', 'rpc/home']);
  expect(traffic.reduce((total, { bytes }) => total + bytes, 0)).toBeLessThanOrEqual(8_000);
});

test('an app left idle on any tab sends nothing', async ({ page }) => {
  await page.clock.install();
  await openAs(page, await regularCustomer());

  for (const tab of ['History', 'Support', 'Profile', 'Home']) {
    const untilQuiet = recordTraffic(page);
    await openTab(page, tab);
    await untilQuiet();
    const requests = recordRequests(page);
    await page.clock.runFor('10:00');
    expect(requests, tab).toEqual([]);
  }
});
