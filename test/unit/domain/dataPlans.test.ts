import { bestValueAmong, koboPerGb, plansMatching, sizeText } from '@shikena/domain/dataPlans';
import { formatNairaShort } from '@shikena/domain/money';
import fc from 'fast-check';
import { DATA_PROVIDERS } from '../../fakes/vendor/catalogue/networks.ts';
import { forAll } from './generated.ts';

const EVERY_PLAN = DATA_PROVIDERS.flatMap(({ products }) => products);

function plan(name, sizeMb, naira, validityDays, restriction) {
  return { code: name, name, pricing: 'fixed', sizeMb, priceKobo: naira * 100, validityDays, restriction };
}

const DAILY = plan('500MB Daily', 500, 350, 1);
const NIGHT = plan('2GB (Owl)', 2048, 500, 7, 'night');
const WEEKLY = plan('1.5GB Weekly', 1536, 1_000, 7);
const MONTHLY = plan('11.5GB Monthly', 11_776, 5_000, 30);
const PLANS = [DAILY, NIGHT, WEEKLY, MONTHLY];

describe('plansMatching', () => {
  it.each([
    [' ', PLANS],
    ...['1.5GB', '1.5 gb', '1.5g', '1.5', '₦1,000', 'N1000', '1000', 'week', '1.5 gb weekly'].map((text) => [
      text,
      [WEEKLY],
    ]),
    ['500', [DAILY, NIGHT]],
    ['500mb', [DAILY]],
    ['₦500', [NIGHT]],
    ['night', [NIGHT]],
    ['owl', [NIGHT]],
    ['30 days', [MONTHLY]],
    ...['5GB', '0', '.*', '(', '%'].map((text) => [text, []]),
  ])('searches for %j', (search, found) => {
    expect(plansMatching(PLANS, 'all', search)).toEqual(found);
  });

  it('searches inside the chosen validity, and lists nothing without a price', () => {
    expect(plansMatching([...PLANS, { ...DAILY, validityDays: 7, priceKobo: undefined }], 'weekly', '500')).toEqual([
      NIGHT,
    ]);
  });

  it('finds every plan by its name, size and price as they are shown', () => {
    for (const shown of EVERY_PLAN) {
      for (const search of [shown.name, sizeText(shown.sizeMb), formatNairaShort(shown.priceKobo)]) {
        expect(plansMatching(EVERY_PLAN, 'all', search)).toContain(shown);
      }
    }
  });

  it('files a plan of any length under exactly one validity', () => {
    for (let validityDays = 1; validityDays <= 365; validityDays += 1) {
      const filed = ['daily', 'weekly', 'monthly', 'longer'].flatMap((validity) =>
        plansMatching([{ ...DAILY, validityDays }], validity, ''),
      );
      expect(filed).toMatchObject([{ validityDays }]);
    }
  });
});

describe('bestValueAmong', () => {
  it('passes over a restricted plan, and marks nothing without a rival', () => {
    expect([PLANS, [NIGHT, WEEKLY], []].map(bestValueAmong)).toEqual([MONTHLY, undefined, undefined]);
  });

  it('picks the cheapest gigabyte of any list, and leaves the list in its order', () => {
    forAll(fc.shuffledSubarray(EVERY_PLAN), (others) => {
      const plans = Object.freeze([DAILY, WEEKLY, ...others]);
      const best = bestValueAmong(plans);
      expect(best.restriction).toBeUndefined();
      expect(plans.filter((rival) => !rival.restriction && koboPerGb(rival) < koboPerGb(best))).toEqual([]);
    });
  });
});

it('prices a gigabyte to the nearest naira, where the size is known', () => {
  expect([WEEKLY, DAILY, { ...DAILY, sizeMb: undefined }].map(koboPerGb)).toEqual([667_00, 717_00, null]);
});

it('writes sizes as networks do', () => {
  expect([40, 1023, 1024, 3789, 6400, 1024 ** 2].map(sizeText)).toEqual([
    '40MB',
    '1023MB',
    '1GB',
    '3.7GB',
    '6.25GB',
    '1TB',
  ]);
});
