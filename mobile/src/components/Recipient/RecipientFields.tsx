import type { ReactNode } from 'react';
import type { Recipient } from '../../hooks/useRecipient';
import { Field } from '../Common/Field';
import { Column } from '../Common/Layout';
import { NetworkPicker } from './NetworkPicker';
import { RecentNumbers } from './RecentNumbers';

/** Who a top-up is for. Airtime and Data share it. */
export function RecipientFields({ recipient }: { recipient: Recipient }): ReactNode {
  return (
    <Column gap="gutter">
      <Column gap="sm">
        <Field
          label="Phone number"
          prominent
          inputMode="tel"
          autoComplete="off"
          value={recipient.text}
          error={recipient.phoneError}
          onChangeText={recipient.type}
          onBlur={recipient.leaveField}
        />
        <RecentNumbers recipient={recipient} />
      </Column>
      <NetworkPicker recipient={recipient} />
    </Column>
  );
}
