import { useNavigation } from '@react-navigation/native';
import type { Deletion } from '@shikena/domain/profile';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { dateText } from '../../wording/dates';
import { Menu, MenuRow } from '../Common/Menu';
import { Section } from '../Common/Section';
import { SERVICE_LOOKS } from '../Services/serviceLooks';
import { SignOutRow } from './SignOutRow';

export function AccountSection({ deletion }: { deletion?: Deletion }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Section title="Account">
      <Menu>
        <MenuRow
          icon={SERVICE_LOOKS.support.icon}
          title="Support"
          subtitle="Write to us at any hour"
          onPress={() => navigate('Tabs', { screen: 'Support' })}
        />
        <SignOutRow />
        <MenuRow
          icon={Trash}
          tone="danger"
          title="Delete account"
          subtitle={
            deletion ? `Due on ${dateText(deletion.dueAt)}. You can still keep it` : 'Takes effect after 30 days'
          }
          onPress={() => navigate('DeleteAccount')}
        />
      </Menu>
    </Section>
  );
}
