import { formatPhone, NETWORK_NAMES } from '@shikena/domain/phone';
import type { ReactNode } from 'react';
import { useHome } from '../../hooks/useHome';
import type { Recipient } from '../../hooks/useRecipient';
import { Chip, ChipStrip } from '../Common/Chip';

export function RecentNumbers({ recipient }: { recipient: Recipient }): ReactNode {
  const home = useHome().data;
  if (!home) return null;
  const ownPhone = home.profile.phone;
  return (
    <ChipStrip label="Recent numbers">
      <Chip
        label="My number"
        detail={formatPhone(ownPhone)}
        chosen={recipient.phone === ownPhone}
        onPress={() => recipient.type(ownPhone)}
      />
      {home.recentNumbers
        .filter(({ phone }) => phone !== ownPhone)
        .map(({ phone, network }) => (
          <Chip
            key={phone}
            label={formatPhone(phone)}
            detail={NETWORK_NAMES[recipient.networkOf(phone) ?? network]}
            chosen={recipient.phone === phone}
            onPress={() => recipient.type(phone)}
          />
        ))}
    </ChipStrip>
  );
}
