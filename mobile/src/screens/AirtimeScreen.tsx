import { AIRTIME_CODE } from '@shikena/domain/catalogue';
import { AIRTIME_RANGE } from '@shikena/domain/order';
import { NETWORK_NAMES } from '@shikena/domain/phone';
import type { ReactNode } from 'react';
import { AmountField } from '../components/Common/AmountField';
import { Button } from '../components/Common/Button';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { ContactPicker } from '../components/Contacts/ContactPicker';
import { RecipientFields } from '../components/Recipient/RecipientFields';
import { useAmountForm } from '../hooks/useAmountForm';
import { useOpenConfirm } from '../hooks/useOpenConfirm';
import { useRecipient } from '../hooks/useRecipient';

const QUICK_AMOUNTS_KOBO = [100_00, 200_00, 500_00, 1_000_00, 2_000_00, 5_000_00];

export function AirtimeScreen(): ReactNode {
  const recipient = useRecipient();
  const amount = useAmountForm(AIRTIME_RANGE);
  const openConfirm = useOpenConfirm();

  function submit(): void {
    const to = recipient.submit();
    void amount.handleSubmit(({ amountKobo }) => {
      if (!to) return;
      openConfirm({
        item: { category: 'airtime', provider: to.network, productCode: AIRTIME_CODE, recipient: to.phone, amountKobo },
        providerName: NETWORK_NAMES[to.network],
        productName: 'Airtime',
        amountKobo,
      });
    })();
  }

  return (
    <ScreenFrame title="Buy airtime" footer={<Button label="Continue" onPress={submit} />}>
      <RecipientFields recipient={recipient} />
      <AmountField form={amount} quickAmountsKobo={QUICK_AMOUNTS_KOBO} onSubmit={submit} />
      {recipient.contacts.pickerOpen && <ContactPicker recipient={recipient} />}
    </ScreenFrame>
  );
}
