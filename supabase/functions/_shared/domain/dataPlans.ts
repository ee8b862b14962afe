import type { Product } from './catalogue.ts';
import { KOBO_PER_NAIRA, parseNaira } from './money.ts';
import { visibleText } from './typedText.ts';

const MB_PER_GB = 1024;

export type DataPlan = Product & { priceKobo: number };

/** Ranges, because networks sell everything from one night to a year. */
const DAYS_BY_VALIDITY = {
  all: [0, Infinity],
  daily: [1, 6],
  weekly: [7, 20],
  monthly: [21, 45],
  longer: [46, Infinity],
} as const;

export type Validity = keyof typeof DAYS_BY_VALIDITY;

function matches(plan: DataPlan, search: string): boolean {
  const [, number, unit] = /^(\d*\.?\d+)\.?\s*([mgt])?b?$/.exec(search) ?? [];
  const price = parseNaira(search);
  if (number === undefined && !price.ok) {
    const words = `${plan.name} ${plan.restriction ?? ''} ${plan.validityDays ?? ''} days`
      .toLowerCase()
      .split(/[\s(]+/);
    return search
      .replace(/(\d)\s+(?=[mgt]b)/g, '$1')
      .split(/\s+/)
      .every((part) => words.some((word) => word.startsWith(part)));
  }
  // A bare number may be a size in any unit, or a price.
  const sizes = {
    m: plan.sizeMb ?? NaN,
    g: (plan.sizeMb ?? NaN) / MB_PER_GB,
    t: (plan.sizeMb ?? NaN) / MB_PER_GB ** 2,
  };
  const isSize = Object.entries(sizes).some(
    ([inUnit, size]) => inUnit === (unit ?? inUnit) && Math.abs(size / Number(number) - 1) < 0.005,
  );
  return isSize || (price.ok && plan.priceKobo === price.value);
}

/** The plans that last that long and match a search by size (`1.5GB`), price (`₦1,000`) or name. */
export function plansMatching(products: Product[], validity: Validity, searchText: string): DataPlan[] {
  const [fewestDays, mostDays] = DAYS_BY_VALIDITY[validity];
  const search = visibleText(searchText).toLowerCase();
  return products
    .filter((product): product is DataPlan => product.priceKobo !== undefined)
    .filter(({ validityDays = 0 }) => validityDays >= fewestDays && validityDays <= mostDays)
    .filter((plan) => matches(plan, search));
}

/** To the nearest naira. */
export function koboPerGb({ priceKobo, sizeMb }: DataPlan): number | null {
  return sizeMb ? Math.round((priceKobo * MB_PER_GB) / sizeMb / KOBO_PER_NAIRA) * KOBO_PER_NAIRA : null;
}

/** The cheapest gigabyte among plans that work on anything at any hour, where there are two or more to compare. */
export function bestValueAmong(plans: DataPlan[]): DataPlan | undefined {
  const [best, runnerUp] = plans
    .filter((plan) => plan.sizeMb && !plan.restriction)
    .sort((first, second) => (koboPerGb(first) ?? 0) - (koboPerGb(second) ?? 0));
  return runnerUp && best;
}

/** `500MB`, `1.5GB` or `1TB`, as networks write it. */
export function sizeText(sizeMb: number): string {
  const steps = sizeMb >= MB_PER_GB ** 2 ? 2 : Number(sizeMb >= MB_PER_GB);
  return `${Number((sizeMb / MB_PER_GB ** steps).toFixed(2))}${['MB', 'GB', 'TB'][steps]}`;
}
