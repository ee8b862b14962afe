import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { leaveAccount } from '../../hooks/account';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { MenuRow } from '../Common/Menu';
import { Sheet } from '../Common/Sheet';

export function SignOutRow(): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <MenuRow
        icon={LogOut}
        tone="muted"
        title="Sign out"
        subtitle="Remove your details from this phone"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet title="Sign out?" onClose={() => setAsking(false)}>
          <AppText ink="muted">
            Your wallet and receipts stay safe in your account. You will need a signal to sign in again.
          </AppText>
          <Button label="Sign out" onPress={() => leaveAccount({ endedByServer: false })} />
          <Button look="outline" label="Stay signed in" onPress={() => setAsking(false)} />
        </Sheet>
      )}
    </>
  );
}
