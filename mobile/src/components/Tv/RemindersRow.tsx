import type { SavedDecoder } from '@shikena/domain/decoders';
import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { editDecoder } from '../../api/decoders';
import { problemText } from '../../wording/problems';
import { MenuRow } from '../Common/Menu';
import { Tag } from '../Common/Tag';
import { toast } from '../Common/Toasts';

export function RemindersRow({ decoder }: { decoder: SavedDecoder }): ReactNode {
  const editing = useMutation({ mutationFn: editDecoder, onError: (error) => toast(problemText(error), 'danger') });
  const on = editing.isPending ? editing.variables.reminders : decoder.reminders;
  return (
    <MenuRow
      role="switch"
      aria-checked={on}
      icon={Bell}
      title="Remind me"
      subtitle="3 days before it is due"
      trailing={<Tag label={on ? 'On' : 'Off'} tone={on ? 'brand' : 'muted'} />}
      onPress={() => editing.mutate({ id: decoder.id, reminders: !on })}
    />
  );
}
