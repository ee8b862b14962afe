import { formatNaira, formatNairaShort, koboWithin, nairaAsTyped, parseNaira } from '@shikena/domain/money';
import fc from 'fast-check';
import { digits, forAll, readAs, refusedFor } from './generated.ts';

describe('parseNaira', () => {
  it.each([
    '1000',
    '1,000',
    '₦1,000.00',
    'N1000',
    '1 000',
    'n 1,000',
    'NGN1000',
    '#1000',
    '1000 naira',
    '1\u00a0000',
    '1000.',
    '01000',
    '\u202d1,000\u202c',
  ])('reads %j as ₦1,000', (text) => {
    expect(parseNaira(text)).toEqual(readAs(100_000));
  });

  it.each([
    ['19.99', 1999],
    ['1.5', 150],
    ['1.05', 105],
    ['.5', 50],
    ['0', 0],
    ['9,999,999,999,999.99', 999_999_999_999_999],
  ])('reads %j as %d kobo', (text, kobo) => {
    expect(parseNaira(text)).toEqual(readAs(kobo));
  });

  it.each([
    ['1,5', 'marks thousands'],
    ['10,00', 'marks thousands'],
    ['0,500', 'marks thousands'],
    ['1,0000', 'marks thousands'],
    ['1.000', 'A dot marks kobo'],
    ['1.000,50', 'A dot marks kobo'],
    ['1.0.0', 'A dot marks kobo'],
    ['-500', 'negative'],
    ['₦\u2212500', 'negative'],
    ['-₦500', 'negative'],
    ['1e3', 'only digits'],
    ['5k', 'only digits'],
    ['0x10', 'only digits'],
    ['$500', 'only digits'],
    ['.', 'only digits'],
    ['10²', 'only digits'],
    ['50½', 'only digits'],
    ['₦', 'Enter an amount'],
    ['90071992547409.93', 'too large'],
  ])('refuses %j: %s', (text, cause) => {
    expect(parseNaira(text)).toEqual(refusedFor(cause));
  });

  it('keeps every digit of naira and kobo', () => {
    forAll(fc.tuple(digits(1, 13), digits(2)), ([naira, kobo]) => {
      expect(BigInt(parseNaira(`${naira}.${kobo}`).value)).toBe(BigInt(naira) * 100n + BigInt(kobo));
    });
  });

  it.each([formatNaira, formatNairaShort, nairaAsTyped])('reads back whatever %p writes', (write) => {
    forAll(digits(1, 15).map(Number), (kobo) => {
      expect(parseNaira(write(kobo))).toEqual(readAs(kobo));
    });
  });
});

it.each([
  [0, '₦0.00', '₦0'],
  [5, '₦0.05', '₦0.05'],
  [999_90, '₦999.90', '₦999.90'],
  [4_500_00, '₦4,500.00', '₦4,500'],
  [-1_000_000_00, '-₦1,000,000.00', '-₦1,000,000'],
])('writes %d kobo as %s, or %s for short', (kobo, full, short) => {
  expect([formatNaira(kobo), formatNairaShort(kobo)]).toEqual([full, short]);
});

it.each([
  [50_00, undefined],
  [1_000_00, undefined],
  [49_99, 'The minimum is ₦50.'],
  [1_000_01, 'The maximum is ₦1,000.'],
  ...[50_00.5, NaN, '5000'].map((kobo) => [kobo, 'Enter an amount from ₦50 to ₦1,000, in whole kobo.']),
])('holds %p kobo to a range: %s', (kobo, message) => {
  expect(koboWithin({ minKobo: 50_00, maxKobo: 1_000_00 }).safeParse(kobo).error?.issues[0].message).toBe(message);
});
