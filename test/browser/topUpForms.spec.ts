import { expect, test } from '@playwright/test';
import { randomPhone } from '../support/random.ts';
import { button, choice, draftAirtime, field, openAsNewCustomer, shown, storedText } from './support/app.ts';
import { recordRequests } from './support/signal.ts';

test('bad input gets its cause at the field, and what was typed stays', async ({ page }) => {
  await openAsNewCustomer(page);
  await draftAirtime(page, '080312345678', '1,5');
  await expect(shown(page, 'This number is too long. It needs 11 digits.')).toBeVisible();
  await expect(shown(page, /^A comma or space marks thousands/)).toBeVisible();
  await expect(field(page, 'Phone number')).toHaveValue('080312345678');
  await expect(field(page, 'Amount')).toHaveValue('1,5');

  await field(page, 'Amount').fill('50,000.01');
  await expect(shown(page, 'The maximum is ₦50,000.')).toBeVisible();
  await field(page, 'Phone number').fill('\u202d+234 (0) 803 123 4567\u202c');
  await field(page, 'Amount').fill('₦1,000.00');
  await button(page, 'Continue').click();
  await expect(shown(page, '0803 123 4567')).toBeVisible();
  await expect(shown(page, 'Enter your PIN to pay ₦1,000')).toBeVisible();
});

test('the network shows from the fourth digit, and an unknown prefix asks', async ({ page }) => {
  const customer = await openAsNewCustomer(page);
  await button(page, 'Airtime').click();
  await field(page, 'Phone number').pressSequentially('080');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await field(page, 'Phone number').pressSequentially('2');
  await expect(choice(page, 'Airtel')).toBeChecked();

  await field(page, 'Phone number').fill('09171234567');
  await choice(page, '₦200').click();
  await button(page, 'Continue').click();
  await expect(shown(page, 'We do not know this prefix. Pick the network.')).toBeVisible();
  await choice(page, 'Glo').click();
  await button(page, 'Continue').click();
  await expect(shown(page, 'Glo airtime')).toBeVisible();

  await button(page, 'Back').click();
  await choice(page, /^My number/).click();
  await expect(field(page, 'Phone number')).toHaveValue(customer.phone);
  await expect(choice(page, 'MTN')).toBeChecked();
});

test('a corrected network is remembered for that number alone', async ({ page }) => {
  await openAsNewCustomer(page);
  const ported = randomPhone();
  await button(page, 'Airtime').click();
  await field(page, 'Phone number').fill(ported);
  await choice(page, 'Airtel').click();
  await expect(shown(page, 'This number began on MTN. Keep Airtel only if it was ported.')).toBeVisible();
  await choice(page, '₦100').click();
  await button(page, 'Continue').click();

  await page.reload();
  await button(page, 'Data').click();
  await field(page, 'Phone number').fill(ported);
  await expect(choice(page, 'Airtel')).toBeChecked();
  await field(page, 'Phone number').fill(randomPhone());
  await expect(choice(page, 'MTN')).toBeChecked();
});

test('plans open from the phone, filter, search, and follow the network', async ({ page }) => {
  await openAsNewCustomer(page);
  await button(page, 'Data').click();
  await expect.poll(() => storedText(page)).toContain('sizeMb');
  const requests = recordRequests(page);
  await page.reload();
  await button(page, 'Data').click();
  await field(page, 'Phone number').fill(randomPhone());
  const plans = button(page, /\/GB$/);

  await choice(page, 'Weekly').click();
  await expect(button(page, /Night only/)).toContainText('₦125/GB');
  await expect(button(page, /Best value/)).toHaveText(/^11GB.*₦3,500₦318\/GB$/);
  await field(page, 'Search by size or price').fill('1.5 gb');
  await expect(plans).toHaveText([/^1\.5GB/]);
  await field(page, 'Search by size or price').fill('₦1,000');
  await expect(plans).toHaveText([/^1\.5GB/]);

  await plans.click();
  await button(page, 'Back').click();
  await choice(page, 'Glo').click();
  await expect(plans).toHaveText([/^3\.7GB/]);
  expect(requests).toEqual(['rpc/home']);
});
