import { useNavigation } from '@react-navigation/native';
import type { Deletion } from '@shikena/domain/profile';
import type { ReactNode } from 'react';
import { dateText } from '../../wording/dates';
import { Callout } from '../Common/Callout';

export function DeletionWarning({ deletion }: { deletion?: Deletion }): ReactNode {
  const navigation = useNavigation();
  if (!deletion) return null;
  return (
    <Callout
      tone="warning"
      title={`This account will be deleted on ${dateText(deletion.dueAt)}`}
      actions={[{ label: 'See the request', onPress: () => navigation.navigate('DeleteAccount') }]}
    />
  );
}
