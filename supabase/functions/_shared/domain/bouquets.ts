import type { Product } from './catalogue.ts';
import type { AccountDetails } from './verification.ts';

/** A bouquet with one set of add-ons, for one reception and period. */
export type TvPackage = Product & { priceKobo: number };

/** Its packages run from the cheapest, which is the one with no add-on. */
export type Bouquet = { name: string; packages: [TvPackage, ...TvPackage[]] };

export type Period = NonNullable<Product['period']>;
export type Reception = NonNullable<Product['reception']>;

/** Which part of a provider's list is in sight. */
export type BouquetFilter = { reception?: Reception; period?: Period };

const RECEPTIONS: Reception[] = ['antenna', 'dish'];
const PERIODS: Period[] = ['week', 'month', 'quarter', 'year'];

/** Cheapest first. */
export function packagesAmong(products: Product[]): TvPackage[] {
  return products
    .filter((product): product is TvPackage => product.pricing === 'fixed')
    .sort((first, second) => first.priceKobo - second.priceKobo);
}

// A package that names no reception or period shows under each, so that nothing on sale is out of reach.
function fits(offered: TvPackage, { reception, period }: BouquetFilter): boolean {
  return (offered.reception ?? reception) === reception && (offered.period ?? period) === period;
}

export function receptionsAmong(packages: TvPackage[]): Reception[] {
  return RECEPTIONS.filter((reception) => packages.some((offered) => offered.reception === reception));
}

export function periodsAmong(packages: TvPackage[], reception?: Reception): Period[] {
  return PERIODS.filter((period) => packages.some((offered) => offered.period && fits(offered, { reception, period })));
}

/** The nearest thing to the wanted filter that the provider sells. */
export function offeredFilter(packages: TvPackage[], wanted: BouquetFilter = {}): BouquetFilter {
  const receptions = receptionsAmong(packages);
  const reception = receptions.find((offered) => offered === wanted.reception) ?? receptions[0];
  const periods = periodsAmong(packages, reception);
  return { reception, period: periods.find((offered) => offered === (wanted.period ?? 'month')) ?? periods[0] };
}

/** Gathers packages under their bouquets, and keeps their order. */
export function bouquetsAmong(packages: TvPackage[], filter: BouquetFilter): Bouquet[] {
  const bouquets = new Map<string, Bouquet>();
  for (const offered of packages.filter((each) => fits(each, filter))) {
    const name = offered.bouquet ?? offered.name;
    const bouquet = bouquets.get(name);
    if (bouquet) bouquet.packages.push(offered);
    else bouquets.set(name, { name, packages: [offered] });
  }
  return [...bouquets.values()];
}

function addOnsOf(offered?: TvPackage): string {
  return [...(offered?.addOns ?? [])].sort().join();
}

/** A change of bouquet keeps the add-ons where it can: dropping ExtraView unasked would darken a second TV. */
export function likeliestPackage({ packages }: Bouquet, current?: TvPackage): TvPackage {
  return packages.find((offered) => addOnsOf(offered) === addOnsOf(current)) ?? packages[0];
}

export function currentPackage(packages: TvPackage[], { productCode, bouquet }: AccountDetails): TvPackage | undefined {
  return packages.find(({ code, name }) =>
    productCode ? code === productCode : name.toLowerCase() === bouquet?.toLowerCase(),
  );
}

/** How much more a package costs than the customer pays now. Null unless both are known to be for the same period. */
export function differenceKobo(offered: TvPackage, packages: TvPackage[], details: AccountDetails): number | null {
  const current = currentPackage(packages, details);
  const paysKobo = details.renewalKobo ?? current?.priceKobo;
  const samePeriod = (current ? [current] : packages).every(({ period }) => period === offered.period);
  return paysKobo && samePeriod ? offered.priceKobo - paysKobo : null;
}
