import { expect, test } from '@playwright/test';
import { button, draftAirtime, field, openAsNewCustomer, shown } from './support/app.ts';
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
  await button(page, 'Electricity').click();
  await button(page, /^Distribution company/).click();
  await shown(page, 'Ikeja Electricity').click();
  await field(page, 'Meter number').fill('04500009900');
  await button(page, 'Verify').click();
  await expect(shown(page, 'Number verified')).toBeVisible();
  await inspect(page, 'electricity-320');

  expect(await getTopOffset(page, '17 Example Road, Sample Town')).toBe(await getTopOffset(page, 'Address'));
});
