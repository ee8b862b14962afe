import { useNavigation } from '@react-navigation/native';
import { formatNairaShort } from '@shikena/domain/money';
import { totalOf } from '@shikena/domain/order';
import { isRefusal } from '@shikena/domain/refusal';
import type { ReactNode } from 'react';
import type { Checkout } from '../../hooks/useCheckout';
import { useOnline } from '../../hooks/useOnline';
import { usePinAttempts } from '../../stores/pinAttempts';
import { counted } from '../../wording/counted';
import { Callout, Problem } from '../Common/Callout';
import { PinPad } from '../Common/PinPad';
import { Obstacle } from './Obstacle';
import { Progress } from './Progress';

// The keypad or an obstacle has already told of these.
const TOLD_ELSEWHERE = ['wrong_pin', 'pin_locked', 'insufficient_balance'] as const;

function Setback({ setback, total }: { setback: Checkout['setback']; total: string }): ReactNode {
  if (setback === 'not_charged') {
    return (
      <Callout tone="brand" title="You were not charged" message="The order did not go through. You can try again." />
    );
  }
  if (isRefusal(setback, 'price_changed')) {
    return (
      <Callout tone="warning" title={`The total is now ${total}`} message="The price changed. You were not charged." />
    );
  }
  return !TOLD_ELSEWHERE.some((code) => isRefusal(setback, code)) && <Problem error={setback} />;
}

/** The lower half of Confirm: the keypad, or whatever stands in its way. */
export function Payment({ checkout }: { checkout: Checkout }): ReactNode {
  const navigation = useNavigation();
  const online = useOnline();
  const triesLeft = usePinAttempts((attempts) => attempts.triesLeft);
  const totalKobo = totalOf(checkout.draft.price);
  const total = formatNairaShort(totalKobo);

  if (checkout.progress) return <Progress stage={checkout.progress} />;
  if (!online) return <Callout tone="muted" message="You can pay as soon as you are back online." />;
  if (checkout.obstacle) {
    return <Obstacle refusal={checkout.obstacle} totalKobo={totalKobo} onConfirmRepeat={checkout.confirmRepeat} />;
  }
  return (
    <>
      <Setback setback={checkout.setback} total={total} />
      <PinPad
        prompt={`Enter your PIN to pay ${total}`}
        error={triesLeft === null ? undefined : `Wrong PIN. ${counted(triesLeft, 'try', 'tries')} left.`}
        onComplete={checkout.pay}
        onForgot={() => navigation.navigate('ResetPin')}
      />
    </>
  );
}
