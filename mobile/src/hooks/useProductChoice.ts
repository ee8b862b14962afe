import type { Product, Provider } from '@shikena/domain/catalogue';
import { useState } from 'react';

type ProductChoice = {
  provider?: Provider;
  /** The provider's first product, until another is chosen. */
  product?: Product;
  /** There is a choice of products, and the user has not made it. */
  undecided: boolean;
  chooseProvider(code: string): void;
  chooseProduct(code: string): void;
};

export function useProductChoice(providers: Provider[], firstProvider?: string): ProductChoice {
  const [providerCode, chooseProvider] = useState(firstProvider);
  const [productCode, chooseProduct] = useState<string>();
  const provider = providers.find(({ code }) => code === providerCode);
  const products = provider?.products ?? [];
  const chosen = products.find(({ code }) => code === productCode);
  return {
    provider,
    product: chosen ?? products[0],
    undecided: !chosen && products.length > 1,
    chooseProvider,
    chooseProduct,
  };
}
