import { useState } from 'react';
import { Keyboard } from 'react-native';
import { allowsReading, askForContacts } from '../stores/contacts';
import { useContactsRefusal } from '../stores/contactsRefusal';
import { whyNoContacts, type Explanation } from '../wording/contacts';
import { useContacts } from './useContacts';

export type ContactsOption = {
  offered: boolean;
  pickerOpen: boolean;
  /** Why the option has just gone. */
  explanation?: Explanation;
  open(): Promise<void>;
  close(): void;
};

export function useContactsOption(): ContactsOption {
  const access = useContacts((contacts) => contacts.access);
  const { refused } = useContactsRefusal();
  const [showing, setShowing] = useState<'picker' | 'explanation' | null>(null);

  // A picker that lost its permission stays shut when the permission returns.
  if (showing === 'picker' && !allowsReading(access)) setShowing(null);

  return {
    offered: !refused,
    pickerOpen: showing === 'picker',
    explanation: showing === 'explanation' && refused ? whyNoContacts(access) : undefined,
    async open() {
      Keyboard.dismiss();
      setShowing(allowsReading(access) || (await askForContacts()) ? 'picker' : 'explanation');
    },
    close: () => setShowing(null),
  };
}
