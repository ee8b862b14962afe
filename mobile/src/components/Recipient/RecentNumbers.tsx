import { formatPhone } from '@shikena/domain/phone';
import type { ReactNode } from 'react';
import { useHome } from '../../hooks/useHome';
import type { Recipient } from '../../hooks/useRecipient';
import { Chip, ChipStrip } from '../Common/Chip';
import { NumberChip } from './NumberChip';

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
        onPress={() => recipient.pick(ownPhone)}
      />
      {home.recentNumbers
        .filter(({ phone }) => phone !== ownPhone)
        .map(({ phone }) => (
          <NumberChip key={phone} phone={phone} recipient={recipient} />
        ))}
    </ChipStrip>
  );
}
