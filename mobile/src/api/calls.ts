import { answerOf, refusalIn, type DatabaseCall } from '@shikena/domain/databaseReply';
import { isRefusal, Refused } from '@shikena/domain/refusal';
import { FunctionsHttpError, isAuthRetryableFetchError, type AuthError } from '@supabase/supabase-js';
import { supabase } from './client';
import { Unreachable } from './transport';

const UNAUTHORISED = 401;
const NO_REPLY = 0;

function withoutSession(error: AuthError | null): Error {
  return isAuthRetryableFetchError(error) ? new Unreachable() : new Refused({ code: 'signed_out' });
}

async function asSignedIn<Answer>(send: () => Promise<Answer>): Promise<Answer> {
  // With no signal to refresh its token, the SDK would send the request as a stranger's.
  const stored = await supabase().auth.getSession();
  if (!stored.data.session) throw withoutSession(stored.error);
  try {
    return await send();
  } catch (error) {
    if (!isRefusal(error, 'signed_out')) throw error;
    // A phone whose clock is slow sends tokens that have merely expired.
    const renewed = await supabase().auth.refreshSession();
    if (renewed.error) throw withoutSession(renewed.error);
    return send();
  }
}

export function callDatabase<Answer = void>(...[name, args]: DatabaseCall): Promise<Answer> {
  return asSignedIn(async () => {
    const reply = await supabase().rpc(name, args);
    if (reply.status === NO_REPLY) throw new Unreachable();
    if (reply.status === UNAUTHORISED) throw new Refused({ code: 'signed_out' });
    return answerOf<Answer>(reply);
  });
}

export function callFunction<Answer = void>(name: string, body: object, deadlineMs?: number): Promise<Answer> {
  return asSignedIn(async () => {
    const { data, error, response } = await supabase().functions.invoke(name, { body, timeout: deadlineMs });
    if (!error) return data as Answer;
    if (!(error instanceof FunctionsHttpError)) throw new Unreachable();
    throw refusalIn(await response?.json()) ?? error;
  });
}
