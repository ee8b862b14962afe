import { expect, test } from '@playwright/test';
import { largeBook } from '../fakes/contacts/largeBook.ts';
import { entry } from '../fakes/contacts/sampleBook.ts';
import { button, choice, field, shown } from './support/app.ts';
import { picker, searchContacts, steerContacts, tapContacts } from './support/contacts.ts';
import { inspect, inspectAt } from './support/inspect.ts';

test('one number picks in one tap, and several ask which @contacts @a11y', async ({ page }) => {
  await tapContacts(page, {}, 'Data');
  await inspectAt(page, 'Adaeze Okonkwo', 'contacts-picker');
  await expect(picker(page).getByRole('heading', { level: 2 })).toContainText(['Recent', 'A', 'B', 'C', 'D']);
  await button(page, 'Adaeze Okonkwo 0803 555 0142 · Mobile MTN').click();
  await expect(field(page, 'Phone number')).toHaveValue('08035550142');
  await inspectAt(page, 'Saved as Adaeze Okonkwo', 'contacts-picked');

  await button(page, 'Contacts').click();
  await button(page, /^Abdul-Rahman/).click();
  await inspectAt(page, 'Which number?', 'contacts-which');
  await expect(button(page, /^0[\d ]+·/)).toHaveText([/^0802 555 0177/, /^0805 555 0178/]);
  await button(page, '0805 555 0178 · Work Glo').click();
  await expect(field(page, 'Phone number')).toHaveValue('08055550178');
  await expect(choice(page, 'Glo')).toBeChecked();
});

test('an untidy book is searched and shown tidily @contacts @a11y', async ({ page }) => {
  await tapContacts(page);
  const rows = picker(page).getByRole('button', { name: /\d{4}/ });
  for (const [search, found] of [
    ['ola', [/Ọlá Ṣàngó/, /Fashola/, /Kolade/]],
    ['kasimu danjuma', [/Ɗanjuma Ƙasimu/]],
    ['oneil', [/Tunde O'Neil/]],
    ['🔥', [/🔥 Gas Delivery/]],
    ['+234 806 555', [/Chukwuemeka Nwosu/]],
    ['mummy', [/Grace Adeyemi.*Also saved as Mummy ❤️/]],
    ['0199', [/^#0816 555 0199MobileMTN$/]],
  ] as const) {
    await searchContacts(page, search);
    await expect(rows).toHaveText(found);
  }
  for (const [search, reason] of [
    ['bisi', 'This is not a Nigerian number.'],
    ['clinic', 'This is not a mobile number.'],
    ['balance', 'This is a short code.'],
  ]) {
    await searchContacts(page, search);
    await expect(shown(page, reason)).toBeVisible();
    await expect(rows).toHaveCount(0);
  }

  await searchContacts(page, 'nobody');
  await inspectAt(page, 'No contact matches', 'contacts-no-match');
  await searchContacts(page, '+234 803 123 4567');
  await button(page, 'Use 0803 123 4567').click();
  await expect(field(page, 'Phone number')).toHaveValue('08031234567');
});

test('digits in the phone field suggest contacts, on a narrow phone too @contacts @a11y', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await tapContacts(page);
  await inspectAt(page, 'Adaeze Okonkwo', 'contacts-narrow');
  await searchContacts(page, 'g');
  await inspectAt(page, 'Grace Adeyemi', 'contacts-narrow-search');
  await button(page, 'Close').click();
  await field(page, 'Phone number').pressSequentially('+234805');
  const suggestions = page.getByRole('radiogroup', { name: 'Matching contacts' }).getByRole('radio');
  await expect(suggestions).toHaveText([/^Abdul-Rahman Bello0805 555 0178/, /^Ọlá Ṣàngó/]);
  await inspect(page, 'contacts-narrow-suggested');

  await suggestions.last().click();
  await expect(field(page, 'Phone number')).toHaveValue('08055550186');
  await inspectAt(page, 'Saved as Ọlá Ṣàngó', 'contacts-narrow-picked');
  expect(await field(page, 'Phone number').evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
});

test('a slow read, a failed one, an empty book and a new contact @contacts @a11y', async ({ page }) => {
  await tapContacts(page, { book: [], waitsFrom: 0, failsFrom: 0 });
  await expect(picker(page).getByRole('progressbar')).toBeVisible();
  await inspect(page, 'contacts-loading');
  await steerContacts(page, { waitsFrom: null });
  await inspectAt(page, 'Could not read your contacts', 'contacts-failed');
  await steerContacts(page, { failsFrom: null });
  await button(page, 'Try again').click();
  await inspectAt(page, 'No numbers on this phone', 'contacts-empty');

  await steerContacts(page, { book: [entry('Hauwa', '08031234567')] });
  await page.evaluate(() => globalThis.fakeContacts.listeners.forEach((tell) => tell()));
  await expect(button(page, /^Hauwa/)).toBeVisible();
});

test('4,000 contacts can be used while they are read, and only a few are drawn @contacts @a11y', async ({ page }) => {
  const book = [...largeBook(4_000), entry('Aaron First', '08031234561'), entry('Zuwaira Last', '08031234562')];
  await tapContacts(page, { book, waitsFrom: 1_000, failsFrom: 2_000 }, 'Data');
  await searchContacts(page, 'aaron');
  await expect(button(page, /^Aaron First/)).toBeVisible();
  await searchContacts(page, 'zuwaira');
  await expect(picker(page).getByRole('progressbar')).toBeVisible();

  await steerContacts(page, { waitsFrom: null });
  await inspectAt(page, 'Some contacts may be missing', 'contacts-partly-read');
  await steerContacts(page, { failsFrom: null });
  await button(page, 'Try again').click();
  await expect(button(page, /^Zuwaira Last/)).toBeVisible();

  await button(page, 'Clear search').click();
  await button(page, /^Aaron First/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_500);
    await expect(button(page, /^Adébáyọ̀ Umar/).first()).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await picker(page).getByRole('button').count()).toBeLessThan(80);
});
