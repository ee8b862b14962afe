import type { Product } from '@shikena/domain/catalogue';
import { MOST_TV_MONTHS } from '@shikena/domain/order';
import type { ListedProvider } from '../../../../supabase/functions/_shared/partners/vendorContract.ts';
import { codeFor, fixedProduct } from './fixedProduct.ts';

type Period = NonNullable<Product['period']>;
type Priced = [name: string, naira: number];

export const PERIOD_DAYS: Record<Period, number> = { week: 7, month: 30, quarter: 90, year: 365 };

/** What a decoder is subscribed to when the fake first meets it. */
export const USUAL_TV_CODES: Partial<Record<string, { plain: string; withAddOn: string }>> = {
  dstv: { plain: 'compact', withAddOn: 'compact-extraview' },
  gotv: { plain: 'jolli', withAddOn: 'jolli-movies' },
  startimes: { plain: 'basic-antenna-monthly', withAddOn: 'basic-dish-monthly-chinese' },
};

function subscription(bouquet: string, period: Period, [name, naira]: Priced, addOns: Priced[] = []): Product {
  const addOnNames = addOns.map(([addOn]) => addOn);
  const total = addOns.reduce((sum, [, addOnNaira]) => sum + addOnNaira, naira);
  const product = fixedProduct([name, ...addOnNames].join(' + '), total);
  return { ...product, bouquet, addOns: addOnNames, period, validityDays: PERIOD_DAYS[period] };
}

function byTheMonth(bouquet: Priced, addOns?: Priced[]): Product {
  return { ...subscription(bouquet[0], 'month', bouquet, addOns), maxQuantity: MOST_TV_MONTHS };
}

const DSTV_BOUQUETS = {
  Padi: 4_400,
  Yanga: 6_000,
  Confam: 11_000,
  Compact: 19_000,
  'Compact Plus': 30_000,
  Premium: 44_500,
};
const EXTRA_VIEW: Priced = ['ExtraView', 6_000];
const FRENCH_TOUCH: Priced = ['French Touch', 7_000];
const INDIAN: Priced = ['Indian', 14_900];
const MOVIES: Priced = ['Movies', 3_500];
const DSTV_ADD_ON_SETS = [
  [],
  [EXTRA_VIEW],
  [MOVIES],
  [FRENCH_TOUCH],
  [INDIAN],
  [FRENCH_TOUCH, EXTRA_VIEW],
  [INDIAN, EXTRA_VIEW],
];
const DSTV = Object.entries(DSTV_BOUQUETS).flatMap((bouquet) =>
  DSTV_ADD_ON_SETS.map((addOns) => byTheMonth(bouquet, addOns)),
);

const GOTV = [
  byTheMonth(['Smallie', 1_900]),
  subscription('Smallie', 'quarter', ['Smallie Quarterly', 5_100]),
  subscription('Smallie', 'year', ['Smallie Yearly', 15_000]),
  byTheMonth(['Jinja', 3_900]),
  ...[[], [MOVIES]].map((addOns) => byTheMonth(['Jolli', 5_800], addOns)),
  byTheMonth(['Max', 8_500]),
  byTheMonth(['Supa', 11_400]),
  byTheMonth(['Supa Plus', 16_800]),
];

function startimes(
  bouquet: string,
  reception: 'antenna' | 'dish',
  monthNaira: number,
  weekNaira: number,
  addOn?: Priced,
): Product[] {
  const name = `${bouquet} ${reception === 'dish' ? 'Dish' : 'Antenna'}`;
  const monthly: Priced = [`${name} Monthly`, monthNaira];
  return [
    subscription(bouquet, 'week', [`${name} Weekly`, weekNaira]),
    subscription(bouquet, 'month', monthly),
    ...(addOn ? [subscription(bouquet, 'month', monthly, [addOn])] : []),
  ].map((product) => ({ ...product, reception }));
}

const STARTIMES = [
  startimes('Nova', 'antenna', 2_100, 700),
  startimes('Basic', 'antenna', 4_000, 1_400),
  startimes('Classic', 'antenna', 6_000, 2_000),
  startimes('Super', 'antenna', 9_500, 3_200),
  startimes('Nova', 'dish', 2_100, 700),
  startimes('Basic', 'dish', 5_100, 1_700, ['Chinese', 4_000]),
  startimes('Classic', 'dish', 7_400, 2_500),
  startimes('Super', 'dish', 9_800, 3_300),
].flat();

function tvProvider(name: string, bouquets: Product[], numberHelp: string): ListedProvider {
  const renewal: Product = { code: 'renew', name: 'Renewal', pricing: 'renewal' };
  const products = [renewal, ...bouquets].map((product) => ({ ...product, needsVerification: true }));
  return { category: 'tv', code: codeFor(name), name, numberHelp, products };
}

export const TV_PROVIDERS: ListedProvider[] = [
  tvProvider(
    'DStv',
    DSTV,
    'The smartcard number has 10 or 11 digits. Look on the card, or on the sticker under the decoder.',
  ),
  tvProvider('GOtv', GOTV, 'The IUC number has 10 digits. Look on the red sticker under the decoder.'),
  tvProvider(
    'Startimes',
    STARTIMES,
    'The smartcard number has 11 digits. Look on the back of the card in the decoder.',
  ),
];
