import { formatNairaShort } from '@shikena/domain/money';
import type { SpendingCap } from '@shikena/domain/profile';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useCurrentDay } from '../../stores/currentDay';
import { formatCapEnd, lockEndText } from '../../wording/security';
import { Callout } from '../Common/Callout';

export function PinLockCallout({ lockedUntil }: { lockedUntil: string }): ReactNode {
  return (
    <Callout
      tone="danger"
      icon={Lock}
      title={`Purchases are locked until ${lockEndText(lockedUntil)}`}
      message="The PIN was wrong 5 times. Your money is safe."
    />
  );
}

export function SpendingCapCallout({ cap: { leftKobo, until } }: { cap: SpendingCap }): ReactNode {
  const today = useCurrentDay();
  const allowed = leftKobo > 0 ? `You can spend ${formatNairaShort(leftKobo)} more` : 'You cannot spend more';
  return (
    <Callout
      tone="warning"
      icon={Lock}
      title={`${allowed} until ${formatCapEnd(until, today)}`}
      message="Your PIN was reset soon after your password or email changed. We limit spending in case that was not you."
    />
  );
}
