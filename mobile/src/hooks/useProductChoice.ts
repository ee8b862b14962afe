import type { Product, Provider } from '@shikena/domain/catalogue';
import { useState } from 'react';

type ProductChoice = {
  provider?: Provider;
  /** The provider's first product, until another is chosen. */
  product?: Product;
  chooseProvider(code: string): void;
  chooseProduct(code: string): void;
};

export function useProductChoice(providers: Provider[], firstProvider?: string): ProductChoice {
  const [providerCode, chooseProvider] = useState(firstProvider);
  const [productCode, chooseProduct] = useState<string>();
  const provider = providers.find(({ code }) => code === providerCode);
  const product = provider?.products.find(({ code }) => code === productCode) ?? provider?.products[0];
  return { provider, product, chooseProvider, chooseProduct };
}
