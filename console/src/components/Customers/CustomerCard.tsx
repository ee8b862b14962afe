import type { CustomerFile } from '@shikena/domain/agentFiles';
import { formatNaira } from '@shikena/domain/money';
import { formatPhone } from '@shikena/domain/phone';
import type { ReactNode } from 'react';
import { factsFrom } from '../../fromPhone';
import { customerName } from '../../wording/people';
import { ActionRecord } from '../Common/ActionRecord';
import { FactList } from '../Common/FactList';
import { Tag } from '../Common/Tag';
import { CustomerLink } from './CustomerLink';
import { SpendingSwitch } from './SpendingSwitch';

export function CustomerCard({ customer }: { customer: CustomerFile }): ReactNode {
  const facts = factsFrom([
    ['Email', customer.email],
    ['Phone', customer.phone && formatPhone(customer.phone)],
    ['Wallet balance', formatNaira(customer.balanceKobo)],
  ]);
  return (
    <section aria-label="Customer" className="card grid gap-3">
      <div className="flex flex-wrap items-center gap-2">
        <h2 className="text-large">{customerName(customer)}</h2>
        {customer.spendingPaused && <Tag word="Spending paused" tone="danger" />}
        {customer.status === 'deletion_requested' && <Tag word="Deletion requested" tone="warning" />}
      </div>
      <FactList facts={facts} />
      <ActionRecord action={customer.lastAction} />
      {customer.status !== 'deleted' && (
        <div className="flex flex-wrap gap-x-4">
          <SpendingSwitch customer={customer} pauses />
          <SpendingSwitch customer={customer} pauses={false} />
          <CustomerLink customer={customer} label="History" />
        </div>
      )}
    </section>
  );
}
