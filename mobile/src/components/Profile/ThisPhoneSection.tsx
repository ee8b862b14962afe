import type { ReactNode } from 'react';
import { useContacts } from '../../hooks/useContacts';
import { usePreferences, type Appearance } from '../../stores/preferences';
import { Menu } from '../Common/Menu';
import { Section } from '../Common/Section';
import { Segments } from '../Common/Segments';
import { ContactsAccessRow } from '../Contacts/ContactsAccessRow';

const APPEARANCES: Record<Appearance, string> = { light: 'Light', dark: 'Dark', system: 'Auto' };

export function ThisPhoneSection(): ReactNode {
  const chosenAppearance = usePreferences((preferences) => preferences.appearance);
  const contactsAccess = useContacts((contacts) => contacts.access);
  return (
    <Section title="On this phone">
      <Segments
        label="Appearance"
        options={APPEARANCES}
        value={chosenAppearance}
        onChange={(appearance) => usePreferences.setState({ appearance })}
      />
      {contactsAccess !== 'noBook' && (
        <Menu>
          <ContactsAccessRow access={contactsAccess} />
        </Menu>
      )}
    </Section>
  );
}
