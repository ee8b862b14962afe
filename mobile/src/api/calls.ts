import { answerOf, refusalIn, type DatabaseCall } from '@shikena/domain/databaseReply';
import { isRefusal } from '@shikena/domain/refusal';
import { FunctionsHttpError, isAuthSessionMissingError, type AuthError, type Session } from '@supabase/supabase-js';
import { inOurWords, signedOutBy } from './authErrors';
import { isRetired, supabase, type Client } from './client';
import { NO_REPLY, Unreachable } from './transport';

const UNAUTHORISED = 401;

/** The token was turned away, which is not yet a verdict on the sign-in. */
class TokenRejected extends Error {}

function insistOnSession(client: Client, found: { data: { session: Session | null }; error: AuthError | null }): void {
  if (!found.data.session) throw isRetired(client) ? new Unreachable() : signedOutBy(found.error);
}

async function asSignedIn<Answer>(send: (client: Client) => Promise<Answer>): Promise<Answer> {
  const client = supabase();
  // With no signal to refresh its token, the SDK would send the request as a stranger's.
  insistOnSession(client, await client.auth.getSession());
  try {
    return await send(client);
  } catch (error) {
    if (!(error instanceof TokenRejected || isRefusal(error, 'signed_out'))) throw error;
    if (isRetired(client)) throw new Unreachable();
    // A phone whose clock is slow sends tokens that have merely expired.
    insistOnSession(client, await client.auth.refreshSession());
    return send(client);
  }
}

export function callDatabase<Answer = void>(...[name, args]: DatabaseCall): Promise<Answer> {
  return asSignedIn(async (client) => {
    const reply = await client.rpc(name, args);
    if (reply.status === NO_REPLY) throw new Unreachable();
    if (reply.status === UNAUTHORISED && reply.error?.message !== 'signed_out') throw new TokenRejected();
    return answerOf<Answer>(reply);
  });
}

export function callFunction<Answer = void>(name: string, body: object, deadlineMs?: number): Promise<Answer> {
  return asSignedIn(async (client) => {
    const { data, error, response } = await client.functions.invoke(name, { body, timeout: deadlineMs });
    if (!error) return data as Answer;
    if (!(error instanceof FunctionsHttpError)) throw new Unreachable();
    throw refusalIn(await response?.json()) ?? error;
  });
}

export function callAuth(send: (auth: Client['auth']) => Promise<{ error: AuthError | null }>): Promise<void> {
  return asSignedIn(async ({ auth }) => {
    const { error } = await send(auth);
    if (!error) return;
    throw error.code === 'bad_jwt' || isAuthSessionMissingError(error) ? new TokenRejected() : inOurWords(error);
  });
}
