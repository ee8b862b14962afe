import { useNavigation } from '@react-navigation/native';
import { formatNairaShort } from '@shikena/domain/money';
import type { Refusal } from '@shikena/domain/refusal';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { agoText, momentText, timeText } from '../../wording/dates';
import { Button } from '../Common/Button';
import { Callout } from '../Common/Callout';

const A_MINUTE_MS = 60_000;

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
    case 'pin_locked': {
      // Rounded up, so that the lock has really ended at the time shown.
      const until = timeText(Math.ceil(Date.parse(refusal.details.lockedUntil) / A_MINUTE_MS) * A_MINUTE_MS);
      return (
        <>
          <Callout
            tone="danger"
            icon={Lock}
            title={`Purchases are locked until ${until}`}
            message="The PIN was wrong 5 times. Your money is safe."
          />
          {goBack}
        </>
      );
    }
    case 'spending_capped':
      return (
        <>
          <Callout
            tone="warning"
            icon={Lock}
            title={`You can spend ${formatNairaShort(refusal.details.leftKobo)} more for now`}
            message={`${refusal.message} The limit ends: ${momentText(refusal.details.until)}.`}
          />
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
