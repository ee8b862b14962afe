import { expect, test, type Page } from '@playwright/test';
import { tracesOfContacts } from '../fakes/contacts/traces.ts';
import { button, choice, enterPin, field, shown } from './support/app.ts';
import { picker, searchContacts, tapContacts } from './support/contacts.ts';
import { inspect, inspectAt } from './support/inspect.ts';

test.use({ contextOptions: { reducedMotion: 'reduce' }, permissions: ['clipboard-read', 'clipboard-write'] });

async function draftForOla(page: Page) {
  const customer = await tapContacts(page);
  await searchContacts(page, 'ola sango');
  await button(page, /^Ọlá Ṣàngó/).click();
  await field(page, 'Amount').fill('500');
  await button(page, 'Continue').click();
  return customer;
}

test('a purchase from Contacts sends and stores no name, and no number but the chosen one @contacts', async ({
  page,
}) => {
  const sent: string[] = [];
  const stored: string[] = [];
  page.on('request', (request) =>
    sent.push(decodeURIComponent(request.url()), JSON.stringify(request.headers()), request.postData() ?? ''),
  );
  await page.exposeFunction('noteWrite', (...written: string[]) => stored.push(...written));
  await page.addInitScript(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      globalThis.noteWrite(key, value);
      setItem.call(this, key, value);
    };
  });

  const customer = await draftForOla(page);
  await enterPin(page, customer.pin);
  await button(page, 'Done').click();
  await expect(button(page, /^Buy again.*Ọlá Ṣàngó/)).toBeVisible();
  await expect.poll(() => stored.join()).toMatch(/"recentNumbers":\[\{[^}]*08055550186/);

  expect(tracesOfContacts(sent.join())).toEqual(['8055550186']);
  expect(tracesOfContacts(stored.join())).toEqual(['8055550186']);
});

test('the saved name shows wherever it prevents a mistake, but never on a shared receipt @contacts @a11y', async ({
  page,
}) => {
  const savedAs = page.getByRole('listitem').filter({ hasText: 'Saved as' });
  const customer = await draftForOla(page);
  await expect(savedAs).toContainText('Ọlá Ṣàngó');
  await inspect(page, 'contacts-confirm');
  await enterPin(page, customer.pin);
  await expect(shown(page, 'Airtime delivered')).toBeVisible();
  await savedAs.scrollIntoViewIfNeeded();
  await inspectAt(page, 'Ọlá Ṣàngó', 'contacts-receipt');

  await button(page, 'Share receipt').click();
  await button(page, 'Share as text').click();
  await expect(shown(page, 'Receipt copied')).toBeVisible();
  expect(tracesOfContacts(await page.evaluate(() => navigator.clipboard.readText()))).toEqual(['0805 555 0186']);
  expect(tracesOfContacts(await page.getByRole('main').innerText())).toEqual(['0805 555 0186']);

  await button(page, 'Back').click();
  await button(page, 'Done').click();
  await shown(page, /^Ọlá Ṣàngó · /).scrollIntoViewIfNeeded();
  await inspectAt(page, '0805 555 0186 · Ọlá Ṣàngó', 'contacts-home');
  await button(page, 'Data').click();
  await expect(choice(page, 'Ọlá Ṣàngó 0805 555 0186 · Glo')).toBeVisible();
  await button(page, 'Contacts').click();
  await picker(page).getByRole('radio', { name: 'Ọlá Ṣàngó' }).click();
  await expect(picker(page)).toBeHidden();
  await expect(field(page, 'Phone number')).toHaveValue('08055550186');
});
