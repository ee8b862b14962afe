import { answerOf, refusalIn, type DatabaseCall } from '@shikena/domain/databaseReply';
import { Refused } from '@shikena/domain/refusal';
import { isAuthRetryableFetchError, type Session } from '@supabase/supabase-js';
import { Unreachable } from '../fromPhone';
import { supabase } from './client';

const NO_REPLY = 0;
const UNAUTHORISED = 401;
const MALFORMED_ID = '22P02';
// A function may first wait 20 seconds for the vendor.
const FUNCTION_DEADLINE_MS = 45_000;

export async function storedSession(): Promise<Session | null> {
  const { data, error } = await supabase().auth.getSession();
  if (isAuthRetryableFetchError(error)) throw new Unreachable();
  return data.session;
}

/** Without this, the SDK would send the request as a stranger's. */
async function insistOnSession(): Promise<void> {
  if (!(await storedSession())) throw new Refused({ code: 'signed_out' });
}

export async function callDatabase<Answer = unknown>(...[name, args]: DatabaseCall): Promise<Answer> {
  await insistOnSession();
  const reply = await supabase().rpc(name, args);
  if (reply.status === NO_REPLY) throw new Unreachable();
  if (reply.status === UNAUTHORISED) throw new Refused({ code: 'signed_out' });
  // As from a link that was cut short.
  if (reply.error?.code === MALFORMED_ID) throw new Refused({ code: 'not_found' });
  return answerOf<Answer>(reply);
}

export async function callFunction<Answer = unknown>(name: string, body: object): Promise<Answer> {
  await insistOnSession();
  const { data, error, response } = await supabase().functions.invoke(name, { body, timeout: FUNCTION_DEADLINE_MS });
  if (error) throw response ? (refusalIn(await response.json()) ?? error) : new Unreachable();
  return data as Answer;
}
