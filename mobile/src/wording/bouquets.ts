import type { Bouquet, Period, Reception, TvPackage } from '@shikena/domain/bouquets';
import { formatNairaShort } from '@shikena/domain/money';

export const RECEPTION_NAMES: Record<Reception, string> = { antenna: 'Antenna', dish: 'Dish' };

export const PERIOD_NAMES: Record<Period, string> = {
  week: 'Weekly',
  month: 'Monthly',
  quarter: 'Quarterly',
  year: 'Yearly',
};

export function differenceText(differenceKobo: number | null): string | undefined {
  if (differenceKobo === null) return undefined;
  if (differenceKobo === 0) return 'Same as now';
  return `${formatNairaShort(Math.abs(differenceKobo))} ${differenceKobo > 0 ? 'more' : 'less'}`;
}

/** `₦9,500 a month · ₦3,500 more`. */
export function rateText({ priceKobo, period }: TvPackage, differenceKobo: number | null): string {
  const price = formatNairaShort(priceKobo);
  return [period ? `${price} a ${period}` : price, differenceText(differenceKobo)].filter(Boolean).join(' · ');
}

export function addOnsText({ addOns = [] }: TvPackage): string {
  return addOns.join(' + ') || 'No add-on';
}

/** What a package's add-ons put on the price of its bouquet. */
export function surchargeText(offered: TvPackage, { packages: [plainest] }: Bouquet): string | undefined {
  return offered === plainest ? undefined : `+${formatNairaShort(offered.priceKobo - plainest.priceKobo)}`;
}

/** The line under a bouquet's name, for the package whose price is shown. */
export function packageNote(shown: TvPackage, { packages }: Bouquet): string | undefined {
  if (shown.addOns?.length) return `With ${addOnsText(shown)}`;
  return packages.length > 1 ? 'Add-ons available' : undefined;
}
