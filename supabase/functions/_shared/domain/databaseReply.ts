import type { Database } from './database.types.ts';
import { isRefusalCode, Refused, type Refusal } from './refusal.ts';

type Functions = Database['public']['Functions'];

/** A database function's name, with the arguments that its SQL declares. */
export type DatabaseCall = { [Name in keyof Functions]: [name: Name, args: Functions[Name]['Args']] }[keyof Functions];

type DatabaseReply = { data: unknown; error: { code?: string; message: string } | null };

/** The refusal inside an `{error: …}` body, if that is what the body is. */
export function refusalIn(body: unknown): Refused | null {
  const error = (body as { error?: Refusal } | null)?.error;
  return error && isRefusalCode(error.code) ? new Refused(error) : null;
}

/** What a database function answered. Its refusal, returned or raised, is thrown as `Refused`. */
export function answerOf<Answer>({ data, error }: DatabaseReply): Answer {
  // A database error's `details` may quote a whole row, so they go no further.
  if (error) throw refusalIn({ error: { code: error.message } }) ?? new Error(`${error.code}: ${error.message}`);
  const refused = refusalIn(data);
  if (refused) throw refused;
  return data as Answer;
}
