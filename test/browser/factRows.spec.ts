import { expect, test } from '@playwright/test';
import { draftAirtime, openAsNewCustomer, openTab, shown } from './support/app.ts';
import { openElectricity, verifyNumber } from './support/bills.ts';
import { inspect } from './support/inspect.ts';

test.use({ viewport: { width: 320, height: 740 } });

async function getTopOffset(page, text) {
  return (await shown(page, text).boundingBox()).y;
}

test('a phone number stays on the line of its label at 320 px @a11y', async ({ page }) => {
  await openAsNewCustomer(page);
  await draftAirtime(page, '08031234567', '500');
  await expect(shown(page, 'Enter your PIN to pay ₦500')).toBeVisible();
  await inspect(page, 'confirm-320');

  expect(await getTopOffset(page, '0803 123 4567')).toBe(await getTopOffset(page, 'Phone number'));
});

test('a long address starts on the line of its label at 320 px @a11y', async ({ page }) => {
  await openAsNewCustomer(page);
  await openElectricity(page);
  await verifyNumber(page, 'Meter number', '04500009900');
  await expect(shown(page, 'Number verified')).toBeVisible();
  await inspect(page, 'electricity-320');

  expect(await getTopOffset(page, '17 Example Road, Sample Town')).toBe(await getTopOffset(page, 'Address'));
});

test('an email that overflows starts directly below its label', async ({ page }) => {
  const { email } = await openAsNewCustomer(page);
  await openTab(page, 'Profile');

  await expect(page.getByRole('listitem').filter({ hasText: email })).toHaveCSS('row-gap', '0px');
});
