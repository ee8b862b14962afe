import type { CustomerFile } from '@shikena/domain/agentFiles';
import { refundRequestSchema } from '@shikena/domain/agentRequests';
import { formatNairaShort } from '@shikena/domain/money';
import { isOpen, sumOf, type OrderReceipt } from '@shikena/domain/receipt';
import { useMutation } from '@tanstack/react-query';
import { RefreshCw, Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { checkWithVendor, refundOrder } from '../../api/actions';
import { useSchemaForm } from '../../fromPhone';
import { customerName } from '../../wording/people';
import { checkText } from '../../wording/transactions';
import { Button } from '../Common/Button';
import { ConfirmedAction } from '../Common/ConfirmedAction';
import { FormField } from '../Common/FormField';
import { Problem } from '../Common/Problem';

export function OrderActions({ order, customer }: { order: OrderReceipt; customer: CustomerFile }): ReactNode {
  const check = useMutation({ mutationFn: () => checkWithVendor(order.id) });
  const form = useSchemaForm(refundRequestSchema, { orderId: order.id, reason: '' });
  const total = formatNairaShort(sumOf(order));
  const undecided = isOpen(order);
  return (
    <>
      {undecided && <Problem error={check.error} />}
      {check.data?.status === order.status && (
        <p role="status" className="rounded-control bg-wash-muted px-4 py-3">
          {checkText(check.data)}
        </p>
      )}
      <div className={undecided ? 'flex flex-wrap gap-2' : 'contents'}>
        {undecided && (
          <Button
            label="Check with vendor"
            icon={RefreshCw}
            look="main"
            busy={check.isPending}
            onClick={() => check.mutate()}
          />
        )}
        <ConfirmedAction
          offered={undecided}
          opener={{ label: 'Refund', icon: Undo2 }}
          question={`Refund ${total} to ${customerName(customer)}?`}
          consequence="We ask the vendor first, and refund only if the order has not been delivered. This cannot be undone."
          confirmer={{ label: `Refund ${total}`, look: 'danger' }}
          doneText={`${total} is back in the customer’s wallet.`}
          form={form}
          act={refundOrder}
        >
          <FormField control={form.control} name="reason" label="Reason" rows={3} />
        </ConfirmedAction>
      </div>
    </>
  );
}
