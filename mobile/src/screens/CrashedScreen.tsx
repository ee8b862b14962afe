import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Brand } from '../components/Common/Brand';
import { Button } from '../components/Common/Button';
import { Headline } from '../components/Common/Headline';
import { Column, Middle } from '../components/Common/Layout';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { SupportAddress } from '../components/SignIn/SupportAddress';
import { forgetServerAnswers, leaveAccount } from '../hooks/account';
import { useSession } from '../stores/session';

export function CrashedScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const signedIn = useSession((session) => session.userId !== null);

  function startAgain(): void {
    forgetServerAnswers();
    onRetry();
  }

  return (
    <ScreenFrame
      header={<Brand />}
      footer={
        <>
          <Button label="Start again" onPress={startAgain} />
          {signedIn && <Button look="outline" label="Sign out" onPress={() => leaveAccount().finally(onRetry)} />}
        </>
      }
    >
      <Column fill>
        <Middle>
          <Headline icon={CircleAlert} tone="warning" title="Something went wrong">
            Your money is safe. If you were paying for something, Home will show how it ended.
          </Headline>
        </Middle>
      </Column>
      <SupportAddress />
    </ScreenFrame>
  );
}
