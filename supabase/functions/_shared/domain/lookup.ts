import { z } from 'zod/v3';
import { parseAccountNumber } from './accountNumber.ts';
import type { AttentionItem, CustomerFile, OwnedTransaction } from './agentFiles.ts';
import type { Page } from './page.ts';
import { parsePhone } from './phone.ts';
import { ungrouped, visibleText } from './typedText.ts';
import { writtenText } from './writtenText.ts';

// An email is the longest thing that can be looked up.
const LONGEST_SEARCH = 254;

export const lookupSchema = z.object({ text: writtenText('reference, number or email', LONGEST_SEARCH) });

export type Findings = Page<OwnedTransaction> & { customers: CustomerFile[]; attention: AttentionItem[] };

/** All that the text could stand for: `7031234567` is a smartcard as it is, and a phone number with a 0 before it. */
export function spellingsOf(text: string): string[] {
  const numbers = [parsePhone(text), parseAccountNumber(text)].flatMap((number) => (number.ok ? number.value : []));
  return [...new Set([visibleText(text), ungrouped(text), ...numbers])].filter((spelling) => spelling !== '');
}
