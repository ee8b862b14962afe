import { parseAccountNumber, parseProfileCode } from '@shikena/domain/accountNumber';
import { digits, forAll, readAs, refusedFor, withNoise } from './generated.ts';

describe('parseAccountNumber', () => {
  it.each(['0123 4567 890', '0123-4567-890', '01/23/45/678-90', '\u202d01234567890\u202c'])(
    'reads %j with its leading zero',
    (text) => {
      expect(parseAccountNumber(text)).toEqual(readAs('01234567890'));
    },
  );

  it.each([
    [' ', 'Enter the number'],
    ['12345', 'too short'],
    ['12345678901234567', 'too long'],
    ['7000009900 7000009901', 'too long'],
    ['O123456789', 'only digits'],
    ['7.00001E+09', 'only digits'],
  ])('refuses %j: %s', (text, cause) => {
    expect(parseAccountNumber(text)).toEqual(refusedFor(cause));
  });

  it('keeps every digit of any number, through noise', () => {
    forAll(withNoise(digits(6, 16)), ([clean, noisy]) => {
      expect(parseAccountNumber(noisy)).toEqual(readAs(clean));
    });
  });
});

it.each([
  [' ab12-cd34 56\u200b', readAs('AB12CD3456')],
  ['0123456789', readAs('0123456789')],
  ['', refusedFor('Enter the profile code')],
  ['AB12CD345', refusedFor('10 characters')],
  ['AB12CD34567', refusedFor('10 characters')],
  ['AB12CD345!', refusedFor('letters and digits')],
])('reads or refuses the profile code %j', (text, expected) => {
  expect(parseProfileCode(text)).toEqual(expected);
});
