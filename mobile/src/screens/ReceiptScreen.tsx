import { useIsFocused } from '@react-navigation/native';
import { lacksPins } from '@shikena/domain/receipt';
import { useEffect, type ReactNode } from 'react';
import { Awaiting } from '../components/Common/Awaiting';
import { Card } from '../components/Common/Card';
import { FactList } from '../components/Common/FactList';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { toast } from '../components/Common/Toasts';
import { Goods } from '../components/Receipt/Goods';
import { ReceiptActions } from '../components/Receipt/ReceiptActions';
import { ReceiptMenu } from '../components/Receipt/ReceiptMenu';
import { Timeline } from '../components/Receipt/Timeline';
import { Verdict } from '../components/Receipt/Verdict';
import { useRecipientName } from '../hooks/useContacts';
import { useReceipt } from '../hooks/useReceipt';
import type { ScreenProps } from '../navigation/routes';
import { receiptFacts } from '../wording/facts';
import { newsOf } from '../wording/statuses';

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>): ReactNode {
  const { id, justPaid, forOrder } = route.params;
  const query = useReceipt(id);
  const receipt = query.data;
  const savedName = useRecipientName(receipt?.kind === 'order' ? receipt : undefined);

  const orderCanGoOn = useIsFocused() && forOrder && receipt?.status === 'success';
  useEffect(() => {
    if (!orderCanGoOn) return;
    toast('Wallet funded. Finish your order.');
    navigation.goBack();
  }, [orderCanGoOn, navigation]);

  return (
    <ScreenFrame
      title="Receipt"
      onRefresh={query.refetch}
      footer={receipt && <ReceiptActions receipt={receipt} justPaid={justPaid} />}
    >
      {receipt ? (
        <>
          <Verdict receipt={receipt} {...newsOf(receipt)} />
          {receipt.kind === 'order' && <Goods order={receipt} />}
          {lacksPins(receipt) && <Awaiting query={query} rows={1} />}
          {receipt.kind === 'order' && <Timeline order={receipt} />}
          <Card>
            <FactList facts={receiptFacts(receipt, savedName)} />
          </Card>
          <ReceiptMenu receipt={receipt} />
        </>
      ) : (
        <Awaiting query={query} />
      )}
    </ScreenFrame>
  );
}
