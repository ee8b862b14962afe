import { useNavigation } from '@react-navigation/native';
import { formatNairaShort } from '@shikena/domain/money';
import type { Refusal } from '@shikena/domain/refusal';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { agoText } from '../../wording/dates';
import { Button } from '../Common/Button';
import { Callout } from '../Common/Callout';
import { PinLockCallout, SpendingCapCallout } from '../SignIn/SpendingLimits';

type Props = { refusal: Refusal; totalKobo: number; onConfirmRepeat: () => void };

/** Why the order cannot be paid for yet, and the way on. */
export function Obstacle({ refusal, totalKobo, onConfirmRepeat }: Props): ReactNode {
  const navigation = useNavigation();
  const now = useNow(10_000);
  const goBack = <Button look="outline" label="Go back" onPress={navigation.goBack} />;

  switch (refusal.code) {
    case 'insufficient_balance': {
      const shortfallKobo = totalKobo - refusal.details.balanceKobo;
      return (
        <>
          <Callout
            tone="danger"
            title={refusal.message}
            message={`You need ${formatNairaShort(shortfallKobo)} more. We will keep this order for you.`}
          />
          <Button label="Fund wallet" onPress={() => navigation.navigate('Fund', { shortfallKobo })} />
        </>
      );
    }
    case 'repeat_purchase':
      return (
        <>
          <Callout
            tone="warning"
            title={`You bought this ${agoText(refusal.details.boughtAt, now)}`}
            message={`${refusal.details.pending ? 'That order is still on its way.' : 'That order was delivered.'} Do you want to pay for another?`}
          />
          <Button label="Yes, buy again" onPress={onConfirmRepeat} />
          {goBack}
        </>
      );
    case 'pin_locked':
      return (
        <>
          <PinLockCallout lockedUntil={refusal.details.lockedUntil} />
          {goBack}
        </>
      );
    case 'spending_capped':
      return (
        <>
          <SpendingCapCallout cap={refusal.details} />
          {goBack}
        </>
      );
    default:
      return (
        <>
          <Callout tone="danger" message={refusal.message} />
          {goBack}
        </>
      );
  }
}
