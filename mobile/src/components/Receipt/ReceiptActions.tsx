import { useNavigation } from '@react-navigation/native';
import { repeatOf } from '@shikena/domain/draft';
import { isOpen, type Receipt } from '@shikena/domain/receipt';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { Button } from '../Common/Button';
import { Row } from '../Common/Layout';

export function ReceiptActions({ receipt, justPaid }: { receipt: Receipt; justPaid?: boolean }): ReactNode {
  const navigation = useNavigation();
  const online = useOnline();
  const draft = isOpen(receipt) ? null : repeatOf(receipt);
  return (
    <>
      <Row wrap gap="sm">
        <Button
          shared
          look="outline"
          icon={Share2}
          label="Share receipt"
          onPress={() => navigation.navigate('ShareReceipt', { id: receipt.id })}
        />
        {draft && (
          <Button
            shared
            look="outline"
            icon={RotateCw}
            label={receipt.status === 'refunded' ? 'Try again' : 'Buy again'}
            disabled={!online}
            onPress={() => navigation.navigate('Confirm', { draft })}
          />
        )}
      </Row>
      {justPaid && <Button label="Done" onPress={navigation.goBack} />}
    </>
  );
}
