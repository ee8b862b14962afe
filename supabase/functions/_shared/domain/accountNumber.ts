import { accept, refuse, type Parsed } from './parsed.ts';
import { ungrouped } from './typedText.ts';

// Loose on purpose: lengths differ between providers, and Verify decides.
const FEWEST_DIGITS = 6;
const MOST_DIGITS = 16;
const PROFILE_CODE_LENGTH = 10;

/** The digits of a smartcard or meter number, leading zeros kept. */
export function parseAccountNumber(text: string): Parsed<string> {
  // Postpaid bills print account numbers with slashes.
  const digits = ungrouped(text).replace(/\//g, '');
  if (digits === '') return refuse('Enter the number.');
  if (!/^\d+$/.test(digits)) return refuse('This number has only digits.');
  if (digits.length < FEWEST_DIGITS) return refuse('This number is too short.');
  if (digits.length > MOST_DIGITS) return refuse('This number is too long.');
  return accept(digits);
}

/** A JAMB profile code, which may hold letters. */
export function parseProfileCode(text: string): Parsed<string> {
  const code = ungrouped(text).toUpperCase();
  if (code === '') return refuse('Enter the profile code.');
  if (!/^[0-9A-Z]+$/.test(code)) return refuse('A profile code has only letters and digits.');
  if (code.length !== PROFILE_CODE_LENGTH) return refuse(`A profile code has ${PROFILE_CODE_LENGTH} characters.`);
  return accept(code);
}
