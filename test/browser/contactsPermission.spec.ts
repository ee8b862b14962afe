import { expect, test } from '@playwright/test';
import { entry } from '../fakes/contacts/sampleBook.ts';
import { randomPhone } from '../support/random.ts';
import { button, enterPin, field, openAsNewCustomer, openTab, shown } from './support/app.ts';
import {
  askedOfPhone,
  changeWhileAway,
  launchWithContacts,
  picker,
  steerContacts,
  tapContacts,
} from './support/contacts.ts';
import { inspectAt } from './support/inspect.ts';

test('Contacts denied @contacts @a11y', async ({ page }) => {
  const customer = await tapContacts(page, { permission: 'blocked' });
  await inspectAt(page, 'Contacts are off', 'contacts-denied');
  await expect(button(page, 'Contacts')).toBeHidden();

  await field(page, 'Phone number').fill(randomPhone());
  await field(page, 'Amount').fill('100');
  await button(page, 'Continue').click();
  await enterPin(page, customer.pin);
  await expect(shown(page, 'Airtime delivered')).toBeVisible();

  await page.reload();
  await openTab(page, 'Profile');
  await inspectAt(page, 'Off. Turn on in Settings', 'contacts-profile');
  await openTab(page, 'Home');
  await button(page, 'Data').click();
  await expect(field(page, 'Phone number')).toBeVisible();
  await expect(button(page, 'Contacts')).toBeHidden();

  await changeWhileAway(page, { permission: 'granted' });
  await expect(button(page, 'Contacts')).toBeVisible();
});

test('nothing is asked or read until Contacts is tapped @contacts', async ({ page }) => {
  await openAsNewCustomer(page);
  await openTab(page, 'Profile');
  await openTab(page, 'Home');
  await button(page, 'Airtime').click();
  await field(page, 'Phone number').fill('0803555');
  await changeWhileAway(page, {});
  expect(await askedOfPhone(page)).toEqual({ prompts: 0, reads: [] });

  await button(page, 'Contacts').click();
  await expect(shown(page, 'Adaeze Okonkwo')).toBeVisible();
  expect(await askedOfPhone(page)).toMatchObject({ prompts: 1, reads: [{ fields: ['fullName', 'phones'] }] });
});

test('Profile asks again after a no, and the option returns @contacts', async ({ page }) => {
  await tapContacts(page, { answer: 'denied' });
  await expect(shown(page, 'Contacts are off')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await steerContacts(page, { answer: 'granted' });
  await button(page, /^Contacts Off/).click();
  await expect(button(page, /^Contacts On/)).toBeVisible();

  await openTab(page, 'Home');
  await button(page, 'Airtime').click();
  await button(page, 'Contacts').click();
  await expect(shown(page, 'Adaeze Okonkwo')).toBeVisible();
  expect(await askedOfPhone(page)).toMatchObject({ prompts: 2 });
});

test('access to chosen contacts is explained, even when none was chosen @contacts @a11y', async ({ page }) => {
  await tapContacts(page, { answer: 'limited', book: [] });
  await inspectAt(page, 'No numbers shared yet', 'contacts-none-shared');
  await expect(button(page, 'Share more in Settings')).toBeVisible();

  await changeWhileAway(page, { book: [entry('Hauwa', randomPhone())] });
  await inspectAt(page, 'Hauwa', 'contacts-some-shared');
  await expect(button(page, 'Share more in Settings')).toBeVisible();
});

test('permission taken away drops every name at once @contacts', async ({ page }) => {
  const customer = await tapContacts(page);
  await button(page, /^Adaeze/).click();
  await field(page, 'Amount').fill('100');
  await button(page, 'Continue').click();
  await enterPin(page, customer.pin);
  await button(page, 'Done').click();
  await button(page, 'Airtime').click();
  await button(page, 'Contacts').click();
  await expect(picker(page)).toContainText('Adaeze');

  await changeWhileAway(page, { permission: 'denied' });
  await expect(page.locator('body')).not.toContainText('Adaeze');
  expect(await page.content()).not.toContain('Adaeze');

  await changeWhileAway(page, { permission: 'granted' });
  await expect(shown(page, 'Adaeze Okonkwo')).toBeVisible();
  await expect(picker(page)).toBeHidden();
});

test('launch does not wait for the book @contacts', async ({ page }) => {
  await launchWithContacts(page, { permission: 'granted', waitsFrom: 0 });
  const customer = await openAsNewCustomer(page);
  const item = { category: 'airtime', provider: 'mtn', productCode: 'airtime', recipient: '08035550142' } as const;
  await customer.order({ ...item, amountKobo: 100_00 }, 100_00);
  await page.reload();
  await expect(button(page, /^Buy again.* 0803 555 0142$/)).toBeVisible();

  await steerContacts(page, { waitsFrom: null });
  await expect(button(page, /^Buy again.* Adaeze Okonkwo$/)).toBeVisible();
});
