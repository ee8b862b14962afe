import type { SavedContact } from '@shikena/domain/contact';
import type { PageOfContacts } from '@shikena/domain/readAddressBook';
import {
  addContactsChangeListener,
  Contact,
  ContactField,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';
import { Linking } from 'react-native';

/** `chosen` is some contacts only. The phone will ask again after `denied`, but not after `blocked`. */
export type ContactsAccess = 'unasked' | 'all' | 'chosen' | 'denied' | 'blocked' | 'noBook';

function accessFrom({ granted, status, canAskAgain, accessPrivileges }: ContactsPermissionResponse): ContactsAccess {
  if (granted) return accessPrivileges === 'limited' ? 'chosen' : 'all';
  if (status === 'undetermined') return 'unasked';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Never shows a prompt. */
export async function checkContactsAccess(): Promise<ContactsAccess> {
  return accessFrom(await getPermissionsAsync());
}

export async function requestContactsAccess(): Promise<ContactsAccess> {
  return accessFrom(await requestPermissionsAsync());
}

export function openContactsSettings(): Promise<void> {
  return Linking.openSettings();
}

export function readContactsPage(page: PageOfContacts): Promise<SavedContact[]> {
  // Android's default is no order at all, and then pages could overlap or leave gaps.
  const sortOrder = ContactsSortOrder.GivenName;
  return Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES], { ...page, sortOrder });
}

/** Needs the permission: without it Android refuses to register the observer. */
export function watchContacts(onChange: () => void): () => void {
  const subscription = addContactsChangeListener(onChange);
  return () => subscription.remove();
}
