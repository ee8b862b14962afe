import { AddressBookBuilder } from '@shikena/domain/addressBook';
import type { BookEntry } from '../../fakes/contacts/sampleBook.ts';

export function asSaved({ name, numbers }: BookEntry) {
  return { fullName: name, phones: numbers };
}

export function bookOf(entries: BookEntry[]) {
  const builder = new AddressBookBuilder();
  for (const entry of entries) builder.add(asSaved(entry));
  return builder.soFar();
}
