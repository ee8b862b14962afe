import type { TransactionFile } from '@shikena/domain/agentFiles';
import { formatNaira } from '@shikena/domain/money';
import { sumOf } from '@shikena/domain/receipt';
import type { ReactNode } from 'react';
import { statusOf } from '../../fromPhone';
import { transactionTitle } from '../../wording/transactions';
import { Tag } from '../Common/Tag';
import { OrderActions } from './OrderActions';

export function TransactionSummary({ transaction }: Pick<TransactionFile, 'transaction'>): ReactNode {
  return (
    <section aria-label="Summary" className="card grid gap-4">
      <div>
        <div className="flex items-center justify-between gap-3">
          <h2 className="font-title text-heading">{transactionTitle(transaction)}</h2>
          <Tag {...statusOf(transaction)} />
        </div>
        <p className="text-amount tracking-tight tabular-nums">{formatNaira(sumOf(transaction))}</p>
      </div>
      {transaction.kind === 'order' && <OrderActions order={transaction} customer={transaction.customer} />}
    </section>
  );
}
