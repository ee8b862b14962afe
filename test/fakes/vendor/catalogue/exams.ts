import type { Product } from '@shikena/domain/catalogue';
import { MOST_EXAM_PINS } from '@shikena/domain/order';
import type { ListedProvider } from '../../../../supabase/functions/_shared/partners/vendorContract.ts';
import { fixedProduct } from './fixedProduct.ts';

function pinProduct(name: string, naira: number): Product {
  return { ...fixedProduct(name, naira), maxQuantity: MOST_EXAM_PINS, delivers: 'pins' };
}

export const EXAM_PROVIDERS: ListedProvider[] = [
  { category: 'exam', code: 'waec', name: 'WAEC', products: [pinProduct('Result checker', 5_350)] },
  { category: 'exam', code: 'neco', name: 'NECO', products: [pinProduct('Result token', 2_100)] },
  {
    category: 'exam',
    code: 'jamb',
    name: 'JAMB',
    numberHelp: 'The profile code has 10 characters. JAMB sent it by SMS to the candidate’s phone.',
    products: [
      { ...pinProduct('UTME', 7_200), needsVerification: true },
      { ...pinProduct('Direct Entry', 5_700), needsVerification: true },
    ],
  },
];
