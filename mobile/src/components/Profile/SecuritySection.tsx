import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { Menu, MenuRow } from '../Common/Menu';
import { Section } from '../Common/Section';
import { AppLockRow } from './AppLockRow';
import { OtherDevicesRow } from './OtherDevicesRow';

export function SecuritySection(): ReactNode {
  const navigation = useNavigation();
  return (
    <Section title="Security">
      <Menu>
        <MenuRow
          icon={KeyRound}
          title="Change password"
          subtitle="What you sign in with"
          onPress={() => navigation.navigate('PasswordChange')}
        />
        <MenuRow
          icon={LockKeyhole}
          title="Reset PIN"
          subtitle="The 4 digits you pay with"
          onPress={() => navigation.navigate('ResetPin')}
        />
        <AppLockRow />
        <OtherDevicesRow />
      </Menu>
    </Section>
  );
}
