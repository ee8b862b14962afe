import { expect, type Page } from '@playwright/test';
import { lastEmailedCode } from '../../support/mail.ts';
import { button, enterPin, field, sendForm } from '../support/app.ts';

export const CODE_FIELD = '6-digit code';

export async function start(page: Page, choice: 'Sign in' | 'Create account'): Promise<void> {
  await page.goto('/');
  await button(page, choice).click();
}

/** From Sign in to the code screen. */
export async function askForCode(page: Page, link: 'Email me a code' | 'Forgot password?', email: string) {
  await button(page, link).click();
  await sendForm(page, { Email: email }, 'Send code');
  await expect(field(page, CODE_FIELD)).toBeVisible();
}

export async function pasteCode(page: Page, email: string): Promise<string> {
  await expect(field(page, CODE_FIELD)).toBeVisible();
  const code = await lastEmailedCode(email);
  await field(page, CODE_FIELD).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  return code;
}

export function choosePin(page: Page, pin: string): Promise<void> {
  return enterPin(page, pin + pin);
}

export function answerWith(page: Page, requests: string | RegExp, reply: object, times?: number) {
  const headers = { 'access-control-allow-origin': '*' };
  return page.route(requests, (route) => route.fulfill({ headers, ...reply }), { times });
}
