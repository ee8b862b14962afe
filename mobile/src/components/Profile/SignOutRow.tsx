import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { leaveAccount } from '../../hooks/account';
import { MenuRow } from '../Common/Menu';
import { Question } from '../Common/Question';

export function SignOutRow(): ReactNode {
  return (
    <Question
      opener={(ask) => (
        <MenuRow
          icon={LogOut}
          tone="muted"
          title="Sign out"
          subtitle="Remove your details from this phone"
          onPress={ask}
        />
      )}
      title="Sign out?"
      message="Your wallet and receipts stay safe in your account. You will need a signal to sign in again."
      yes="Sign out"
      no="Stay signed in"
      act={leaveAccount}
    />
  );
}
