import { SAME_PASSWORD } from '@shikena/domain/credentials';
import { Explained, Refused } from '@shikena/domain/refusal';
import type { AuthError } from '@supabase/supabase-js';
import { NO_REPLY, Unreachable } from './transport';

const TOO_MANY_REQUESTS = 429;

const BLOCKED = 'This account has been blocked. Contact support.';
export const EMAIL_TAKEN = 'This email already has an account. Sign in instead.';

const WORDS_BY_CODE: Partial<Record<string, string>> = {
  invalid_credentials: 'Wrong email or password',
  user_already_exists: EMAIL_TAKEN,
  user_banned: BLOCKED,
  signup_disabled: 'We are not opening new accounts right now. Try again later.',
  email_address_invalid: 'We cannot send email to this address. Use another one.',
  over_email_send_rate_limit: 'We cannot send more email right now. Wait a few minutes, then try again.',
  otp_expired: 'That code is wrong or has expired. Check it, or ask for a new one.',
  weak_password: 'This password is too easy to guess. Choose another one.',
  same_password: SAME_PASSWORD,
};

const ENDINGS_BY_CODE: Partial<Record<string, string>> = {
  user_banned: BLOCKED,
  session_expired: 'Your sign-in on this phone ran out. Sign in again.',
  refresh_token_already_used: 'Your sign-in may have been copied to another device, so we ended it.',
};
const USUAL_ENDING = 'This phone was signed out from another device, or your password was changed.';

/** A cause that we have no words for stays unexplained, and never borrows another's. */
export function inOurWords(error: AuthError): Error {
  if (error.status === NO_REPLY) return new Unreachable();
  const words = WORDS_BY_CODE[error.code ?? ''];
  if (words) return new Explained(words);
  return error.status === TOO_MANY_REQUESTS ? new Refused({ code: 'too_many_requests' }) : error;
}

export function signedOutBy(error: AuthError | null): Refused {
  return new Refused({ code: 'signed_out', message: ENDINGS_BY_CODE[error?.code ?? ''] ?? USUAL_ENDING });
}
