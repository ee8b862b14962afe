import type { SavedDecoder } from '@shikena/domain/decoders';
import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { editDecoder } from '../../api/decoders';
import { problemText } from '../../wording/problems';
import { MenuSwitch } from '../Common/Menu';
import { toast } from '../Common/Toasts';

export function RemindersRow({ decoder }: { decoder: SavedDecoder }): ReactNode {
  const editing = useMutation({ mutationFn: editDecoder, onError: (error) => toast(problemText(error), 'danger') });
  const on = editing.isPending ? editing.variables.reminders : decoder.reminders;
  return (
    <MenuSwitch
      icon={Bell}
      title="Remind me"
      subtitle="3 days before it is due"
      on={!!on}
      onSwitch={(reminders) => editing.mutate({ id: decoder.id, reminders })}
    />
  );
}
