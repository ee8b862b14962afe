import type { Receipt } from '@shikena/domain/receipt';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { EmptyState } from '../Common/EmptyState';
import { Section } from '../Common/Section';
import { TransactionRow } from '../Services/TransactionRow';

export function LatestTransactions({ transactions }: { transactions: Receipt[] }): ReactNode {
  return (
    <Section title="Recent transactions">
      {transactions.map((receipt) => (
        <TransactionRow key={receipt.id} receipt={receipt} />
      ))}
      {transactions.length === 0 && (
        <EmptyState
          icon={ReceiptText}
          title="No transactions yet"
          message="Fund your wallet to make your first purchase."
        />
      )}
    </Section>
  );
}
