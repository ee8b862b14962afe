import { z } from 'zod/v3';
import type { Draft } from './draft.ts';
import { daysBetween, lagosDay } from './lagosTime.ts';
import { isOpen, type Receipt } from './receipt.ts';
import type { AccountDetails } from './verification.ts';

export type Decoder = { provider: string; providerName: string; number: string };

/** How a decoder's subscription stands. */
export type Standing = Pick<AccountDetails, 'status' | 'dueDate'> & {
  /** When the vendor gave the status and due date. */
  checkedAt?: string;
  /** Takes their place from a payment until the vendor's answer shows it. */
  paidAt?: string;
  paymentPending?: boolean;
};

export type SavedDecoder = Decoder &
  Standing &
  Pick<AccountDetails, 'bouquet' | 'renewalKobo'> & {
    id: string;
    nickname?: string;
    reminders: boolean;
    /** The name under which it was last paid for, whatever the vendor has said since. */
    customerName?: string;
  };

export type NameChange = { was?: string; now?: string };

const LONGEST_NICKNAME = 30;
const REMINDER_DAYS = { before: 3, after: 7 };

/** An empty nickname takes it away. */
export const nicknameSchema = z.object({
  nickname: z
    .string()
    .trim()
    .refine((nickname) => [...nickname].length <= LONGEST_NICKNAME, `Use at most ${LONGEST_NICKNAME} characters.`),
});

/** In Lagos days. Negative once the due date has passed. */
export function daysUntil(dueDate: string, now: number): number {
  return daysBetween(lagosDay(now), dueDate);
}

export function isNearlyDue({ dueDate }: Standing, now: number): boolean {
  if (!dueDate) return false;
  const days = daysUntil(dueDate, now);
  return days <= REMINDER_DAYS.before && days >= -REMINDER_DAYS.after;
}

/** Those that get a card on Home. */
export function decodersToRenew(decoders: SavedDecoder[], now: number): SavedDecoder[] {
  return decoders.filter((decoder) => decoder.reminders && !decoder.paymentPending && isNearlyDue(decoder, now));
}

function isPaidBy(decoder: Decoder, order: { category: string; provider: string; recipient?: string }): boolean {
  return order.category === 'tv' && order.provider === decoder.provider && order.recipient === decoder.number;
}

/** Stops a decoder looking due the moment that it is paid for, even if the signal goes before Home reloads. */
export function withPayment(decoders: SavedDecoder[], receipt: Receipt): SavedDecoder[] {
  return decoders.map((decoder) => {
    if (receipt.kind !== 'order' || !isPaidBy(decoder, receipt)) return decoder;
    if (receipt.status !== 'success') return { ...decoder, paymentPending: isOpen(receipt) };
    const { id, provider, providerName, number, nickname, reminders } = decoder;
    const { customerName, productName: bouquet, settledAt: paidAt } = receipt;
    return { id, provider, providerName, number, nickname, reminders, customerName, bouquet, paidAt };
  });
}

// Billing systems recase and respace a name without meaning anything by it.
function comparable(name: string = ''): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s.,]/g, '');
}

/** A saved decoder that now bears another name may have been sold or swapped. */
export function nameChangeIn({ item, customerName }: Draft, decoders: SavedDecoder[]): NameChange | null {
  const saved = decoders.find((decoder) => isPaidBy(decoder, item));
  if (!saved || comparable(saved.customerName) === comparable(customerName)) return null;
  return { was: saved.customerName, now: customerName };
}
