import type { AttentionItem } from '@shikena/domain/agentFiles';
import type { ReactNode } from 'react';
import { ATTENTION_WORDS, attentionFacts, paymentIn } from '../../wording/attention';
import { ActionRecord } from '../Common/ActionRecord';
import { FactList } from '../Common/FactList';
import { Tag } from '../Common/Tag';
import { WaitTag } from '../Common/WaitTag';
import { CustomerLink } from '../Customers/CustomerLink';
import { CloseItem } from './CloseItem';
import { CreditPayment } from './CreditPayment';

export function AttentionCard({ item, children }: { item: AttentionItem; children?: ReactNode }): ReactNode {
  const { title, advice } = ATTENTION_WORDS[item.kind];
  const payment = paymentIn(item);
  // An order has been waiting since it was paid for, not since it was flagged.
  const waiting = (item.kind === 'order_unanswered' && item.transaction) || item;
  return (
    <article aria-label={title} className="card grid gap-3">
      <div className="flex flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <h2 className="font-title text-heading">{title}</h2>
        {item.closedAt ? <Tag word="Closed" tone="muted" /> : <WaitTag since={waiting.createdAt} />}
        {!item.closedAt && <p className="w-full text-ink-muted">{advice}</p>}
      </div>
      <FactList facts={attentionFacts(item)} />
      {item.kind === 'webhook_unreadable' && (
        <details>
          <summary className="cursor-pointer py-3 text-strong text-ink-brand">What it said</summary>
          <pre className="rounded-control bg-wash-muted p-3 text-caption whitespace-pre-wrap">{item.details.body}</pre>
        </details>
      )}
      {children}
      <ActionRecord action={item.closing} />
      <div className="flex flex-wrap gap-x-3 gap-y-2 empty:hidden">
        {payment && item.creditable && <CreditPayment item={item} payment={payment} />}
        {!item.closedAt && <CloseItem item={item} />}
        <CustomerLink customer={item.customer} />
      </div>
    </article>
  );
}
