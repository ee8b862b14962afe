import { expect, type Locator, type Page } from '@playwright/test';
import { newCustomer, type Customer, type CustomerOptions } from '../../support/customer.ts';

/** Screens lower in the stack stay in the page, hidden, so text is sought only where it can be seen. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function choice(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export function field(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Fills fields by their labels, then presses the button. */
export async function sendForm(page: Page, texts: Record<string, string>, buttonName: string): Promise<void> {
  for (const [label, text] of Object.entries(texts)) await field(page, label).fill(text);
  await button(page, buttonName).click();
}

export async function signIn(page: Page, { email, password }: Pick<Customer, 'email' | 'password'>): Promise<void> {
  await button(page, 'Sign in').click();
  await sendForm(page, { Email: email, Password: password }, 'Sign in');
  await expect(shown(page, 'Wallet balance')).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await button(page, /^Sign out Remove/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Create account')).toBeVisible();
}

export async function openAs(page: Page, customer: Customer): Promise<void> {
  await page.goto('/');
  await signIn(page, customer);
}

/** Home, signed in as a new customer who has ₦5,000 unless told otherwise. */
export async function openAsNewCustomer(page: Page, options: CustomerOptions = {}): Promise<Customer> {
  const customer = await newCustomer({ balanceKobo: 5_000_00, ...options });
  await openAs(page, customer);
  return customer;
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await button(page, digit).click();
}

/** From Home to Confirm. */
export async function draftAirtime(page: Page, phone: string, amount: string): Promise<void> {
  await button(page, 'Airtime').click();
  await field(page, 'Phone number').fill(phone);
  await field(page, 'Amount').fill(amount);
  await button(page, 'Continue').click();
}

/** As when the user switches to another app, or back. */
export async function setInFront(page: Page, inFront: boolean): Promise<void> {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    inFront ? 'visible' : 'hidden',
  );
}

/** All that the app has stored, keys and values, as one text. */
export function storedText(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}
