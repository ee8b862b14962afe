import { daysUntil, isNearlyDue, type NameChange, type SavedDecoder, type Standing } from '@shikena/domain/decoders';
import { lagosDay } from '@shikena/domain/lagosTime';
import { formatNairaShort } from '@shikena/domain/money';
import { dateText, shortDateText } from './dates';
import { factsFrom, type Fact } from './facts';
import type { Status } from './statuses';

export function decoderTitle({ nickname, customerName, providerName }: SavedDecoder): string {
  return nickname ?? customerName ?? `${providerName} decoder`;
}

/** `Due in 3 days` or `Expired`. Nothing, where the vendor has said nothing. */
export function standingStatus(standing: Standing, now: number): Status | undefined {
  const { paymentPending, paidAt, status, dueDate } = standing;
  if (paymentPending) return { word: 'Payment pending', tone: 'warning' };
  if (paidAt) return { word: `Paid ${shortDateText(paidAt)}`, tone: 'brand' };
  if (status === 'suspended') return { word: 'Suspended', tone: 'danger' };
  if (status === 'expired' || (dueDate && daysUntil(dueDate, now) < 0)) return { word: 'Expired', tone: 'danger' };
  if (!dueDate) return status && { word: 'Active', tone: 'brand' };
  const days = daysUntil(dueDate, now);
  return {
    word: ['Due today', 'Due tomorrow'][days] ?? `Due in ${days} days`,
    tone: isNearlyDue(standing, now) ? 'warning' : 'brand',
  };
}

/** Says how far a standing can be trusted, unless the vendor gave it today. */
export function freshnessText({ paidAt, checkedAt }: Standing, now: number): string | undefined {
  if (paidAt) return 'New date to follow';
  return checkedAt && lagosDay(checkedAt) < lagosDay(now) ? `Checked ${shortDateText(checkedAt)}` : undefined;
}

export function subscriptionFacts({ bouquet, dueDate }: Pick<SavedDecoder, 'bouquet' | 'dueDate'>): Fact[] {
  return factsFrom([
    ['Bouquet', bouquet],
    ['Due date', dueDate && dateText(dueDate)],
  ]);
}

export function decoderFacts(decoder: SavedDecoder): Fact[] {
  const identity = factsFrom([
    ['Smartcard', decoder.number],
    // Without a nickname, the name is already the title.
    ['Name', decoder.nickname && decoder.customerName],
  ]);
  return [...identity, ...subscriptionFacts(decoder)];
}

export function renewLabel(renewalKobo?: number): string {
  return renewalKobo ? `Renew for ${formatNairaShort(renewalKobo)}` : 'Renew';
}

export function nameChangeText({ was, now }: NameChange): string {
  const before = was ? `Last time it was ${was}.` : 'Last time it had no name.';
  return `${before} ${now ? `Now it is ${now}.` : 'Now it has no name.'} Is it still the right decoder?`;
}
