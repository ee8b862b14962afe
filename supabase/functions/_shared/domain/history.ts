import type { Category } from './catalogue.ts';
import { spellingsOf } from './lookup.ts';
import { asDialledLocally } from './phone.ts';
import { writtenText } from './writtenText.ts';

export const LONGEST_SEARCH = 100;

/** Days are Lagos days, as `2027-01-31`, and both ends count. `failed` takes in refunded orders and unpaid fundings. */
export type HistoryFilter = {
  type?: Category | 'funding';
  status?: 'success' | 'pending' | 'failed';
  from?: string;
  to?: string;
};

const searchSchema = writtenText('search', Infinity);

/** What to look for inside references and numbers. A half-typed `+234 803` also finds `0803…`. */
export function searchSpellings(typed: string): string[] {
  const text = searchSchema.safeParse(typed).data;
  if (!text) return [];
  const dialled = asDialledLocally(text);
  return [...new Set([...spellingsOf(text), ...(/^0\d{2,}$/.test(dialled) ? [dialled] : [])])];
}
