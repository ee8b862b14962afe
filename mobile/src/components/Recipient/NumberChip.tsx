import { formatPhone, NETWORK_NAMES } from '@shikena/domain/phone';
import type { ReactNode } from 'react';
import { useSavedName } from '../../hooks/useContacts';
import type { Recipient } from '../../hooks/useRecipient';
import { Chip } from '../Common/Chip';

export function NumberChip({ phone, recipient }: { phone: string; recipient: Recipient }): ReactNode {
  const name = useSavedName(phone);
  const network = recipient.networkOf(phone);
  const detail = [name && formatPhone(phone), network && NETWORK_NAMES[network]].filter(Boolean).join(' · ');
  return (
    <Chip
      label={name ?? formatPhone(phone)}
      detail={detail || undefined}
      chosen={recipient.phone === phone}
      onPress={() => recipient.pick(phone)}
    />
  );
}
