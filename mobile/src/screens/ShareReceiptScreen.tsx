import type { Receipt } from '@shikena/domain/receipt';
import { useMutation } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import Type from 'lucide-react-native/icons/type';
import { useRef, type ReactNode } from 'react';
import type { View } from 'react-native';
import { Awaiting } from '../components/Common/Awaiting';
import { Button } from '../components/Common/Button';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Submit } from '../components/Common/Submit';
import { toast } from '../components/Common/Toasts';
import { ReceiptPicture } from '../components/Receipt/ReceiptPicture';
import { sharePicture, shareText, type SharedTo } from '../device/sharing';
import { useReceipt } from '../hooks/useReceipt';
import type { ScreenProps } from '../navigation/routes';
import { sharedText } from '../wording/facts';

/** With no picture, or one that the phone cannot capture, the text goes instead. */
function share({ receipt, picture }: { receipt: Receipt; picture?: View | null }): Promise<SharedTo> {
  const asText = (): Promise<SharedTo> => shareText(sharedText(receipt));
  return picture ? sharePicture(picture, `Shikena-${receipt.reference.replace(/\W/g, '')}`).catch(asText) : asText();
}

function sayWhere(sharedTo: SharedTo): void {
  if (sharedTo !== 'sheet') toast(sharedTo === 'clipboard' ? 'Receipt copied' : 'Receipt saved');
}

export function ShareReceiptScreen({ route }: ScreenProps<'ShareReceipt'>): ReactNode {
  const query = useReceipt(route.params.id);
  const receipt = query.data;
  const picture = useRef<View>(null);
  const sharing = useMutation({ mutationFn: share, onSuccess: sayWhere });
  return (
    <ScreenFrame
      title="Share receipt"
      footer={
        receipt && (
          <>
            <Submit
              icon={ImageIcon}
              label="Share as image"
              sending={sharing}
              onPress={() => sharing.mutate({ receipt, picture: picture.current })}
            />
            <Button look="outline" icon={Type} label="Share as text" onPress={() => sharing.mutate({ receipt })} />
          </>
        )
      }
    >
      {receipt ? <ReceiptPicture ref={picture} receipt={receipt} /> : <Awaiting query={query} />}
    </ScreenFrame>
  );
}
