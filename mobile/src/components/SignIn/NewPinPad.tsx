import { parseNewPin } from '@shikena/domain/pin';
import { useState, type ReactNode } from 'react';
import { PinPad } from '../Common/PinPad';

/** Takes a new PIN twice, and gives it once both entries match. */
export function NewPinPad({ onChosen }: { onChosen: (pin: string) => void }): ReactNode {
  const [{ first, error }, setEntry] = useState<{ first?: string; error?: string }>({});

  function take(pin: string): void {
    if (first === undefined) {
      const parsed = parseNewPin(pin);
      setEntry(parsed.ok ? { first: pin } : { error: parsed.message });
    } else if (pin === first) {
      setEntry({});
      onChosen(pin);
    } else {
      setEntry({ error: 'The two PINs did not match. Start again.' });
    }
  }

  return (
    <PinPad prompt={first ? 'Enter the same PIN again' : 'Choose a 4-digit PIN'} error={error} onComplete={take} />
  );
}
