import type { ReactNode } from 'react';
import { leaveAccount } from '../../hooks/account';
import { requestCode } from '../../hooks/gettingIn';
import { useHome } from '../../hooks/useHome';
import { Button } from '../Common/Button';
import { Question } from '../Common/Question';

/** For someone who is signed in, and is asked for a password that they no longer know. */
export function ForgotPasswordLink(): ReactNode {
  const email = useHome().data?.profile.email;
  if (!email) return null;
  return (
    <Question
      opener={(ask) => <Button look="link" label="Forgot password?" onPress={ask} />}
      title="Reset your password?"
      message={`We will sign you out here and email a code to ${email}. With it, you can choose a new password.`}
      yes="Email me a code"
      no="Not now"
      act={() => requestCode({ email, purpose: 'reset' }).then(() => leaveAccount())}
    />
  );
}
