import { useNavigation } from '@react-navigation/native';
import type { SavedDecoder } from '@shikena/domain/decoders';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { removeDecoder } from '../../api/decoders';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Problem } from '../Common/Callout';
import { MenuRow } from '../Common/Menu';
import { Sheet } from '../Common/Sheet';
import { toast } from '../Common/Toasts';

export function RemoveRow({ decoder }: { decoder: SavedDecoder }): ReactNode {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const removal = useMutation({
    mutationFn: removeDecoder,
    onSuccess() {
      toast('Decoder removed');
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <>
      <MenuRow
        icon={Trash}
        tone="danger"
        title="Remove"
        subtitle="Your receipts stay"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet title="Remove this decoder?" onClose={() => setAsking(false)}>
          <AppText ink="muted">
            Its reminders will stop. Its subscription does not change, and paying for it again saves it again.
          </AppText>
          <Problem error={removal.error} />
          <Button
            look="danger"
            label="Remove decoder"
            busy={removal.isPending}
            onPress={() => removal.mutate(decoder.id)}
          />
          <Button look="outline" label="Keep it" onPress={() => setAsking(false)} />
        </Sheet>
      )}
    </>
  );
}
