import { numbersSuggestedBy } from '@shikena/domain/contactSearch';
import { useMemo, type ReactNode } from 'react';
import { useContacts, useSavedName } from '../../hooks/useContacts';
import type { Recipient } from '../../hooks/useRecipient';
import { Callout } from '../Common/Callout';
import { ChipStrip } from '../Common/Chip';
import { Field } from '../Common/Field';
import { Column } from '../Common/Layout';
import { ContactsButton } from './ContactsButton';
import { NetworkPicker } from './NetworkPicker';
import { NumberChip } from './NumberChip';
import { RecentNumbers } from './RecentNumbers';

/** Who a top-up is for. Airtime and Data share it. */
export function RecipientFields({ recipient }: { recipient: Recipient }): ReactNode {
  const { text, phone, contacts } = recipient;
  const savedName = useSavedName(phone);
  const people = useContacts(({ book }) => book.people);
  const suggested = useMemo(() => (phone ? [] : numbersSuggestedBy(people, text)), [people, phone, text]);
  const suggesting = suggested.length > 0;
  return (
    <Column gap="gutter">
      <Column gap="sm">
        <Field
          label="Phone number"
          prominent
          inputMode="tel"
          autoComplete="off"
          value={text}
          error={recipient.phoneError}
          hint={savedName && `Saved as ${savedName}`}
          onChangeText={recipient.type}
          // Reaching for a suggestion is no mistake, and an error would move it from under the thumb.
          onBlur={suggesting ? undefined : recipient.leaveField}
          trailing={contacts.offered && <ContactsButton onPress={contacts.open} />}
        />
        {contacts.explanation && <Callout tone="muted" {...contacts.explanation} />}
        {suggesting ? (
          <ChipStrip label="Matching contacts">
            {suggested.map((number) => (
              <NumberChip key={number} phone={number} recipient={recipient} />
            ))}
          </ChipStrip>
        ) : (
          <RecentNumbers recipient={recipient} />
        )}
      </Column>
      <NetworkPicker recipient={recipient} />
    </Column>
  );
}
