import type { ChaosCounts } from '../fakes/vendor/control.ts';
import type { Evidence } from './audit/evidence.ts';
import type { Purchase } from './purchase.ts';

function countsOf(names: string[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const name of names.toSorted()) counts[name] = (counts[name] ?? 0) + 1;
  return counts;
}

/** What the run went through, to show that no violations is not for want of trying. */
export function summaryOf(evidence: Evidence, purchases: Purchase[], chaos: ChaosCounts): string {
  const { orders, payments } = evidence;
  const refusals = purchases.flatMap(({ heard }) => heard.flatMap((word) => ('refused' in word ? [word.refused] : [])));
  const recovered = purchases.filter(({ lostReplies }) => lostReplies > 0);
  const lines: Record<string, Record<string, number>> = {
    Orders: countsOf(orders.map(({ toDeliver }) => toDeliver.category)),
    Outcomes: countsOf(orders.map(({ status }) => status)),
    Faults: { ...chaos.byKind, stoppedBeforeSending: orders.length - chaos.orders },
    Refusals: countsOf(refusals),
    'Lost replies': countsOf(recovered.map(({ hasOrder }) => (hasOrder ? 'order found' : 'not charged'))),
    Payments: countsOf(payments.map(({ channel }) => channel)),
  };
  return Object.entries(lines)
    .map(
      ([title, counts]) =>
        `${title}: ${Object.entries(counts)
          .map((count) => count.join(' '))
          .join(', ')}`,
    )
    .join('\n');
}
