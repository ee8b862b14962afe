import { sectionOf } from '@shikena/domain/addressBook';
import { peopleMatching } from '@shikena/domain/contactSearch';
import { readAddressBook } from '@shikena/domain/readAddressBook';
import fc from 'fast-check';
import { numberLabelText } from '../../../mobile/src/wording/contacts.ts';
import { largeBook } from '../../fakes/contacts/largeBook.ts';
import { entry } from '../../fakes/contacts/sampleBook.ts';
import { asSaved, bookOf } from './bookOf.ts';

const [A, B, C] = ['08031234567', '08051234567', '08021234567'];

function rowsOf(entries) {
  return bookOf(entries).people.map(({ name, numbers }) => [name, ...numbers.map(({ phone }) => phone).sort()]);
}

describe('a number appears once', () => {
  test.each([
    ['saved twice in one contact', [entry('Ada', '0803 123 4567', '+234 803 123 4567')], [['Ada', A]]],
    ['on SIM and account', [entry('Ada Okonk', A), entry('Ada Okonkwo', '2348031234567')], [['Ada Okonkwo', A]]],
    ['when the SIM splits a contact', [entry('Ada/1', A), entry('Ada/2', B), entry('Ada', A, B)], [['Ada', A, B]]],
    ['in two accounts that each know more', [entry('Ada', A, B), entry('Ada', A, C)], [['Ada', C, A, B]]],
    ['with and without a name', [entry(null, A, B), entry('Ada', A)], [['Ada', A, B]]],
  ])('%s', (_, entries, rows) => {
    expect(rowsOf(entries)).toEqual(rows);
    expect(rowsOf(entries.toReversed())).toEqual(rows);
  });

  test('under two names, and either finds it', () => {
    const { people, names } = bookOf([entry('Grace Ade', A), entry('Grace Adeyemi', A), entry('Mum', A)]);
    expect(peopleMatching(people, 'mum')).toMatchObject([{ name: 'Grace Adeyemi' }]);
    expect(names.get(A)).toEqual(['Grace Adeyemi', 'Mum']);
  });
});

test('namesakes stay apart, and so do two people who share a line', () => {
  expect(rowsOf([entry('Emeka', A), entry('Emeka', B)])).toHaveLength(2);
  expect(rowsOf([entry('Dad', A, C), entry('Mum', B, C)])).toEqual([
    ['Dad', C, A],
    ['Mum', C, B],
  ]);
});

test('however entries overlap, each name still leads to each of its numbers', () => {
  const anyEntry = fc
    .tuple(fc.constantFrom('Ada', 'Ada Obi', 'Mum', 'Ọlá', null), fc.subarray([A, B, C, '01 234 5678']))
    .map(([name, numbers]) => entry(name, ...numbers));
  const nothingIsLost = fc.property(fc.array(anyEntry), (entries) => {
    const { people } = bookOf(entries);
    expect(new Set(people.map(({ id }) => id)).size).toBe(people.length);
    for (const { name, numbers } of entries) {
      const found = peopleMatching(people, name ?? '').flatMap((person) => person.numbers.map(({ phone }) => phone));
      expect(found).toEqual(expect.arrayContaining(numbers.map(({ number }) => number.replaceAll(' ', ''))));
    }
  });
  fc.assert(nothingIsLost, { seed: 1, numRuns: 300 });
});

test.each([
  ['+44 7700 900123', 'This is not a Nigerian number.'],
  ['01 234 5678', 'This is not a mobile number.'],
  ['*310#', 'This is a short code.'],
  ['767', 'This is a short code.'],
  ['0803123456', 'This number is too short. It needs 11 digits.'],
])('%s cannot be picked, and says why', (asSaved, reason) => {
  expect(bookOf([entry('Ada', asSaved)]).people[0].numbers[0].unusable).toEqual({ asSaved, reason });
});

test('an entry with no number is left out', () => {
  expect(rowsOf([entry('Ada'), entry('Obi', ' '), { name: 'Eze', numbers: [{ label: null, number: null }] }])).toEqual(
    [],
  );
});

test.each([null, '', '  ', '+234 803 123 4567'])('%j is no name', (name) => {
  expect(rowsOf([entry(name, A)])).toEqual([['', A]]);
  expect(bookOf([entry(name, A)]).names.size).toBe(0);
});

test('people are filed by plain letter, with the nameless last', () => {
  const names = [null, 'Zara', '2Baba', 'Ọlá', 'Obi', 'Ɗanjuma', 'dayo', '❤️ Ada', 'Abu', '🙂'];
  const { people } = bookOf(names.map((name, index) => entry(name, `0803123456${index}`)));
  expect(people.map((person) => `${sectionOf(person)}:${person.name}`).join()).toBe(
    'A:Abu,A:❤️ Ada,D:Ɗanjuma,D:dayo,O:Obi,O:Ọlá,Z:Zara,#:2Baba,#:🙂,#:',
  );
});

test.each([
  ['mobile', 'Mobile'],
  ['workMobile', 'Work mobile'],
  ['iPhone', 'iPhone'],
  ['_$!<Car>!$_', 'Car'],
  ['MTN line', 'MTN line'],
  ['', 'Phone'],
])('the label %j reads %j', (label, text) => {
  expect(numberLabelText({ phone: A, label })).toBe(text);
});

describe('reading 4,000 contacts', () => {
  const entries = largeBook(4_000);
  const pages = () => jest.fn(async ({ limit, offset }) => entries.slice(offset, offset + limit).map(asSaved));

  test('goes in pages, gives rows after the first, and ends with the whole book', async () => {
    const [readPage, onPage] = [pages(), jest.fn()];
    await readAddressBook({ readPage, onPage, signal: new AbortController().signal });
    expect(readPage.mock.calls.map(([{ limit }]) => limit)).toEqual([60, ...Array(8).fill(500)]);
    expect(onPage.mock.calls.map(([, whole]) => whole)).toEqual([...Array(8).fill(false), true]);
    expect(onPage.mock.calls[0][0].people).toEqual(bookOf(entries.slice(0, 60)).people);
    expect(onPage.mock.lastCall[0].people).toEqual(bookOf(entries).people);
  });

  test('stops when it is told to', async () => {
    const reading = new AbortController();
    const [readPage, onPage] = [pages(), jest.fn(() => reading.abort())];
    await readAddressBook({ readPage, onPage, signal: reading.signal });
    expect(onPage).toHaveBeenCalledTimes(1);
    expect(readPage.mock.calls.length).toBeLessThanOrEqual(2);
  });
});
