import { foldName } from './foldName.ts';
import { asDialledLocally, parsePhone } from './phone.ts';
import { visibleText } from './typedText.ts';

/** One entry of the phone's address book, as the phone gives it. */
export type SavedContact = { fullName: string | null; phones: { label?: string | null; number?: string | null }[] };

export type ContactNumber = {
  /** As dialled inside Nigeria: 11 digits, unless it is unusable. */
  phone: string;
  label: string;
  unusable?: { asSaved: string; reason: string };
};

export type Person = {
  id: string;
  /** Empty if none was saved. */
  name: string;
  numbers: ContactNumber[];
  foldedName: string;
  /** Every folded name and every number that finds this person, as `| ada obi | 08031234567 |`. */
  terms: string;
};

const SHORT_CODE = /[*#]|^\d{1,6}$/;

function numberFrom(saved: string, label: string): ContactNumber {
  const parsed = parsePhone(saved);
  if (parsed.ok) return { phone: parsed.value, label };
  const phone = asDialledLocally(saved);
  const reason = SHORT_CODE.test(phone) ? 'This is a short code.' : parsed.message;
  return { phone, label, unusable: { asSaved: visibleText(saved), reason } };
}

function holds(numbers: ContactNumber[], { phone }: ContactNumber): boolean {
  return numbers.some((number) => number.phone === phone);
}

/** Null for an entry with no number, such as one that holds only an email address. */
export function personFrom({ fullName, phones }: SavedContact, id: string): Person | null {
  const numbers: ContactNumber[] = [];
  for (const saved of phones) {
    const number = numberFrom(saved.number ?? '', saved.label ?? '');
    if (number.phone !== '' && !holds(numbers, number)) numbers.push(number);
  }
  if (numbers.length === 0) return null;

  const savedName = fullName?.trim() ?? '';
  // Android names a nameless contact after its number.
  const namedAfterNumber = !/[a-z]/i.test(savedName) && holds(numbers, numberFrom(savedName, ''));
  const foldedName = namedAfterNumber ? '' : foldName(savedName);
  const terms = `| ${[foldedName, ...numbers.map(({ phone }) => phone)].join(' | ')} |`;
  return { id, name: namedAfterNumber ? '' : savedName, numbers, foldedName, terms };
}

/**
 * Makes one person of two entries that share a number, under the fuller entry's name. Null if they are two people who
 * share a line: their names differ, and each has a number that the other lacks.
 */
export function asOnePerson(first: Person, second: Person): Person | null {
  const [fuller, other] = fullerFirst(first, second);
  const added = other.numbers.filter((number) => !holds(fuller.numbers, number));
  if (added.length > 0 && other.name !== '' && other.foldedName !== fuller.foldedName) return null;
  return { ...fuller, numbers: [...fuller.numbers, ...added], terms: fuller.terms + other.terms };
}

function fullerFirst(first: Person, second: Person): [Person, Person] {
  const lead =
    Math.sign(first.name.length) - Math.sign(second.name.length) ||
    first.numbers.length - second.numbers.length ||
    first.name.length - second.name.length;
  return lead >= 0 ? [first, second] : [second, first];
}

export function usableNumbers({ numbers }: Person): ContactNumber[] {
  return numbers.filter(({ unusable }) => !unusable);
}
