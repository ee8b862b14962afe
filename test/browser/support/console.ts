import { expect, type Locator, type Page, type ViewportSize } from '@playwright/test';
import { newAgent } from '../../support/agent.ts';
import type { Customer } from '../../support/customer.ts';
import { button, field } from './app.ts';
import { consoleUrl } from './consoleSite.ts';

export const DESK: ViewportSize = { width: 1280, height: 800 };

export async function submitSignIn(page: Page, login: Pick<Customer, 'email' | 'password'>): Promise<void> {
  await field(page, 'Email').fill(login.email);
  await field(page, 'Password').fill(login.password);
  await page.keyboard.press('Enter');
}

/** Signs in as a new agent, at a route such as `/attention`. */
export async function openConsole(
  page: Page,
  route: string = '/',
  url: string = consoleUrl('browser'),
): Promise<Customer> {
  const [agent] = await Promise.all([newAgent({ pin: null }), page.goto(`${url}#${route}`)]);
  await submitSignIn(page, agent);
  await expect(button(page, 'Sign out')).toBeVisible();
  return agent;
}

export function link(page: Page, name: string): Locator {
  return page.getByRole('link', { name });
}

export function region(page: Page, name: string): Locator {
  return page.getByRole('region', { name });
}

export function itemAbout(page: Page, text: string): Locator {
  return page.getByRole('article').filter({ hasText: text });
}

export async function search(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
  await button(page, 'Search').click();
}

/** Fills in the open dialog, by label, and presses its last button. */
export async function confirmWith(page: Page, answers: Record<string, string>): Promise<void> {
  const dialog = page.getByRole('dialog');
  for (const [name, answer] of Object.entries(answers)) await dialog.getByRole('textbox', { name }).fill(answer);
  await dialog.getByRole('button').last().click();
}
