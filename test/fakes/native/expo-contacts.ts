import type * as Contacts from 'expo-contacts';
import { SAMPLE_BOOK, type BookEntry } from '../contacts/sampleBook.ts';

/** Only iOS has `limited`, and only Android asks again after `denied`. */
export type Permission = 'undetermined' | 'granted' | 'limited' | 'denied' | 'blocked';

export type FakeContacts = {
  book: BookEntry[];
  permission: Permission;
  /** What the user says to the next prompt. */
  answer: Permission;
  /** Pages from this offset on fail. */
  failsFrom: number | null;
  /** Pages from this offset on wait until it is null again. */
  waitsFrom: number | null;
  prompts: number;
  reads: ({ fields: readonly string[] } & Contacts.ContactQueryOptions)[];
  listeners: Set<() => void>;
};

declare global {
  // How a browser test steers the fake, before the page loads or after.
  var fakeContacts: Partial<FakeContacts> | undefined;
}

// In a browser the fake behaves as Android does.
const IS_IOS = process.env.EXPO_OS === 'ios';
const MOST_SQL_VARIABLES = 999;

export function untouchedContacts(): FakeContacts {
  return {
    book: SAMPLE_BOOK,
    permission: 'undetermined',
    answer: 'granted',
    failsFrom: null,
    waitsFrom: null,
    prompts: 0,
    reads: [],
    listeners: new Set(),
  };
}

export const fakeContacts: FakeContacts = { ...untouchedContacts(), ...globalThis.fakeContacts };
globalThis.fakeContacts = fakeContacts;

const isGranted = () => fakeContacts.permission === 'granted' || fakeContacts.permission === 'limited';
const willPrompt = () =>
  fakeContacts.permission === 'undetermined' || (fakeContacts.permission === 'denied' && !IS_IOS);

function insistOnPermission(): void {
  if (!isGranted()) throw new Error('Missing android.permission.READ_CONTACTS permission');
}

export const ContactField = { FULL_NAME: 'fullName', PHONES: 'phones' } as const satisfies Record<
  string,
  `${Contacts.ContactField}`
>;
export const ContactsSortOrder = { GivenName: 'givenName' } as const satisfies Record<
  string,
  `${Contacts.ContactsSortOrder}`
>;

export const getPermissionsAsync: typeof Contacts.getPermissionsAsync = async () => {
  const { permission } = fakeContacts;
  const granted = isGranted();
  const status = granted ? 'granted' : permission === 'undetermined' ? permission : 'denied';
  return {
    status: status as Contacts.ContactsPermissionResponse['status'],
    granted,
    expires: 'never',
    canAskAgain: granted || willPrompt(),
    ...(IS_IOS && { accessPrivileges: granted ? 'all' : 'none' }),
    ...(permission === 'limited' && { accessPrivileges: permission }),
  };
};

export const requestPermissionsAsync: typeof Contacts.requestPermissionsAsync = () => {
  if (willPrompt()) {
    fakeContacts.prompts += 1;
    fakeContacts.permission = fakeContacts.answer;
  }
  return getPermissionsAsync();
};

export const addContactsChangeListener: typeof Contacts.addContactsChangeListener = (listener) => {
  if (!IS_IOS) insistOnPermission();
  fakeContacts.listeners.add(listener);
  return { remove: () => fakeContacts.listeners.delete(listener) };
};

type Details = Contacts.PartialContactDetails<[Contacts.ContactField.FULL_NAME, Contacts.ContactField.PHONES]>;

function detailsOf({ name, numbers }: BookEntry, id: number): Details {
  return {
    id: String(id),
    fullName: name ?? (IS_IOS ? '' : (numbers[0]?.number ?? null)),
    phones: numbers.map((number, index) => ({ id: `${id}.${index}`, ...number })),
  };
}

export const Contact = {
  async getAllDetails(
    fields: readonly `${Contacts.ContactField}`[],
    options: Contacts.ContactQueryOptions = {},
  ): Promise<Details[]> {
    const { offset = 0, limit, sortOrder } = options;
    fakeContacts.reads.push({ fields, ...options });
    do await new Promise((resume) => setTimeout(resume, 5));
    while (offset >= (fakeContacts.waitsFrom ?? Infinity));
    insistOnPermission();
    if (offset >= (fakeContacts.failsFrom ?? Infinity)) throw new Error('Cursor returned by query is null');

    const all = fakeContacts.book.map(detailsOf);
    if (sortOrder) all.sort((first, second) => (first.fullName ?? '').localeCompare(second.fullName ?? ''));
    const page = all.slice(offset, limit && offset + limit);
    if (!IS_IOS && limit && page.length >= MOST_SQL_VARIABLES) throw new Error('too many SQL variables');
    return page;
  },
};
