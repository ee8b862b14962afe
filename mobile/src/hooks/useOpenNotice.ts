import { useNavigation } from '@react-navigation/native';
import type { Notice } from '@shikena/domain/notice';
import { useMutation } from '@tanstack/react-query';
import { readNotices } from '../api/notices';

/** Marks a notice read, and opens what it is about. */
export function useOpenNotice(): (notice: Pick<Notice, 'id' | 'kind' | 'subjectId' | 'read'>) => void {
  const navigation = useNavigation();
  const reading = useMutation({ mutationFn: readNotices });
  return ({ id, kind, subjectId, read }) => {
    if (!read) reading.mutate(id);
    if (kind === 'security') navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
    if (!subjectId) return;
    if (kind === 'ticket') navigation.navigate('Ticket', { id: subjectId });
    if (kind === 'order' || kind === 'funding') navigation.navigate('Receipt', { id: subjectId });
    if (kind === 'decoder') navigation.navigate('Decoder', { id: subjectId });
  };
}
