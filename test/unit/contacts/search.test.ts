import { numbersSuggestedBy, peopleMatching } from '@shikena/domain/contactSearch';
import fc from 'fast-check';
import { largeBook } from '../../fakes/contacts/largeBook.ts';
import { entry, SAMPLE_BOOK } from '../../fakes/contacts/sampleBook.ts';
import { bookOf } from './bookOf.ts';

function found(entries, search) {
  return peopleMatching(bookOf(entries).people, search).map(({ name }) => name);
}

const named = (...names) => names.map((name, index) => entry(name, `0803000000${index}`));

test.each([
  ['Ọlá Ṣàngó', 'ola'],
  ['Ọlá Ṣàngó', 'SANGO  ol'],
  ['Ọlá Ṣàngó', 'ang'],
  ['Ọlá Ṣàngó'.normalize('NFD'), 'ọlá'],
  ['Ola Sango', 'Ṣàngó'],
  ['Ɗanjuma', 'danjuma'],
  ['Ɓello Ƙano Ƴaro', 'yaro kano bello'],
  ["O'Neil", 'oneil'],
  ["O'Neil", 'o’neil'],
  ['Saʼadatu', "sa'ada"],
  ['Abdul-Rahman', 'rahman abdul'],
  ['Mummy❤️', '❤'],
  ['🙏🏾', '🙏'],
  ['𝓐𝓭𝓪', 'ada'],
  ['Flat 12', '12'],
  ['Ada (work)', '(work'],
])('%s is found by %j, and shown whole', (name, search) => {
  expect(found(named(name, 'Chi'), search)).toEqual([name]);
});

test('any name finds itself', () => {
  const findsItself = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    const name = `x${text}`.trim();
    expect(found(named(name), name)).toEqual([name]);
  });
  fc.assert(findsItself, { seed: 1 });
});

test.each([
  '0803 123 4567',
  '0803-123-4567',
  '+234 803 123 4567',
  '2348031234567',
  '+234 (0) 803 123 4567',
  '8031234567',
  '\u202d0803 123 4567\u202c',
  '+234803',
  '803 12',
  '123 45',
  '4567',
  'ada 4567',
])('a number is found by %j', (search) => {
  expect(found([entry('Ada', '+234 803 123 4567'), entry('Adamu', '08059990000')], search)).toEqual(['Ada']);
});

test('the whole name comes first, then its start, a word’s start, and its inside', () => {
  const names = named('Bolaji', 'Femi Oladele', 'Olamide', 'Ọlá', 'Chi');
  expect(found(names, 'ola')).toEqual(['Ọlá', 'Olamide', 'Femi Oladele', 'Bolaji']);
});

test('a number’s start comes before its end, and its end before its middle', () => {
  const entries = [entry('Amid', '08058031111'), entry('End', '08051111803'), entry('Start', '08031111111')];
  expect(found(entries, '803')).toEqual(['Start', 'End', 'Amid']);
});

test('234 alone is three digits, not every Nigerian number', () => {
  expect(found([entry('Ada', '08031111234'), entry('Obi', '08031111111')], '234')).toEqual(['Ada']);
});

describe('the phone field', () => {
  test.each([
    ['080', []],
    ['0805', ['08055550178', '08055550186']],
    ['+234 905', ['09055550122']],
    ['0142', ['08035550142']],
    ['+44 7700', []],
    ['adaeze', []],
  ])('for %j suggests %j', (typed, numbers) => {
    expect(numbersSuggestedBy(bookOf(SAMPLE_BOOK).people, typed)).toEqual(numbers);
  });

  test('suggests five at most', () => {
    expect(numbersSuggestedBy(bookOf(largeBook(500)).people, '0803')).toHaveLength(5);
  });
});
