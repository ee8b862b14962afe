import type { Purchase } from '@shikena/domain/draft';
import { useEffect } from 'react';
import { keepContactsFresh, useContactsStore, type Contacts } from '../stores/contacts';
import { namesText } from '../wording/contacts';

/** Reading starts only once something that wants contacts has been drawn, so it never delays launch. */
export function useContacts<Part>(select: (contacts: Contacts) => Part): Part {
  useEffect(keepContactsFresh, []);
  return useContactsStore(select);
}

/** What the user calls a number, leaving out a name that is already in sight. */
export function useSavedName(phone: string | null | undefined, besides?: string): string | undefined {
  return useContacts(({ book }) => namesText(book.names.get(phone ?? '')?.filter((name) => name !== besides)));
}

/** A meter or smartcard number can look like a phone number, and is nobody's contact. */
export function useRecipientName(purchase: Purchase | undefined): string | undefined {
  const isTopUp = purchase?.category === 'airtime' || purchase?.category === 'data';
  return useSavedName(isTopUp ? purchase.recipient : null);
}
