import { fundingRequestSchema, fundingToCover, identitySchema } from '@shikena/domain/funding';
import fc from 'fast-check';
import { digits, forAll, withNoise } from './generated.ts';

it.each([
  [1, 100_00],
  [100_00, 100_00],
  [100_01, 101_00],
  [534_000_00, 500_000_00],
])('covers a shortfall of %d kobo with %d', (shortfall, funding) => {
  expect(fundingToCover(shortfall)).toBe(funding);
});

it('covers any shortfall in range with an amount that the server takes, and under ₦1 to spare', () => {
  forAll(fc.integer({ min: 100_00, max: 500_000_00 }), (shortfall) => {
    const { amountKobo } = fundingRequestSchema.parse({ amountKobo: fundingToCover(shortfall) });
    expect([amountKobo % 100, Math.floor((amountKobo - shortfall) / 100)]).toEqual([0, 0]);
  });
});

it('reads any BVN through noise', () => {
  forAll(withNoise(digits(11)), ([clean, number]) => {
    expect(identitySchema.parse({ kind: 'bvn', number }).number).toBe(clean);
  });
});

it.each(['', '2234567890', '223456789012', '2234567890X'])('refuses the NIN %j without quoting it', (number) => {
  expect(identitySchema.safeParse({ kind: 'nin', number }).error.issues[0].message).toBe('A BVN or NIN has 11 digits.');
});
