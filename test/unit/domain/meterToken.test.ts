import { formatMeterToken, parseMeterToken } from '@shikena/domain/meterToken';
import fc from 'fast-check';
import { digits, forAll, readAs, refusedFor, withNoise } from './generated.ts';

it.each([
  'Token : 01112222333344445555',
  '0111-2222-3333-4444-5555',
  '0111 2222 3333 4444 5555',
  'KCT1: 01112222333344445555',
  '01112222333344445555 (9.5 kWh)',
  'KCT1 01112222333344445555',
  '0111-2222-3333-4444-5555 9.5kWh',
])('reads the token in %j', (text) => {
  expect(parseMeterToken(text)).toEqual(readAs('01112222333344445555'));
});

it.each([
  ['', '20 digits'],
  ['N/A', '20 digits'],
  // One digit short, beside a number that must not make it up.
  ['KCT1 0111222233334444555', '20 digits'],
  ['01112222333344445555, 66667777888899990000', 'more than one'],
])('finds no token in %j', (text, cause) => {
  expect(parseMeterToken(text)).toEqual(refusedFor(cause));
});

it('reads any token through noise', () => {
  forAll(withNoise(digits(20)), ([clean, noisy]) => {
    expect(parseMeterToken(`Token : ${noisy}`)).toEqual(readAs(clean));
  });
});

it('never cuts or pads a token to fit', () => {
  forAll(fc.oneof(digits(1, 19), digits(21, 40)), (text) => {
    expect(parseMeterToken(text).ok).toBe(false);
  });
});

it('shows a token in fours', () => {
  expect(formatMeterToken('01112222333344445555')).toBe('0111 2222 3333 4444 5555');
});
