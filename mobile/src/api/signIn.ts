import type { SignInDetails, SignUpDetails } from '@shikena/domain/credentials';
import { Refused } from '@shikena/domain/refusal';
import { isAuthRetryableFetchError, type AuthError, type Session } from '@supabase/supabase-js';
import { supabase } from './client';
import { Unreachable } from './transport';

const TOO_MANY_REQUESTS = 429;

const WORDS_BY_CODE: Partial<Record<string, string>> = {
  invalid_credentials: 'Wrong email or password',
  user_already_exists: 'This email already has an account. Sign in instead.',
};

function inOurWords(error: AuthError): Error {
  if (isAuthRetryableFetchError(error)) return new Unreachable();
  if (error.status === TOO_MANY_REQUESTS) return new Refused({ code: 'too_many_requests' });
  const message = WORDS_BY_CODE[error.code ?? ''];
  return message ? new Refused({ code: 'invalid_request', message }) : error;
}

function userIdFrom({ data, error }: { data: { session: Session | null }; error: AuthError | null }): string {
  if (error) throw inOurWords(error);
  if (!data.session) throw new Refused({ code: 'forbidden', message: 'Confirm your email, then sign in.' });
  return data.session.user.id;
}

export async function signUp({ fullName, email, phone, password }: SignUpDetails): Promise<string> {
  return userIdFrom(
    await supabase().auth.signUp({ email, password, options: { data: { full_name: fullName, phone } } }),
  );
}

export async function signInWithPassword(details: SignInDetails): Promise<string> {
  return userIdFrom(await supabase().auth.signInWithPassword(details));
}
