import { nicknameSchema, type SavedDecoder } from '@shikena/domain/decoders';
import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { editDecoder } from '../../api/decoders';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button } from '../Common/Button';
import { Problem } from '../Common/Callout';
import { FormField } from '../Common/FormField';
import { MenuRow } from '../Common/Menu';
import { Sheet } from '../Common/Sheet';

export function RenameRow({ decoder }: { decoder: SavedDecoder }): ReactNode {
  const [open, setOpen] = useState(false);
  // The form outlives the sheet, so a stray tap beside it loses nothing.
  const form = useSchemaForm(nicknameSchema, { nickname: decoder.nickname ?? '' });
  const renaming = useMutation({ mutationFn: editDecoder, onSuccess: () => setOpen(false) });
  const save = form.handleSubmit(({ nickname }) => renaming.mutate({ id: decoder.id, nickname }));
  return (
    <>
      <MenuRow icon={Pencil} title="Rename" subtitle="Give it a nickname" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Rename decoder" onClose={() => setOpen(false)}>
          <FormField
            control={form.control}
            name="nickname"
            label="Nickname"
            hint="Such as Sitting room, or Mum’s house."
            autoFocus
            enterKeyHint="done"
            onSubmitEditing={() => save()}
          />
          <Problem error={renaming.error} />
          <Button label="Save" busy={renaming.isPending} onPress={save} />
        </Sheet>
      )}
    </>
  );
}
