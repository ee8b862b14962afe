import { useMutation } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { reloadHome } from '../api/home';
import { setFirstPin } from '../api/pin';
import { AppText } from '../components/Common/AppText';
import { Brand } from '../components/Common/Brand';
import { Button } from '../components/Common/Button';
import { Problem } from '../components/Common/Callout';
import { IconBadge } from '../components/Common/IconBadge';
import { Middle, Row } from '../components/Common/Layout';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Waiting } from '../components/Common/Waiting';
import { NewPinPad } from '../components/SignIn/NewPinPad';
import { leaveAccount } from '../hooks/account';
import { useHome } from '../hooks/useHome';

export function SetPinScreen(): ReactNode {
  const salt = useHome().data?.profile.pinSalt;
  // Even a failure may have set the PIN, if only the reply was lost. Home knows.
  const saving = useMutation({ mutationFn: setFirstPin, onSettled: reloadHome });
  return (
    <ScreenFrame
      header={
        <Row spread wrap>
          <Brand />
          <Button look="link" label="Sign out" onPress={() => leaveAccount({ endedByServer: false })} />
        </Row>
      }
      footer={
        salt && !saving.isPending ? (
          <NewPinPad onChosen={(pin) => saving.mutate({ pin, salt })} />
        ) : (
          <Waiting title="Saving your PIN" />
        )
      }
    >
      <Middle>
        <IconBadge icon={LockKeyhole} scale="large" />
        <AppText role="heading" aria-level={1} variant="title" centred>
          Set your transaction PIN
        </AppText>
        <AppText ink="muted" centred>
          You will enter it for every purchase. Keep it to yourself: no one from Shikena will ever ask for it.
        </AppText>
      </Middle>
      <Problem error={saving.error} />
    </ScreenFrame>
  );
}
