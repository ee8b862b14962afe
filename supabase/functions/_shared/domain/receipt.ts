import type { Category } from './catalogue.ts';
import { totalOf, type Price } from './order.ts';

export type LabelledToken = { label: string; token: string };
export type ExamPin = { pin: string; serial?: string };

// Times are ISO 8601 with an offset. A field with nothing to say is left out, never null.
type Transaction = { id: string; reference: string; amountKobo: number; createdAt: string; settledAt?: string };

export type OrderReceipt = Transaction & {
  kind: 'order';
  /** A failed order is refunded in the same transaction, so no one ever sees it as merely failed. */
  status: 'processing' | 'pending' | 'success' | 'refunded';
  category: Category;
  provider: string;
  providerName: string;
  productCode: string;
  productName: string;
  recipient: string;
  quantity: number;
  feeKobo: number;
  validityDays?: number;
  customerName?: string;
  token?: string;
  units?: string;
  extraTokens?: LabelledToken[];
  /** Only on a receipt asked for by itself: lists never carry exam PINs. */
  pins?: ExamPin[];
  /** Why it was refunded, in our own plain words. */
  failure?: string;
  /** Still unanswered after 30 minutes, and now with an agent. */
  flagged?: true;
  /** What the same airtime or data costs now. Absent once the plan is withdrawn. */
  priceToday?: Price;
};

export type FundingReceipt = Transaction & {
  kind: 'funding';
  /** `expired`: no webhook came by `expiresAt`, though a later one still credits. `held`: an agent is checking it. */
  status: 'pending' | 'success' | 'failed' | 'expired' | 'held';
  channel: 'card' | 'transfer';
  expiresAt?: string;
};

export type Receipt = OrderReceipt | FundingReceipt;

/** A receipt and the balance as it stood at the same instant. */
export type ReceiptReply<Kind extends Receipt = Receipt> = { receipt: Kind; balanceKobo: number };

export function isOpen(receipt: Receipt): boolean {
  return receipt.status === 'processing' || receipt.status === 'pending';
}

/** All that a transaction moved, or would have moved. */
export function sumOf(receipt: Receipt): number {
  return receipt.kind === 'order' ? totalOf(receipt) : receipt.amountKobo;
}

/** True of a delivered exam order as a list or the phone's memory has it. */
export function lacksPins(receipt: Receipt): boolean {
  return receipt.kind === 'order' && receipt.category === 'exam' && receipt.status === 'success' && !receipt.pins;
}

/** Without its exam PINs, which go nowhere but the receipt's own screen. */
export function asListed(receipt: Receipt): Receipt {
  return receipt.kind === 'order' ? { ...receipt, pins: undefined } : receipt;
}
