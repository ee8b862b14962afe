import type { ReactNode } from 'react';
import { openContactsSettings } from '../../device/contacts';
import { useContacts } from '../../hooks/useContacts';
import { refreshContacts } from '../../stores/contacts';
import { Callout } from '../Common/Callout';

/** Says why the list is not the whole address book, when it is not. */
export function MissingContacts(): ReactNode {
  const { access, book, reading } = useContacts((contacts) => contacts);
  if (reading === 'failed' && book.people.length > 0) {
    return (
      <Callout
        tone="warning"
        title="Some contacts may be missing"
        message="We could not read them all."
        actions={[{ label: 'Try again', onPress: refreshContacts }]}
      />
    );
  }
  if (access !== 'chosen') return null;
  return (
    <Callout
      tone="muted"
      title="Only the contacts you chose"
      message="Shikena cannot see the rest."
      actions={[{ label: 'Share more in Settings', onPress: openContactsSettings }]}
    />
  );
}
