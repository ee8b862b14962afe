import { callDatabase, newServiceClient } from './database.ts';
import type { SignInDetails } from './domain/credentials.ts';
import { Refused } from './domain/refusal.ts';

const TOO_MANY_REQUESTS = 429;

/** Signs in on a throw-away client, and out again. Any answer but yes or no is given as an error. */
async function askAuth(details: SignInDetails, request: Request): Promise<boolean | Error> {
  const callerAddress = request.headers.get('x-forwarded-for');
  // Auth limits sign-ins by address, and all customers would otherwise share ours.
  const { auth } = newServiceClient(callerAddress ? { 'sb-forwarded-for': callerAddress } : {});
  const { error } = await auth.signInWithPassword(details);
  if (error?.code === 'invalid_credentials') return false;
  if (error) return error.status === TOO_MANY_REQUESTS ? new Refused({ code: 'too_many_requests' }) : error;
  await auth.signOut({ scope: 'local' });
  return true;
}

/** Returns only for the signed-in customer's own password. Five wrong ones lock the check for 30 minutes. */
export async function insistOnPassword(password: string, sessionId: string, request: Request): Promise<void> {
  const thisTry = { p_session_id: sessionId, p_try_id: crypto.randomUUID() };
  const { email } = await callDatabase<{ email: string }>('start_password_try', thisTry);
  const verdict = await askAuth({ email, password }, request);
  await callDatabase('end_password_try', { ...thisTry, p_right: verdict instanceof Error ? undefined : verdict });
  if (verdict !== true) throw verdict || new Error('The database let a wrong password pass.');
}
