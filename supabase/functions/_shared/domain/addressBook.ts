import { asOnePerson, personFrom, type Person, type SavedContact } from './contact.ts';
import { foldName } from './foldName.ts';

export type AddressBook = {
  /** From A to Z, then those under no letter. */
  people: Person[];
  /** The different names under which each number is saved. */
  names: ReadonlyMap<string, string[]>;
};

export const EMPTY_BOOK: AddressBook = { people: [], names: new Map() };

const NO_LETTER = '#';
const SECTIONS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', NO_LETTER];
const MOST_NAMES_PER_NUMBER = 3;

/** `❤️ Ada` is filed with the other Adas, and the nameless come last, by number. */
function filingKey({ foldedName, terms }: Person): string {
  return foldedName.replace(/^[^a-z\d]+/, '') || foldedName || `\uffff${terms}`;
}

function sectionOfKey(key: string): string {
  const first = key.charAt(0);
  return first >= 'a' && first <= 'z' ? first.toUpperCase() : NO_LETTER;
}

export function sectionOf(person: Person): string {
  return sectionOfKey(filingKey(person));
}

function placeAmong(keys: string[], key: string): number {
  let [low, high] = [0, keys.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((keys[middle] as string) <= key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A SIM cuts names short, so a name that only begins another is not a different name. */
function withName(names: string[], { name, foldedName }: Person): string[] {
  if (names.some((known) => foldName(known).startsWith(foldedName))) return names;
  return [...names.filter((known) => !foldedName.startsWith(foldName(known))), name].slice(0, MOST_NAMES_PER_NUMBER);
}

type Section = { keys: string[]; people: Person[] };

/** Keeps the book in order as it grows, because sorting a large one in one go would freeze a cheap phone. */
export class AddressBookBuilder {
  private readonly sections = new Map(SECTIONS.map((letter): [string, Section] => [letter, { keys: [], people: [] }]));
  private readonly holders = new Map<string, Person>();
  private readonly names = new Map<string, string[]>();
  private entries = 0;

  add(saved: SavedContact): void {
    const entry = personFrom(saved, String(this.entries++));
    if (!entry) return;
    let person = entry;
    for (const { phone } of entry.numbers) {
      if (entry.name) this.names.set(phone, withName(this.names.get(phone) ?? [], entry));
      const holder = this.holders.get(phone);
      const merged = holder && asOnePerson(holder, person);
      if (!merged) continue;
      this.remove(holder);
      person = merged;
    }
    this.file(person);
  }

  soFar(): AddressBook {
    const sections = Array.from(this.sections.values(), ({ people }) => people);
    return { people: EMPTY_BOOK.people.concat(...sections), names: this.names };
  }

  private file(person: Person): void {
    const key = filingKey(person);
    const { keys, people } = this.sections.get(sectionOfKey(key)) as Section;
    const place = placeAmong(keys, key);
    keys.splice(place, 0, key);
    people.splice(place, 0, person);
    for (const { phone } of person.numbers) this.holders.set(phone, person);
  }

  private remove(person: Person): void {
    const { keys, people } = this.sections.get(sectionOf(person)) as Section;
    const place = people.lastIndexOf(person);
    keys.splice(place, 1);
    people.splice(place, 1);
    for (const { phone } of person.numbers) this.holders.delete(phone);
  }
}
