import { accept, refuse, type Parsed } from './parsed.ts';
import { ungrouped, visibleText } from './typedText.ts';

const TOKEN_LENGTH = 20;
// The 1 of a label such as KCT1, and units such as 9.5 or 12kWh, which must not run into the token beside them.
const OTHER_NUMBERS = /[a-z]\d(?!\d)|\d+\.\d+|\d+kwh/gi;

/** The digits of one token, from a vendor's text such as `Token : 0111-2222-3333-4444-5555`. */
export function parseMeterToken(text: string): Parsed<string> {
  const runsOfDigits: string[] = ungrouped(visibleText(text).replace(OTHER_NUMBERS, ';')).match(/\d+/g) ?? [];
  const [token, ...others] = runsOfDigits.filter((run) => run.length === TOKEN_LENGTH);
  if (token === undefined) return refuse(`A token has ${TOKEN_LENGTH} digits.`);
  return others.length === 0 ? accept(token) : refuse('This holds more than one token.');
}

/** Groups of four, as a token is keyed into a meter. */
export function formatMeterToken(token: string): string {
  return token.replace(/(\d{4})(?=\d)/g, '$1 ');
}
