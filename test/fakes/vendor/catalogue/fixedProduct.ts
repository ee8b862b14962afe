import type { Product } from '@shikena/domain/catalogue';
import { KOBO_PER_NAIRA } from '@shikena/domain/money';

/** `Compact + ExtraView` becomes `compact-extraview`. */
export function codeFor(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9.]+/g, '-');
}

export function fixedProduct(name: string, naira: number): Product {
  return { code: codeFor(name), name, pricing: 'fixed', priceKobo: naira * KOBO_PER_NAIRA };
}
