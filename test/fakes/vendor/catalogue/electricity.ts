import type { ListedProvider } from '../../../../supabase/functions/_shared/partners/vendorContract.ts';
import { codeFor } from './fixedProduct.ts';

const COMPANIES = [
  'Aba',
  'Abuja',
  'Benin',
  'Eko',
  'Enugu',
  'Ibadan',
  'Ikeja',
  'Jos',
  'Kaduna',
  'Kano',
  'Port Harcourt',
  'Yola',
];

export const ELECTRICITY_PROVIDERS: ListedProvider[] = COMPANIES.map((company) => ({
  category: 'electricity',
  code: codeFor(company),
  name: `${company} Electricity`,
  numberHelp: 'A meter number is printed on the front of the meter. A postpaid account number is on the bill.',
  products: [
    { code: 'prepaid', name: 'Prepaid', pricing: 'open', needsVerification: true, delivers: 'token' },
    { code: 'postpaid', name: 'Postpaid', pricing: 'open', needsVerification: true },
  ],
}));
