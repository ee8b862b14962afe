import type { CodeRequest, SignInDetails, SignUpDetails } from '@shikena/domain/credentials';
import { Explained } from '@shikena/domain/refusal';
import type { AuthError } from '@supabase/supabase-js';
import { EMAIL_TAKEN, inOurWords } from './authErrors';
import { supabase } from './client';

/** Signed in, or waiting for the code that confirms the email. */
export type Admission = { userId: string } | 'code_sent';

/** That code still works. Only its wording tells this from the project's hourly limit on mail. */
function isCodeJustSent({ code, message }: AuthError): boolean {
  return code === 'over_email_send_rate_limit' && /after \d+ seconds/.test(message);
}

/** Ends the same way whether or not the address has an account. */
export async function sendCode({ email, purpose }: CodeRequest): Promise<void> {
  const { auth } = supabase();
  // A sign-in code confirms an address too. Auth's `resend` sends nothing if a code was accepted and its reply lost.
  const { error } = await (purpose === 'reset'
    ? auth.resetPasswordForEmail(email)
    : auth.signInWithOtp({ email, options: { shouldCreateUser: false } }));
  const isUnknownAddress = error?.code === 'otp_disabled';
  if (error && !isUnknownAddress && !isCodeJustSent(error)) throw inOurWords(error);
}

export async function signUp({ fullName, email, phone, password }: SignUpDetails): Promise<Admission> {
  const options = { data: { full_name: fullName, phone } };
  const { data, error } = await supabase().auth.signUp({ email, password, options });
  if (error && !isCodeJustSent(error)) throw inOurWords(error);
  // With confirmations on, Auth answers for a taken address with a made-up user, and sends no code.
  if (data.user?.identities?.length === 0) throw new Explained(EMAIL_TAKEN);
  return data.session ? { userId: data.session.user.id } : 'code_sent';
}

export async function signInWithPassword(details: SignInDetails): Promise<Admission> {
  const { data, error } = await supabase().auth.signInWithPassword(details);
  if (!error) return { userId: data.user.id };
  if (error.code !== 'email_not_confirmed') throw inOurWords(error);
  await sendCode({ email: details.email, purpose: 'signUp' });
  return 'code_sent';
}

/** Gives the id of the user whom the code has signed in. */
export async function signInWithCode({ email, purpose }: CodeRequest, code: string): Promise<string> {
  const type = purpose === 'reset' ? 'recovery' : 'email';
  const { data, error } = await supabase().auth.verifyOtp({ email, token: code, type });
  if (error) throw inOurWords(error);
  if (!data.session) throw new Error('Auth accepted a code without signing anyone in.');
  return data.session.user.id;
}
