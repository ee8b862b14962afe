import type { ContactNumber } from '@shikena/domain/contact';
import { formatPhone } from '@shikena/domain/phone';
import type { ContactsAccess } from '../device/contacts';

export type Explanation = { title: string; message: string };

export function whyNoContacts(access: ContactsAccess): Explanation {
  return access === 'noBook'
    ? { title: 'No contacts in a browser', message: 'Type the number, or use the phone app to pick a contact.' }
    : { title: 'Contacts are off', message: 'You can still type the number. To turn contacts on, go to Profile.' };
}

export function namesText(names: string[] = []): string | undefined {
  return names.join(' / ') || undefined;
}

export function numberText({ phone, unusable }: ContactNumber): string {
  return unusable?.asSaved ?? formatPhone(phone);
}

/** The phone's own labels come as `workMobile` or `_$!<Car>!$_`. One that the user wrote keeps its spelling. */
export function numberLabelText({ label }: ContactNumber): string {
  const bare = label.replace(/^_\$!<(.*)>!\$_$/, '$1').trim() || 'phone';
  if (!/^[a-z]{2,}([A-Z][a-z]+)*$/.test(bare)) return bare;
  return bare.charAt(0).toUpperCase() + bare.slice(1).replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
}
