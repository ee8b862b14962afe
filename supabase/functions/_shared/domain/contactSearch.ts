import { usableNumbers, type Person } from './contact.ts';
import { foldName } from './foldName.ts';
import { asDialledLocally } from './phone.ts';
import { visibleText } from './typedText.ts';

// How well a person's terms match, best first.
const WHOLE = 0;
const START = 1;
const EDGE = 2;
const INSIDE = 3;
const NO_MATCH = 4;

type Rank = typeof WHOLE | typeof START | typeof EDGE | typeof INSIDE | typeof NO_MATCH;
type Ranking = (terms: string) => Rank;

const FEWEST_DIGITS_TO_SUGGEST = 4;
const MOST_SUGGESTIONS = 5;

/** Null unless the text is a number, or part of one. People remember how a number starts, or how it ends. */
function byDigits(text: string): Ranking | null {
  const dialled = asDialledLocally(text);
  if (!/^\+?\d+$/.test(dialled)) return null;
  const digits = visibleText(text).replace(/\D/g, '');
  // A bare 234 is dialled as 0, which would start every number.
  const start = `| ${dialled === '0' ? digits : dialled}`;
  const [whole, end] = [`${start} |`, `${digits} |`];
  return (terms) => {
    if (terms.includes(start)) return terms.includes(whole) ? WHOLE : START;
    if (!terms.includes(digits)) return NO_MATCH;
    return terms.includes(end) ? EDGE : INSIDE;
  };
}

function byWords(folded: string): Ranking {
  const words = folded.split(' ');
  const wordStarts = words.map((word) => ` ${word}`);
  const [start, whole] = [`| ${folded}`, `| ${folded} |`];
  return (terms) => {
    if (!includesAll(terms, words)) return NO_MATCH;
    if (terms.includes(start)) return terms.includes(whole) ? WHOLE : START;
    return includesAll(terms, wordStarts) ? EDGE : INSIDE;
  };
}

// This runs for every person at every keystroke, so it allocates neither a closure nor an iterator.
function includesAll(terms: string, parts: string[]): boolean {
  for (let index = 0; index < parts.length; index++) if (!terms.includes(parts[index] as string)) return false;
  return true;
}

/** By any parts of a name in any order, or by digits in any spelling. The best come first, and equals keep their order. */
export function peopleMatching(people: Person[], text: string): Person[] {
  const folded = foldName(text);
  if (folded === '') return people;
  const rankOf = byDigits(text) ?? byWords(folded);
  const ranks: [Person[], Person[], Person[], Person[]] = [[], [], [], []];
  people.forEach((person) => {
    const rank = rankOf(person.terms);
    if (rank !== NO_MATCH) ranks[rank].push(person);
  });
  return ranks[WHOLE].concat(ranks[START], ranks[EDGE], ranks[INSIDE]);
}

/** The saved numbers that a half-typed one may be meant for. */
export function numbersSuggestedBy(people: Person[], typed: string): string[] {
  const rankOf = byDigits(typed);
  if (!rankOf || asDialledLocally(typed).length < FEWEST_DIGITS_TO_SUGGEST) return [];
  const suggested = new Set<string>();
  for (const person of peopleMatching(people, typed)) {
    for (const { phone } of usableNumbers(person)) if (rankOf(`| ${phone} |`) !== NO_MATCH) suggested.add(phone);
    if (suggested.size >= MOST_SUGGESTIONS) break;
  }
  return [...suggested].slice(0, MOST_SUGGESTIONS);
}
