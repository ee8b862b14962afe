import type { ReactNode } from 'react';
import { signInProblemText } from '../../wording/security';
import { Button } from '../Common/Button';
import { Callout } from '../Common/Callout';

type Props = { label: string; sending: { isPending: boolean; error: Error | null }; onPress: () => void };

/** A form's main button, with its progress and the reason that it last failed. */
export function Submit({ label, sending, onPress }: Props): ReactNode {
  return (
    <>
      {sending.error && <Callout tone="danger" message={signInProblemText(sending.error)} />}
      <Button label={label} busy={sending.isPending} onPress={onPress} />
    </>
  );
}
