import type { Category, Product } from '@shikena/domain/catalogue';
import type { ListedProvider } from '../../../../supabase/functions/_shared/partners/vendorContract.ts';
import { ELECTRICITY_PROVIDERS } from './electricity.ts';
import { EXAM_PROVIDERS } from './exams.ts';
import { AIRTIME_PROVIDERS, DATA_PROVIDERS } from './networks.ts';
import { TV_PROVIDERS } from './tv.ts';

/** One fake's own copy of the sample catalogue, which tests may change. */
export type Shelf = {
  providers: ListedProvider[];
  find(category: Category, provider: string, code: string | undefined): Product | undefined;
  add(category: Category, provider: string, product: Product): void;
  reprice(category: Category, provider: string, code: string, priceKobo: number): void;
  withdraw(category: Category, provider: string, code: string): void;
};

const SAMPLE_CATALOGUE = [
  ...AIRTIME_PROVIDERS,
  ...DATA_PROVIDERS,
  ...TV_PROVIDERS,
  ...ELECTRICITY_PROVIDERS,
  ...EXAM_PROVIDERS,
];

export function stockShelf(): Shelf {
  const providers = SAMPLE_CATALOGUE.map((provider) => ({ ...provider }));

  function listing(category: Category, provider: string): ListedProvider | undefined {
    return providers.find((listed) => listed.category === category && listed.code === provider);
  }

  function find(category: Category, provider: string, code: string | undefined): Product | undefined {
    return listing(category, provider)?.products.find((product) => product.code === code);
  }

  function replace(category: Category, provider: string, code: string, replacements: Product[]): void {
    const listed = listing(category, provider);
    if (!listed) throw new Error(`There is no ${category} provider ${provider}.`);
    listed.products = [...listed.products.filter((product) => product.code !== code), ...replacements];
  }

  return {
    providers,
    find,
    add: (category, provider, product) => replace(category, provider, product.code, [product]),
    withdraw: (category, provider, code) => replace(category, provider, code, []),
    reprice(category, provider, code, priceKobo) {
      const product = find(category, provider, code);
      if (!product) throw new Error(`${provider} has no ${category} product ${code}.`);
      replace(category, provider, code, [{ ...product, priceKobo }]);
    },
  };
}
