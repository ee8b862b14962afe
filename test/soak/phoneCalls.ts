import { refusalIn } from '@shikena/domain/databaseReply';
import type { RefusalCode } from '@shikena/domain/refusal';
import type { Customer } from '../support/customer.ts';
import { waitUntil } from '../support/stack.ts';

export type Word<Answer> = { answer: Answer } | { refused: RefusalCode };

export const PHONE_DEADLINE_MS = 30_000;
const LONGEST_OUTAGE_MS = 180_000;

/** Calls a function as the app does, hanging up at the deadline. Gives nothing when the outcome is unknown. */
export async function ask<Answer>(
  { client }: Customer,
  functionName: string,
  body: object,
  deadlineMs: number = PHONE_DEADLINE_MS,
): Promise<Word<Answer> | undefined> {
  const { data, error, response } = await client.functions.invoke(functionName, { body, timeout: deadlineMs });
  if (!error) return { answer: data as Answer };
  const refused = refusalIn(await response?.json().catch(() => null));
  return refused ? { refused: refused.refusal.code } : undefined;
}

export function throughAnyOutage<Reply>(call: () => Promise<Reply | undefined>): Promise<Reply> {
  return waitUntil('the server answers', call, LONGEST_OUTAGE_MS);
}
