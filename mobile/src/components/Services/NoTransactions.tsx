import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { EmptyState } from '../Common/EmptyState';

export function NoTransactions(): ReactNode {
  return (
    <EmptyState
      icon={ReceiptText}
      title="No transactions yet"
      message="Fund your wallet to make your first purchase."
    />
  );
}
