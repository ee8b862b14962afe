import { useMutation } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { reloadHome } from '../api/home';
import { setFirstPin } from '../api/pin';
import { Headline } from '../components/Common/Headline';
import { Middle } from '../components/Common/Layout';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { NewPinPad } from '../components/SignIn/NewPinPad';
import { WayOutHeader } from '../components/SignIn/WayOutHeader';

export function SetPinScreen(): ReactNode {
  // Even a failure may have set the PIN, if only the reply was lost. Home knows.
  const saving = useMutation({ mutationFn: setFirstPin, onSettled: reloadHome });
  return (
    <ScreenFrame header={<WayOutHeader />} footer={<NewPinPad saving={saving} />}>
      <Middle>
        <Headline icon={LockKeyhole} title="Set your transaction PIN">
          You will enter it for every purchase. No one from Shikena will ever ask for it.
        </Headline>
      </Middle>
    </ScreenFrame>
  );
}
