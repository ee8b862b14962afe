import { expect, test } from '@playwright/test';
import { newCustomer } from '../support/customer.ts';
import { buySample } from '../support/purchases.ts';
import { regularCustomer } from '../support/topUps.ts';
import { button, enterPin, openAs, openAsNewCustomer, openTab, shown } from './support/app.ts';
import { link, openConsole, search } from './support/console.ts';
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

test('History loads its first page in one request @history', async ({ page }) => {
  await openAsNewCustomer(page);
  await expect(shown(page, '₦5,000.00')).toBeVisible();
  const stopRecording = recordTraffic(page);

  await openTab(page, 'History');
  await expect(shown(page, 'Today')).toBeVisible();

  expect(await stopRecording()).toMatchObject([{ path: 'rpc/history' }]);
});

test('the console loads the ticket queue in one request @console', async ({ page }) => {
  await Promise.all([page.waitForResponse('**/rpc/ticket_queue'), openConsole(page)]);
  const stopRecording = recordTraffic(page);

  await Promise.all([page.waitForResponse('**/rpc/ticket_queue'), page.reload()]);

  expect(await stopRecording()).toMatchObject([{ path: 'rpc/ticket_queue' }]);
});

test('the console finds an order by recipient in one request @console', async ({ page }) => {
  const order = await buySample(await newCustomer({ balanceKobo: 1_000_00 }), 'airtime');
  await openConsole(page, '/lookup');
  const stopRecording = recordTraffic(page);

  await search(page, order.recipient);
  await expect(link(page, order.reference)).toBeVisible();

  expect(await stopRecording()).toMatchObject([{ path: 'rpc/look_up' }]);
});
