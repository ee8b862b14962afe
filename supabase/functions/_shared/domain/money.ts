import { z } from 'zod/v3';
import { accept, refuse, type Parsed } from './parsed.ts';
import { visibleText } from './typedText.ts';

export const KOBO_PER_NAIRA = 100;

export type AmountRange = { minKobo: number; maxKobo: number };

// With two more digits of kobo, this stays inside the integers that a number holds exactly.
const MOST_NAIRA_DIGITS = 13;

/** Kobo, read from the digits themselves: a float would turn 19.99 into 1998. */
export function parseNaira(text: string): Parsed<number> {
  const amount = visibleText(text).replace(/^(₦|NGN|N|#)\s*|\s?(naira|NGN)$/gi, '');
  if (amount === '') return refuse('Enter an amount.');
  if (amount.startsWith('-')) return refuse('An amount cannot be negative.');
  if (!/\d/.test(amount) || /[^\d\s,.]/.test(amount)) return refuse('Use only digits, such as 1,500.');

  const [naira = '', kobo = '', ...afterSecondDot] = amount.split('.');
  if (afterSecondDot.length > 0 || !/^\d{0,2}$/.test(kobo)) {
    return refuse('A dot marks kobo, 2 digits at most. For thousands, write 1,000.');
  }
  if (!/^(\d*|[1-9]\d{0,2}((,\s?|\s)\d{3})+)$/.test(naira)) {
    return refuse('A comma or space marks thousands, as in 1,500. For kobo, write 1.50.');
  }
  const nairaDigits = naira.replace(/\D/g, '').replace(/^0+/, '');
  if (nairaDigits.length > MOST_NAIRA_DIGITS) return refuse('This amount is too large.');
  return accept(Number(nairaDigits + kobo.padEnd(2, '0')));
}

/** `₦4,500.00`. Written by hand because Hermes's Intl can drop the ₦. */
export function formatNaira(kobo: number): string {
  const digits = String(Math.abs(kobo)).padStart(3, '0');
  const naira = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${kobo < 0 ? '-' : ''}₦${naira}.${digits.slice(-2)}`;
}

/** `₦4,500`, for prices and sentences. Kobo show only where there are some. */
export function formatNairaShort(kobo: number): string {
  return formatNaira(kobo).replace(/\.00$/, '');
}

/** Whole kobo inside a range, refused with the limit that was passed. */
export function koboWithin({ minKobo, maxKobo }: AmountRange): z.ZodNumber {
  const [least, most] = [formatNairaShort(minKobo), formatNairaShort(maxKobo)];
  const notAnAmount = `Enter an amount from ${least} to ${most}, in whole kobo.`;
  return z
    .number({ message: notAnAmount })
    .min(minKobo, `The minimum is ${least}.`)
    .max(maxKobo, `The maximum is ${most}.`)
    .int(notAnAmount);
}

/** `4,500`, to fill in a field that already shows the ₦. */
export function nairaAsTyped(kobo: number): string {
  return formatNairaShort(kobo).replace('₦', '');
}
