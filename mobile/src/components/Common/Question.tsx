import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Submit } from './Submit';

type RenderTrigger = (ask: () => void) => ReactNode;

type Props = {
  opener: RenderTrigger;
  title: string;
  message: string;
  yes: string;
  no: string;
  act: () => Promise<void>;
};

/** A control whose action is asked about first. The sheet stays open until that action has worked. */
export function Question({ opener, title, message, yes, no, act }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const acting = useMutation({ mutationFn: () => act(), onSuccess: close });

  function ask(): void {
    acting.reset();
    setAsking(true);
  }

  return (
    <>
      {opener(ask)}
      {asking && (
        <Sheet title={title} onClose={close}>
          <AppText ink="muted">{message}</AppText>
          <Submit label={yes} sending={acting} onPress={acting.mutate} />
          <Button look="outline" label={no} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
