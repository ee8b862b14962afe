import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFindings } from '../../api/reads';
import { AttentionCard } from '../Attention/AttentionCard';
import { EmptyState } from '../Common/EmptyState';
import { PagedList } from '../Common/PagedList';
import { CustomerCard } from '../Customers/CustomerCard';
import { TransactionRow } from '../Transactions/TransactionRow';

const NO_MATCH = (
  <EmptyState
    icon={SearchX}
    tone="muted"
    title="Nothing matches"
    advice="Enter the whole of a reference, number or email."
  />
);

export function SearchResults({ sought }: { sought: string }): ReactNode {
  const findings = useFindings(sought);
  const { customers = [], attention = [] } = findings.data?.pages[0] ?? {};
  // The others are on their transaction's own page.
  const looseItems = attention.filter(({ transaction }) => !transaction);
  return (
    <>
      {customers.map((customer) => (
        <CustomerCard key={customer.id} customer={customer} />
      ))}
      {looseItems.map((item) => (
        <AttentionCard key={item.id} item={item} />
      ))}
      <PagedList query={findings} whenEmpty={customers.length + looseItems.length === 0 && NO_MATCH}>
        {(row) => <TransactionRow receipt={row} customer={row.customer} />}
      </PagedList>
    </>
  );
}
