import { expect, type Page } from '@playwright/test';
import { button, field } from './app.ts';

export async function openElectricity(page: Page): Promise<void> {
  await button(page, 'Electricity').click();
  await button(page, 'Distribution company: Choose').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /Electric/ })).toHaveCount(12);
  await button(page, /^Ikeja/).click();
}

export async function verifyNumber(page: Page, label: string, number: string): Promise<void> {
  await field(page, label).fill(number);
  await button(page, 'Verify').click();
}
