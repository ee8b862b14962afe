import { AddressBookBuilder, type AddressBook } from './addressBook.ts';
import type { SavedContact } from './contact.ts';

export type PageOfContacts = { limit: number; offset: number };

type Reading = {
  readPage(page: PageOfContacts): Promise<SavedContact[]>;
  /** Gets the book so far after each page, and nothing once `signal` has aborted. */
  onPage(book: AddressBook, whole: boolean): void;
  signal: AbortSignal;
};

// A few screens' worth, so that rows appear at once.
const FIRST_PAGE_SIZE = 60;
// Android binds each contact of a page to a SQL variable, and before Android 12 there are only 999.
const PAGE_SIZE = 500;
// Half a frame. Going by the clock gives a slow phone smaller helpings.
const LONGEST_STRETCH_MS = 8;

async function addInStretches(builder: AddressBookBuilder, page: SavedContact[]): Promise<void> {
  let since = performance.now();
  for (const contact of page) {
    builder.add(contact);
    if (performance.now() - since < LONGEST_STRETCH_MS) continue;
    await new Promise((resume) => setTimeout(resume, 0));
    since = performance.now();
  }
}

/** Reads a book of any size without holding up typing or scrolling. */
export async function readAddressBook({ readPage, onPage, signal }: Reading): Promise<void> {
  const builder = new AddressBookBuilder();
  for (let offset = 0, limit = FIRST_PAGE_SIZE; ; offset += limit, limit = PAGE_SIZE) {
    const page = await readPage({ limit, offset });
    await addInStretches(builder, page);
    if (signal.aborted) return;
    const whole = page.length < limit;
    onPage(builder.soFar(), whole);
    if (whole) return;
  }
}
