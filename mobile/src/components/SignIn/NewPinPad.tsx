import { parseNewPin } from '@shikena/domain/pin';
import { useState, type ReactNode } from 'react';
import type { NewPin } from '../../api/pin';
import type { Sending } from '../../hooks/sending';
import { useHome } from '../../hooks/useHome';
import { Awaiting } from '../Common/Awaiting';
import { Problem } from '../Common/Callout';
import { PinPad } from '../Common/PinPad';
import { Waiting } from '../Common/Waiting';

/** Takes a new PIN twice, and saves it once both entries match. */
export function NewPinPad({ saving }: { saving: Sending<NewPin> }): ReactNode {
  const home = useHome();
  const [{ first, error }, setEntry] = useState<{ first?: string; error?: string }>({});
  if (!home.data) return <Awaiting query={home} />;
  if (saving.isPending) return <Waiting title="Saving your PIN" />;
  const salt = home.data.profile.pinSalt;

  function take(pin: string): void {
    if (first === undefined) {
      const parsed = parseNewPin(pin);
      setEntry(parsed.ok ? { first: pin } : { error: parsed.message });
    } else if (pin === first) {
      setEntry({});
      saving.mutate({ pin, salt });
    } else {
      setEntry({ error: 'The two PINs did not match. Start again.' });
    }
  }

  return (
    <>
      <Problem error={saving.error} />
      <PinPad prompt={first ? 'Enter the same PIN again' : 'Choose a 4-digit PIN'} error={error} onComplete={take} />
    </>
  );
}
