import { formatNairaShort } from '@shikena/domain/money';
import { sumOf, type FundingReceipt, type OrderReceipt, type Receipt } from '@shikena/domain/receipt';
import type { Tone } from '../theme/colours';
import { timeText } from './dates';
import { SERVICE_WORDS } from './purchases';

export type Status = { word: string; tone: Tone };
type News = { headline: string; explanation?: string };

const STATUSES: Record<Receipt['status'], Status> = {
  success: { word: 'Successful', tone: 'success' },
  processing: { word: 'Pending', tone: 'warning' },
  pending: { word: 'Pending', tone: 'warning' },
  held: { word: 'In review', tone: 'warning' },
  refunded: { word: 'Refunded', tone: 'danger' },
  failed: { word: 'Failed', tone: 'danger' },
  expired: { word: 'Not paid', tone: 'muted' },
};

export function statusOf(receipt: Receipt): Status {
  return STATUSES[receipt.status];
}

function orderNews(order: OrderReceipt): News {
  const total = formatNairaShort(sumOf(order));
  const words = SERVICE_WORDS[order.category];
  if (order.status === 'success') return { headline: words.delivered, explanation: words.advice?.(order) };
  if (order.status === 'refunded') {
    return { headline: `Failed. ${total} is back in your wallet`, explanation: order.failure };
  }
  return order.flagged
    ? {
        headline: 'Support has your order',
        explanation: `${order.providerName} has not answered in 30 minutes. Our team will see it delivered, or return your ${total}.`,
      }
    : {
        headline: `Waiting for ${order.providerName}`,
        explanation: `Do not buy it again. We check every 2 minutes and will tell you. If it fails, ${total} returns to your wallet by itself.`,
      };
}

function fundingNews({ status, expiresAt }: FundingReceipt): News {
  const news: Record<FundingReceipt['status'], News> = {
    success: { headline: 'Wallet funded' },
    pending: {
      headline: 'Waiting for your payment',
      explanation: `Once you have paid, your balance updates by itself.${expiresAt ? ` Unpaid, this closes at ${timeText(expiresAt)}.` : ''}`,
    },
    failed: {
      headline: 'The payment did not go through',
      explanation: 'If your bank confirms it later, we will still add it to your wallet.',
    },
    expired: {
      headline: 'No payment arrived',
      explanation: 'If you did pay, we will add it to your wallet as soon as your bank confirms it.',
    },
    held: {
      headline: 'We are checking this payment',
      explanation: 'What arrived differs from what was asked for. Our team has it, and your money is safe.',
    },
  };
  return news[status];
}

/** What happened, and what happens next. */
export function newsOf(receipt: Receipt): News {
  return receipt.kind === 'order' ? orderNews(receipt) : fundingNews(receipt);
}
