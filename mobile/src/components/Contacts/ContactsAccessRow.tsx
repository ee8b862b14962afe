import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactNode } from 'react';
import { openContactsSettings, type ContactsAccess } from '../../device/contacts';
import { askForContacts } from '../../stores/contacts';
import { MenuRow } from '../Common/Menu';

type Access = Exclude<ContactsAccess, 'noBook'>;
type NextStep = { subtitle: string; take: () => Promise<unknown> };

const ASK: NextStep = { subtitle: 'Off. Tap to pick people by name', take: askForContacts };

const NEXT_STEPS: Record<Access, NextStep> = {
  unasked: ASK,
  denied: ASK,
  blocked: { subtitle: 'Off. Turn on in Settings', take: openContactsSettings },
  chosen: { subtitle: 'Only those you chose. Share more in Settings', take: openContactsSettings },
  all: { subtitle: 'On. Names never leave this phone', take: openContactsSettings },
};

export function ContactsAccessRow({ access }: { access: Access }): ReactNode {
  const { subtitle, take } = NEXT_STEPS[access];
  return <MenuRow icon={BookUser} title="Contacts" subtitle={subtitle} onPress={take} />;
}
