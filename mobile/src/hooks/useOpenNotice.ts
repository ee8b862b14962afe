import { useNavigation } from '@react-navigation/native';
import type { Notice } from '@shikena/domain/notice';
import { useMutation } from '@tanstack/react-query';
import { readNotices } from '../api/notices';
import type { Navigation } from '../navigation/routes';

const SUBJECT_SCREENS = { order: 'Receipt', funding: 'Receipt', decoder: 'Decoder', ticket: 'Ticket' } as const;

function isOnTop(navigation: Navigation, name: string, id: string): boolean {
  const { routes, index } = navigation.getState();
  const top = routes[index];
  return top?.name === name && !!top.params && 'id' in top.params && top.params.id === id;
}

/** Marks a notice read, and opens what it is about. */
export function useOpenNotice(): (notice: Pick<Notice, 'id' | 'kind' | 'subjectId' | 'read'>) => void {
  const navigation = useNavigation<Navigation>();
  const reading = useMutation({ mutationFn: readNotices });
  return ({ id, kind, subjectId, read }) => {
    if (!read) reading.mutate(id);
    if (kind === 'security') return navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
    const screen = SUBJECT_SCREENS[kind];
    // `navigate` would reuse an open screen of the same name, with what was typed there for another subject.
    if (subjectId && !isOnTop(navigation, screen, subjectId)) navigation.push(screen, { id: subjectId });
  };
}
