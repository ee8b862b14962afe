import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { signOutOtherDevices } from '../../api/password';
import { MenuRow } from '../Common/Menu';
import { Question } from '../Common/Question';
import { toast } from '../Common/Toasts';

export function OtherDevicesRow(): ReactNode {
  return (
    <Question
      opener={(ask) => (
        <MenuRow
          icon={MonitorSmartphone}
          title="Sign out other devices"
          subtitle="For a lost or borrowed phone"
          onPress={ask}
        />
      )}
      title="Sign out other devices?"
      message="They lose your wallet at once, and this phone stays signed in. If someone knows your password, change it too."
      yes="Sign them out"
      no="Not now"
      act={() => signOutOtherDevices().then(() => toast('Your other devices are signed out'))}
    />
  );
}
