import { useMutation } from '@tanstack/react-query';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../components/Common/Button';
import { Callout } from '../components/Common/Callout';
import { Headline } from '../components/Common/Headline';
import { Middle } from '../components/Common/Layout';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { WayOutHeader } from '../components/SignIn/WayOutHeader';
import { unlock } from '../hooks/appLock';

export function LockedScreen(): ReactNode {
  const { mutate: ask, data: passed, isError } = useMutation({ mutationFn: () => unlock('Unlock Shikena') });

  useEffect(() => {
    Keyboard.dismiss();
    ask();
  }, [ask]);

  return (
    <ScreenFrame header={<WayOutHeader />} footer={<Button label="Unlock" onPress={ask} />}>
      <Middle>
        <Headline icon={FingerprintPattern} title="Shikena is locked">
          Use your fingerprint, your face or the passcode of this phone.
        </Headline>
      </Middle>
      {(passed === false || isError) && (
        <Callout tone="muted" message="If it will not unlock, sign out and sign in again. Your money stays safe." />
      )}
    </ScreenFrame>
  );
}
