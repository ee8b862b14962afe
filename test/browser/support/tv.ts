import { expect, type Locator, type Page } from '@playwright/test';
import { newCustomer } from '../../support/customer.ts';
import { savedDecoder } from '../../support/decoders.ts';
import { button, choice, field, openAs } from './app.ts';

export const ENOUGH_FOR_TV = { balanceKobo: 200_000_00 };

export function smartcardField(page: Page): Locator {
  return field(page, 'Smartcard or IUC number');
}

/** The button on Home's card for a decoder that is due. */
export function renewOnHome(page: Page): Locator {
  return button(page, /^Renew.*: /);
}

export async function verifySmartcard(page: Page, providerName: string, number: string): Promise<void> {
  await choice(page, providerName).click();
  await smartcardField(page).fill(number);
  await button(page, 'Verify').click();
}

/** Home, for a customer whose GOtv Jolli is due in 2 days unless told otherwise. */
export async function openWithDueDecoder(page: Page, options: Partial<Parameters<typeof savedDecoder>[1]> = {}) {
  const customer = await newCustomer(ENOUGH_FOR_TV);
  const decoder = await savedDecoder(customer, { nickname: 'Mum’s house', dueInDays: 2, ...options });
  await openAs(page, customer);
  return { customer, decoder };
}

export async function expectFacts(page: Page, facts: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(facts)) {
    await expect(page.getByRole('listitem').filter({ hasText: new RegExp(`^${label}`) })).toHaveText(label + value);
  }
}
