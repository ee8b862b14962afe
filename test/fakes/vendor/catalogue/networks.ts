import { AIRTIME_CODE, type Product } from '@shikena/domain/catalogue';
import { NETWORK_NAMES, NETWORKS, type Network } from '@shikena/domain/phone';
import type { ListedProvider } from '../../../../supabase/functions/_shared/partners/vendorContract.ts';
import { fixedProduct } from './fixedProduct.ts';

const MB_PER_GB = 1024;
const VALIDITY_NAMES = {
  1: 'Daily',
  2: '2-Day',
  3: '3-Day',
  7: 'Weekly',
  30: 'Monthly',
  60: '2-Month',
  90: '3-Month',
  180: '6-Month',
  365: 'Yearly',
};
const RESTRICTION_NAMES = { night: 'Night', social: 'Social', router: 'Router' };

type Plan = [
  size: `${number}${'MB' | 'GB'}`,
  days: keyof typeof VALIDITY_NAMES,
  naira: number,
  restriction?: Product['restriction'],
];

const PLANS: Record<Network, Plan[]> = {
  mtn: [
    ['110MB', 1, 100],
    ['230MB', 1, 200],
    ['500MB', 1, 350],
    ['1GB', 1, 500],
    ['1.5GB', 2, 600],
    ['2.5GB', 2, 900],
    ['500MB', 7, 500],
    ['1GB', 7, 800],
    ['1.5GB', 7, 1_000],
    ['6GB', 7, 2_500],
    ['11GB', 7, 3_500],
    ['2GB', 30, 1_500],
    ['3.5GB', 30, 2_500],
    ['7GB', 30, 3_500],
    ['10GB', 30, 4_500],
    ['12.5GB', 30, 5_500],
    ['20GB', 30, 7_500],
    ['36GB', 30, 11_000],
    ['75GB', 30, 18_000],
    ['90GB', 60, 25_000],
    ['150GB', 60, 40_000],
    ['480GB', 90, 90_000],
    ['800GB', 365, 125_000],
    ['500MB', 1, 75, 'night'],
    ['2GB', 7, 250, 'night'],
    ['150MB', 1, 50, 'social'],
    ['1.2GB', 30, 450, 'social'],
    ['30GB', 30, 9_000, 'router'],
    ['150GB', 30, 30_000, 'router'],
  ],
  airtel: [
    ['110MB', 1, 100],
    ['300MB', 1, 300],
    ['1.5GB', 2, 600],
    ['500MB', 7, 500],
    ['1GB', 7, 800],
    ['3.5GB', 7, 1_500],
    ['10GB', 7, 3_000],
    ['2GB', 30, 1_500],
    ['4GB', 30, 2_500],
    ['10GB', 30, 4_000],
    ['25GB', 30, 8_000],
    ['100GB', 30, 20_000],
    ['200GB', 90, 50_000],
    ['650GB', 365, 100_000],
    ['250MB', 1, 50, 'night'],
    ['1GB', 3, 300, 'social'],
    ['40GB', 30, 10_000, 'router'],
  ],
  glo: [
    ['125MB', 1, 100],
    ['2GB', 2, 500],
    ['3.7GB', 7, 1_000],
    ['24GB', 7, 5_000],
    ['2.6GB', 30, 1_000],
    ['6.25GB', 30, 2_000],
    ['12.5GB', 30, 4_000],
    ['28GB', 30, 8_000],
    ['135GB', 60, 25_000],
    ['1000GB', 365, 150_000],
    ['750MB', 1, 100, 'night'],
    ['1.8GB', 7, 500, 'social'],
  ],
  '9mobile': [
    ['40MB', 1, 50],
    ['83MB', 1, 100],
    ['650MB', 3, 500],
    ['250MB', 7, 200],
    ['2GB', 30, 1_000],
    ['4.5GB', 30, 2_000],
    ['8.4GB', 30, 4_000],
    ['11.4GB', 30, 5_000],
    ['75GB', 90, 25_000],
    ['165GB', 180, 50_000],
    ['1GB', 1, 200, 'night'],
    ['1GB', 7, 300, 'social'],
  ],
};

function dataProduct([size, validityDays, naira, restriction]: Plan): Product {
  const words = [size, restriction && RESTRICTION_NAMES[restriction], VALIDITY_NAMES[validityDays]];
  const sizeMb = Math.round(parseFloat(size) * (size.endsWith('GB') ? MB_PER_GB : 1));
  return { ...fixedProduct(words.filter(Boolean).join(' '), naira), sizeMb, validityDays, restriction };
}

export const AIRTIME_PROVIDERS: ListedProvider[] = NETWORKS.map((code) => ({
  category: 'airtime',
  code,
  name: NETWORK_NAMES[code],
  products: [{ code: AIRTIME_CODE, name: 'Airtime', pricing: 'open' }],
}));

export const DATA_PROVIDERS: ListedProvider[] = NETWORKS.map((code) => ({
  category: 'data',
  code,
  name: NETWORK_NAMES[code],
  products: PLANS[code].map(dataProduct),
}));
