import {
  bouquetsAmong,
  currentPackage,
  differenceKobo,
  likeliestPackage,
  offeredFilter,
  packagesAmong,
  periodsAmong,
  receptionsAmong,
} from '@shikena/domain/bouquets';
import { packageChoice, renewalChoice } from '@shikena/domain/tvChoices';
import { differenceText } from '../../../mobile/src/wording/bouquets';
import { TV_PROVIDERS } from '../../fakes/vendor/catalogue/tv.ts';

const [dstv, gotv, startimes] = TV_PROVIDERS.map(({ products }) => packagesAmong(products));
const coded = (packages, productCode) => currentPackage(packages, { productCode });

it("gathers DStv's 42 codes into six bouquets, by price", () => {
  const bouquets = bouquetsAmong(dstv, offeredFilter(dstv));
  expect(dstv).toHaveLength(42);
  expect(bouquets.map(({ name }) => name)).toEqual(['Padi', 'Yanga', 'Confam', 'Compact', 'Compact Plus', 'Premium']);
  expect(bouquets.flatMap(({ packages }) => packages[0].addOns)).toEqual([]);
});

it('leaves no package out of reach, even one that the catalogue says little about', () => {
  for (const listed of [dstv, gotv, startimes, []]) {
    const packages = [...listed, { code: 'odd', name: 'Odd', pricing: 'fixed', priceKobo: 1 }];
    const reached = [undefined, ...receptionsAmong(packages)].flatMap((reception) =>
      [undefined, ...periodsAmong(packages, reception)].flatMap((period) =>
        bouquetsAmong(packages, offeredFilter(packages, { reception, period })).flatMap((bouquet) => bouquet.packages),
      ),
    );
    expect(new Set(reached)).toEqual(new Set(packages));
  }
});

it('offers the receptions and periods in the catalogue, and opens on the current ones', () => {
  expect([receptionsAmong(dstv), periodsAmong(dstv)]).toEqual([[], ['month']]);
  expect(periodsAmong(gotv)).toEqual(['month', 'quarter', 'year']);
  expect(offeredFilter(startimes)).toEqual({ reception: 'antenna', period: 'month' });
  expect(offeredFilter(startimes, coded(startimes, 'nova-dish-weekly'))).toEqual({ reception: 'dish', period: 'week' });
});

it('carries add-ons to another bouquet that has them', () => {
  const [padi] = bouquetsAmong(dstv, { period: 'month' });
  const [smallie] = bouquetsAmong(gotv, { period: 'month' });
  expect(likeliestPackage(padi, coded(dstv, 'compact-extraview')).code).toBe('padi-extraview');
  expect(likeliestPackage(padi).code).toBe('padi');
  expect(likeliestPackage(smallie, coded(gotv, 'jolli-movies')).code).toBe('smallie');
});

it.each([
  [dstv, 'premium', { productCode: 'compact', renewalKobo: 19_000_00 }, '₦25,500 more'],
  [dstv, 'padi', { bouquet: 'COMPACT' }, '₦14,600 less'],
  [dstv, 'compact', { productCode: 'compact', renewalKobo: 18_350_00 }, '₦650 more'],
  [dstv, 'compact', { renewalKobo: 19_000_00 }, 'Same as now'],
  [dstv, 'compact', {}, null],
  [gotv, 'smallie-yearly', { productCode: 'jolli', renewalKobo: 5_800_00 }, null],
  [startimes, 'nova-dish-monthly', { renewalKobo: 700_00 }, null],
])('compares a price only with one for the same period (%#)', (packages, code, details, text) => {
  const difference = differenceKobo(coded(packages, code), packages, details);
  expect(differenceText(difference) ?? null).toBe(text);
});

it("renews at Verify's amount, and prices a change from the list", () => {
  const decoder = { provider: 'dstv', providerName: 'DStv', number: '01234567890' };
  const renewal = { productCode: 'renew', productName: 'Compact' };
  expect(renewalChoice(decoder, { id: 'v', renewal, renewalKobo: 18_350_00 })).toMatchObject({
    item: { productCode: 'renew', recipient: '01234567890', quantity: 1, verificationId: 'v' },
    amountKobo: 18_350_00,
  });
  expect(renewalChoice(decoder, { id: 'v' })).toBeNull();
  expect(packageChoice(decoder, { id: 'v' }, coded(dstv, 'padi'), 12).amountKobo).toBe(52_800_00);
});
