import type { AgentAction, AttentionItem, TransactionFile } from '@shikena/domain/agentFiles';
import type { VendorCheck } from '@shikena/domain/agentRequests';
import type { Receipt } from '@shikena/domain/receipt';
import { purchaseTitle, statusOf, type Tone } from '../fromPhone';
import { ATTENTION_WORDS } from './attention';
import { deedText } from './people';

type TimelineEvent = { at: string; title: string; detail?: string; tone: Tone };

export function transactionTitle(receipt: Receipt): string {
  return receipt.kind === 'order' ? purchaseTitle(receipt) : `Funding by ${receipt.channel}`;
}

export function checkText({ vendorSays, status }: VendorCheck): string {
  if (status === 'success') return 'This order was delivered, and the customer has been told.';
  if (status === 'refunded') return 'The money is back in the customer’s wallet.';
  if (vendorSays === 'delivered') return 'The vendor calls it delivered, but has not sent every token or PIN.';
  return vendorSays === 'accepted' ? 'The vendor is still working on it.' : 'The vendor has no record of this order.';
}

function startOf({ kind, createdAt }: Receipt): TimelineEvent {
  return { at: createdAt, title: kind === 'order' ? 'Paid from the wallet' : 'Started', tone: 'muted' };
}

function troubleOf({ kind, createdAt, closing }: AttentionItem): TimelineEvent[] {
  const raised: TimelineEvent = {
    at: createdAt,
    title: 'Flagged',
    detail: ATTENTION_WORDS[kind].title,
    tone: 'warning',
  };
  return closing
    ? [raised, { at: closing.at, title: deedText(closing), detail: closing.note, tone: 'muted' }]
    : [raised];
}

function endOf(receipt: Receipt, refund?: AgentAction): TimelineEvent[] {
  if (!receipt.settledAt) return [];
  const { word, tone } = statusOf(receipt);
  const failure = receipt.kind === 'order' ? receipt.failure : undefined;
  return [{ at: receipt.settledAt, title: refund ? deedText(refund) : word, detail: refund?.note ?? failure, tone }];
}

export function happeningsIn({ transaction, attention, refund }: TransactionFile): TimelineEvent[] {
  return [startOf(transaction), ...endOf(transaction, refund), ...attention.flatMap(troubleOf)].sort(
    (first, second) => Date.parse(first.at) - Date.parse(second.at),
  );
}
