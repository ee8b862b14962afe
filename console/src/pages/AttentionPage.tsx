import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAttentionQueue } from '../api/reads';
import { AttentionCard } from '../components/Attention/AttentionCard';
import { EmptyState } from '../components/Common/EmptyState';
import { PagedList } from '../components/Common/PagedList';
import { PageFrame } from '../components/Common/PageFrame';
import { TransactionRow } from '../components/Transactions/TransactionRow';

const ALL_CLEAR = (
  <EmptyState
    icon={CircleCheck}
    title="Nothing needs attention"
    advice="Stuck orders and held payments appear here by themselves."
  />
);

export function AttentionPage(): ReactNode {
  return (
    <PageFrame title="Needs attention" summary="What only a person can decide, oldest first.">
      <PagedList query={useAttentionQueue()} whenEmpty={ALL_CLEAR}>
        {(item) => (
          <AttentionCard item={item}>{item.transaction && <TransactionRow receipt={item.transaction} />}</AttentionCard>
        )}
      </PagedList>
    </PageFrame>
  );
}
