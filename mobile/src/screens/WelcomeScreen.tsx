import type { ReactNode } from 'react';
import { Brand } from '../components/Common/Brand';
import { Button } from '../components/Common/Button';
import { Callout } from '../components/Common/Callout';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Promises } from '../components/SignIn/Promises';
import type { ScreenProps } from '../navigation/routes';
import { useSession } from '../stores/session';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const endedBecause = useSession((session) => session.endedBecause);
  return (
    <ScreenFrame
      header={<Brand />}
      footer={
        <>
          <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
          <Button look="outline" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        </>
      }
    >
      {endedBecause && <Callout tone="warning" title="You were signed out" message={endedBecause} />}
      <Promises />
    </ScreenFrame>
  );
}
