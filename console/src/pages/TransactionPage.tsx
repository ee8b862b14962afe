import type { ReactNode } from 'react';
import { useTransactionFile } from '../api/reads';
import { AttentionCard } from '../components/Attention/AttentionCard';
import { Awaiting } from '../components/Common/Awaiting';
import { PageFrame, WithAside } from '../components/Common/PageFrame';
import { CustomerCard } from '../components/Customers/CustomerCard';
import { Ledger } from '../components/Transactions/Ledger';
import { Particulars } from '../components/Transactions/Particulars';
import { Timeline } from '../components/Transactions/Timeline';
import { TransactionSummary } from '../components/Transactions/TransactionSummary';

export function TransactionPage({ id }: { id: string }): ReactNode {
  return (
    <PageFrame title="Transaction" goesBack>
      <Awaiting query={useTransactionFile(id)}>
        {(file) => (
          <WithAside
            aside={
              <>
                <Timeline file={file} />
                <Ledger entries={file.ledger} />
                <CustomerCard customer={file.transaction.customer} />
              </>
            }
          >
            <TransactionSummary transaction={file.transaction} />
            {file.attention
              .filter(({ closedAt, creditable }) => !closedAt || creditable)
              .map((item) => (
                <AttentionCard key={item.id} item={item} />
              ))}
            <Particulars file={file} />
          </WithAside>
        )}
      </Awaiting>
    </PageFrame>
  );
}
