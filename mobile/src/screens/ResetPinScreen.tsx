import CircleCheck from 'lucide-react-native/icons/circle-check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { Button } from '../components/Common/Button';
import { Headline } from '../components/Common/Headline';
import { Middle } from '../components/Common/Layout';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { NewPinPad } from '../components/SignIn/NewPinPad';
import { PasswordStep } from '../components/SignIn/PasswordStep';
import { PinLockCallout, SpendingCapCallout } from '../components/SignIn/SpendingLimits';
import { usePinReset } from '../hooks/usePinReset';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Reset PIN';

export function ResetPinScreen({ navigation }: ScreenProps<'ResetPin'>): ReactNode {
  const reset = usePinReset();
  if (reset.step === 'password') return <PasswordStep title={TITLE} checking={reset.checking} />;

  if (reset.step === 'pin') {
    return (
      <ScreenFrame title={TITLE} footer={<NewPinPad saving={reset.saving} />}>
        <Middle>
          <Headline icon={LockKeyhole} title="Choose a new PIN">
            It replaces your old PIN on every device.
          </Headline>
        </Middle>
      </ScreenFrame>
    );
  }

  const { pinLockedUntil, spendingCap } = reset.profile;
  return (
    <ScreenFrame title={TITLE} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <Middle>
        <Headline icon={CircleCheck} title="Your new PIN is set">
          The old one no longer works.
        </Headline>
      </Middle>
      {pinLockedUntil && <PinLockCallout lockedUntil={pinLockedUntil} />}
      {spendingCap && <SpendingCapCallout cap={spendingCap} />}
    </ScreenFrame>
  );
}
