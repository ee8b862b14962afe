import { detectNetwork, formatPhone, parsePhone } from '@shikena/domain/phone';
import fc from 'fast-check';
import { digits, forAll, readAs, refusedFor, withNoise } from './generated.ts';

const phones = fc
  .tuple(fc.constantFrom('070', '071', '080', '081', '090', '091'), digits(8))
  .map((parts) => parts.join(''));

describe('parsePhone', () => {
  it.each([
    '0803 123 4567',
    '0803-123-4567',
    '+234 803 123 4567',
    '2348031234567',
    '+234 (0) 803 123 4567',
    '8031234567',
    '+23408031234567',
    '002348031234567',
    '(+234) 803.123.4567',
    'tel:+234-803-123-4567',
    '０８０３１２３４５６７',
    ' 08031234567\n',
  ])('reads %j, with or without the marks of a contacts app around it', (text) => {
    for (const spelling of [text, `\u202d${text}\u202c`]) {
      expect([parsePhone(spelling), detectNetwork(spelling)]).toEqual([readAs('08031234567'), 'mtn']);
    }
  });

  it.each([
    ['0803123456', 'too short'],
    ['+234 803 123 456', 'too short'],
    ['080312345678', 'too long'],
    ['+234 803 123 45678', 'too long'],
    ['+44 7700 900123', 'not a Nigerian'],
    ['0044 7700 900123', 'not a Nigerian'],
    ['+233 80 312 3456', 'not a Nigerian'],
    ['01 234 5678', 'not a mobile'],
    ['0201 234 5678', 'not a mobile'],
    ['08031234567, 08051234567', 'only one number'],
    ['8031234567 8051234567', 'only one number'],
    ['+2348031234567/+2348051234567', 'only one number'],
    ['O8031234567', 'only digits'],
    ['*310#', 'only digits'],
    ['\u202d \u202c', 'Enter a phone number'],
  ])('refuses %j: %s', (text, cause) => {
    expect(parsePhone(text)).toEqual(refusedFor(cause));
  });

  it('accepts a prefix that is not issued yet, and leaves its network to the user', () => {
    expect([parsePhone('09171234567'), detectNetwork('09171234567')]).toEqual([readAs('09171234567'), null]);
  });

  it.each(['0', '', '234', '+234', '+234(0)', '00234'])(
    'reads any number that starts with %j, through noise',
    (start) => {
      forAll(withNoise(phones.map((phone) => start + phone.slice(1))), ([clean, noisy]) => {
        expect(parsePhone(noisy)).toEqual(readAs(`0${clean.slice(-10)}`));
      });
    },
  );

  it('never cuts or pads a number to fit', () => {
    forAll(fc.tuple(phones, digits(1, 8)), ([phone, extra]) => {
      expect(parsePhone(phone + extra)).toEqual(refusedFor('too long'));
      expect(parsePhone(phone.slice(0, -extra.length))).toEqual(refusedFor('too short'));
    });
  });
});

describe('detectNetwork', () => {
  it.each([
    ['mtn', '0703 0704 0706 0707 0803 0806 0810 0813 0814 0816 0903 0906 0913 0916'],
    ['airtel', '0701 0708 0802 0808 0812 0901 0902 0904 0907 0911 0912'],
    ['glo', '0705 0805 0807 0811 0815 0905 0915'],
    ['9mobile', '0809 0817 0818 0908 0909'],
  ])('knows %s from the fourth digit, by exactly %s', (network, prefixes) => {
    const everyPrefix = Array.from({ length: 300 }, (_, index) => `0${700 + index}`);

    expect(everyPrefix.filter((prefix) => detectNetwork(prefix) === network).join(' ')).toBe(prefixes);
  });

  it.each([
    ['09111234567', 'airtel'],
    ['07025', 'mtn'],
    ['07026123456', 'mtn'],
    ['07027123456', null],
    ['+234805', 'glo'],
    ['080', null],
    ['', null],
  ])('takes %j for %s', (text, network) => {
    expect(detectNetwork(text)).toBe(network);
  });
});

it('groups a whole phone number, and leaves anything else alone', () => {
  expect(['08031234567', '080312'].map(formatPhone)).toEqual(['0803 123 4567', '080312']);
});
