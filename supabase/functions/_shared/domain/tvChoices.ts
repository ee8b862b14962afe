import type { Bouquet, TvPackage } from './bouquets.ts';
import type { Decoder } from './decoders.ts';
import type { Choice } from './draft.ts';
import { MOST_TV_MONTHS } from './order.ts';
import type { ProductTerms, Verification } from './verification.ts';

function tvChoice(
  { provider, providerName, number }: Decoder,
  { id, customerName }: Verification,
  { productCode, quantity, ...shown }: ProductTerms & { quantity: number; amountKobo: number },
): Choice {
  const item = { category: 'tv', provider, productCode, recipient: number, quantity, verificationId: id } as const;
  return { ...shown, item, providerName, customerName };
}

/** One more period at the amount that Verify gave, whatever the list price. Null where it gave none. */
export function renewalChoice(decoder: Decoder, verification: Verification): Choice | null {
  const { renewal, renewalKobo } = verification;
  if (!renewal || !renewalKobo) return null;
  return tvChoice(decoder, verification, { ...renewal, quantity: 1, amountKobo: renewalKobo });
}

export function mostPeriodsOf({ maxQuantity = 1 }: TvPackage): number {
  return Math.min(maxQuantity, MOST_TV_MONTHS);
}

/** Whether there is anything left to ask once this bouquet is picked. */
export function hasOptions({ packages }: Bouquet): boolean {
  return packages.length > 1 || mostPeriodsOf(packages[0]) > 1;
}

export function packageChoice(
  decoder: Decoder,
  verification: Verification,
  chosen: TvPackage,
  quantity: number,
): Choice {
  const { code: productCode, name: productName, validityDays, priceKobo } = chosen;
  const amountKobo = priceKobo * quantity;
  return tvChoice(decoder, verification, { productCode, productName, validityDays, quantity, amountKobo });
}
