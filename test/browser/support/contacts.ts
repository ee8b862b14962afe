import type { Locator, Page } from '@playwright/test';
import type { FakeContacts } from '../../fakes/native/expo-contacts.ts';
import type { Customer } from '../../support/customer.ts';
import { button, field, openAsNewCustomer, setInFront } from './app.ts';

type Changes = Partial<Omit<FakeContacts, 'listeners'>>;

/** How the phone stands at every launch from now on. */
export async function launchWithContacts(page: Page, state: Changes): Promise<void> {
  await page.addInitScript((given) => void (globalThis.fakeContacts = given), state);
}

export async function steerContacts(page: Page, changes: Changes): Promise<void> {
  await page.evaluate((given) => void Object.assign(globalThis.fakeContacts, given), changes);
}

export async function changeWhileAway(page: Page, changes: Changes): Promise<void> {
  await setInFront(page, false);
  await steerContacts(page, changes);
  await setInFront(page, true);
}

export function askedOfPhone(page: Page): Promise<Pick<FakeContacts, 'prompts' | 'reads'>> {
  return page.evaluate(() => ({ prompts: globalThis.fakeContacts.prompts, reads: globalThis.fakeContacts.reads }));
}

/** Signs in, opens a service and taps Contacts. */
export async function tapContacts(page: Page, state: Changes = {}, service: string = 'Airtime'): Promise<Customer> {
  await launchWithContacts(page, state);
  const customer = await openAsNewCustomer(page);
  await button(page, service).click();
  await button(page, 'Contacts').click();
  return customer;
}

export function picker(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Who is it for?' });
}

export function searchContacts(page: Page, text: string): Promise<void> {
  return field(page, 'Search name or number').fill(text);
}
