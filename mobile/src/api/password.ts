import type { OwnDetails, PasswordChange, PasswordCheck } from '@shikena/domain/credentials';
import type { ResetPinRequest } from '@shikena/domain/pin';
import { Explained } from '@shikena/domain/refusal';
import type { UserAttributes } from '@supabase/supabase-js';
import { callAuth, callDatabase, callFunction } from './calls';
import { takeProfile } from './profile';
import { Unreachable } from './transport';

const OUTCOME_UNKNOWN = 'The signal dropped. Try again: if your old password is refused, the new one was saved.';

/** The server counts wrong tries, and locks the check after five. */
export function checkPassword(check: PasswordCheck): Promise<void> {
  return callFunction('reset-pin', check satisfies ResetPinRequest);
}

export async function signOutOtherDevices(): Promise<void> {
  // The SDK reports a sign-out as done even when its token was turned away, so the token is tried first.
  await callAuth((auth) => auth.getUser());
  await callAuth((auth) => auth.signOut({ scope: 'others' }));
}

/** Can be repeated after a lost reply: a password that is already in force is the one that was wanted. */
function putInForce(attributes: UserAttributes): Promise<void> {
  return callAuth(async (auth) => {
    const { error } = await auth.updateUser(attributes);
    return { error: error?.code === 'same_password' ? null : error };
  });
}

/** The password changes last, so a failure on the way leaves nothing that a second try cannot finish. */
export async function replacePassword({ current, password }: PasswordChange): Promise<void> {
  await checkPassword({ password: current });
  await signOutOtherDevices();
  await putInForce({ password, current_password: current }).catch((error: unknown) => {
    throw error instanceof Unreachable ? new Explained(OUTCOME_UNKNOWN) : error;
  });
}

export async function replaceForgottenPassword(password: string): Promise<void> {
  await putInForce({ password });
  await signOutOtherDevices();
}

export async function claimAccount({ fullName, phone, password }: OwnDetails): Promise<void> {
  await putInForce({ password, data: { full_name: fullName, phone } });
  takeProfile(await callDatabase('claim_account', { p_full_name: fullName, p_phone: phone }));
}
