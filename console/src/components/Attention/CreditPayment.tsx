import type { AttentionItem, ReportedPayment } from '@shikena/domain/agentFiles';
import { creditRequestSchema } from '@shikena/domain/agentRequests';
import { Wallet } from 'lucide-react';
import type { ReactNode } from 'react';
import { creditPayment } from '../../api/actions';
import { useSchemaForm } from '../../fromPhone';
import { paymentText } from '../../wording/attention';
import { ConfirmedAction } from '../Common/ConfirmedAction';
import { FormField } from '../Common/FormField';

export function CreditPayment({ item, payment }: { item: AttentionItem; payment: ReportedPayment }): ReactNode {
  const { email = '', fullName = 'a wallet' } = item.customer ?? {};
  const form = useSchemaForm(creditRequestSchema, { itemId: item.id, email, note: '' });
  const amount = paymentText(payment);
  return (
    <ConfirmedAction
      opener={{ label: 'Credit a wallet', icon: Wallet, look: 'main' }}
      question={`Credit ${amount} to ${fullName}?`}
      consequence="This is the amount that the gateway reported. It is credited once, and cannot be taken back."
      confirmer={{ label: `Credit ${amount}` }}
      doneText={`${amount} was credited.`}
      form={form}
      act={creditPayment}
    >
      <FormField
        control={form.control}
        name="email"
        label="Customer’s email"
        inputMode="email"
        readOnly={email !== ''}
      />
      <FormField control={form.control} name="note" label="Note" rows={3} />
    </ConfirmedAction>
  );
}
