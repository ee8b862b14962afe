import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { newCustomer } from '../support/customer.ts';
import { randomPhone } from '../support/random.ts';
import {
  button,
  draftAirtime,
  enterPin,
  openAsNewCustomer,
  shown,
  signIn,
  signOut,
  storedText,
} from './support/app.ts';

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
