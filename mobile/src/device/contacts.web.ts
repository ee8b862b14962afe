import type * as Phone from './contacts';

// A browser has no address book.
export const checkContactsAccess: typeof Phone.checkContactsAccess = async () => 'noBook';
export const requestContactsAccess: typeof Phone.requestContactsAccess = checkContactsAccess;
export const openContactsSettings: typeof Phone.openContactsSettings = async () => {};
export const readContactsPage: typeof Phone.readContactsPage = async () => [];
export const watchContacts: typeof Phone.watchContacts = () => () => {};
