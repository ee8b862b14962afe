import { EMPTY_BOOK, type AddressBook } from '@shikena/domain/addressBook';
import { readAddressBook } from '@shikena/domain/readAddressBook';
import { create } from 'zustand';
import {
  checkContactsAccess,
  readContactsPage,
  requestContactsAccess,
  watchContacts,
  type ContactsAccess,
} from '../device/contacts';
import { watchForeground } from '../device/foreground';
import { noteContactsRefusal, useContactsRefusal } from './contactsRefusal';
import { useSession } from './session';

export type Contacts = { access: ContactsAccess; book: AddressBook; reading: 'underWay' | 'done' | 'failed' };

const NOTHING_READ = { book: EMPTY_BOOK, reading: 'done' } as const;
// An account that syncs reports its changes one by one.
const QUIET_AFTER_CHANGE_MS = 1_000;

/** In memory only, and apart from the query cache, so that nothing can write a name to storage. */
export const useContactsStore = create<Contacts>(() => ({ access: 'unasked', ...NOTHING_READ }));

let currentRead: AbortController | undefined;
let rereadTimer: ReturnType<typeof setTimeout> | undefined;
let stopWatchingBook: (() => void) | undefined;
let stopWatchingForeground: (() => void) | undefined;

export function allowsReading(access: ContactsAccess): access is 'all' | 'chosen' {
  return access === 'all' || access === 'chosen';
}

async function readBook(signal: AbortSignal): Promise<void> {
  function onPage(book: AddressBook, whole: boolean): void {
    if (whole) useContactsStore.setState({ book, reading: 'done' });
    // A second reading must not shrink the list under the user's thumb.
    else if (book.people.length > useContactsStore.getState().book.people.length) useContactsStore.setState({ book });
  }

  try {
    await readAddressBook({ readPage: readContactsPage, onPage, signal });
  } catch {
    const access = await checkContactsAccess();
    if (signal.aborted) return;
    if (allowsReading(access)) useContactsStore.setState({ reading: 'failed' });
    else dropBook(access);
  }
}

function dropBook(access: ContactsAccess): void {
  currentRead?.abort();
  clearTimeout(rereadTimer);
  stopWatchingBook?.();
  stopWatchingBook = undefined;
  useContactsStore.setState({ access, ...NOTHING_READ });
}

function rereadWhenQuiet(): void {
  clearTimeout(rereadTimer);
  rereadTimer = setTimeout(refreshContacts, QUIET_AFTER_CHANGE_MS);
}

function actOn(access: ContactsAccess): void {
  if (!useSession.getState().userId) return;
  if (allowsReading(access) || access === 'unasked') noteContactsRefusal(false);
  if (!allowsReading(access)) return dropBook(access);

  stopWatchingBook ??= watchContacts(rereadWhenQuiet);
  currentRead?.abort();
  currentRead = new AbortController();
  useContactsStore.setState({ access, reading: 'underWay' });
  void readBook(currentRead.signal);
}

/** Starts to read the book afresh if that is allowed, and drops it if not. It never prompts. */
export async function refreshContacts(): Promise<void> {
  actOn(await checkContactsAccess());
}

/** The only way to the phone's prompt, which does not show if the answer is known. Says whether we may read. */
export async function askForContacts(): Promise<boolean> {
  const access = await requestContactsAccess();
  actOn(access);
  noteContactsRefusal(!allowsReading(access));
  return allowsReading(access);
}

/** From its first call until sign-out. The book and the permission can both change while the user is away. */
export function keepContactsFresh(): void {
  if (stopWatchingForeground) return;
  stopWatchingForeground = watchForeground((inFront) => inFront && void refreshContacts());
  void useContactsRefusal.open().then(refreshContacts);
}

useSession.subscribe(({ userId }) => {
  if (userId) return;
  stopWatchingForeground?.();
  stopWatchingForeground = undefined;
  dropBook('unasked');
});
