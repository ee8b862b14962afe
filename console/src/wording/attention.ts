import type { AttentionItem, ReportedPayment } from '@shikena/domain/agentFiles';
import { formatNaira } from '@shikena/domain/money';
import { factsFrom, type Fact } from '../fromPhone';

type Words = { title: string; advice: string; subjectLabel?: string };

export const ATTENTION_WORDS: Record<AttentionItem['kind'], Words> = {
  order_unanswered: {
    title: 'No answer in 30 minutes',
    advice: 'The customer has paid and is waiting. Check the order with the vendor, or refund it.',
  },
  delivered_after_refund: {
    title: 'Delivered after its refund',
    advice:
      'The customer has both the goods and the money, and is not charged again. Take the loss up with the vendor.',
  },
  failed_after_delivery: {
    title: 'Called failed after delivery',
    advice: 'The vendor has changed its answer. Ask the customer whether it arrived.',
  },
  low_float: {
    title: 'Our balance with the vendor ran out',
    advice: 'Every order fails, and is refunded, until it is topped up.',
    subjectLabel: 'Day',
  },
  payment_mismatch: {
    title: 'Payment differs from its funding',
    advice: 'What the gateway reported is not what the funding asked for, so it was held.',
    subjectLabel: 'Gateway reference',
  },
  payment_unknown: {
    title: 'Payment with no owner',
    advice: 'Money arrived for an account or a reference that we do not know. Ask the gateway who sent it.',
    subjectLabel: 'Gateway reference',
  },
  payment_reversed: {
    title: 'Payment taken back',
    advice: 'The gateway reversed this payment. Any credit for it stands, so take it up with the gateway.',
    subjectLabel: 'Gateway reference',
  },
  webhook_unreadable: {
    title: 'Unreadable message from the gateway',
    advice: 'It was signed, and may be about money. Compare it with the gateway’s own records.',
  },
  account_reused: {
    title: 'Account number issued twice',
    advice: 'The gateway gave this customer another customer’s number, so we hid it. Ask the gateway for a new one.',
    subjectLabel: 'Account number',
  },
  balance_at_deletion: {
    title: 'Leaving with money in the wallet',
    advice: 'This customer asked us to delete their account. Arrange to pay them: they hold the claim reference.',
    subjectLabel: 'Claim reference',
  },
};

export function paymentIn(item: AttentionItem): ReportedPayment | undefined {
  return 'details' in item && 'currency' in item.details ? item.details : undefined;
}

export function paymentText({ amountKobo, currency }: ReportedPayment): string {
  return currency === 'NGN' ? formatNaira(amountKobo) : formatNaira(amountKobo).replace('₦', () => `${currency} `);
}

export function attentionFacts(item: AttentionItem): Fact[] {
  // A transaction shows its own reference.
  const subjectLabel = item.transaction ? '' : (ATTENTION_WORDS[item.kind].subjectLabel ?? '');
  const payment = paymentIn(item);
  return factsFrom([
    [subjectLabel, subjectLabel && item.subject],
    ['Gateway reported', payment && paymentText(payment)],
    ['Paid into account', payment?.accountNumber],
    [
      'Balance when they asked',
      item.kind === 'balance_at_deletion' ? formatNaira(item.details.balanceKobo) : undefined,
    ],
  ]);
}
