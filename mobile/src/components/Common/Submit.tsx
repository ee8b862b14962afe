import type { ComponentProps, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from './Button';
import { Problem } from './Callout';

type Props = ComponentProps<typeof Button> & { sending: { isPending: boolean; error: Error | null } };

/** A form's main button, with its progress and the reason that it last failed. */
export function Submit({ sending, onPress, ...button }: Props): ReactNode {
  function send(): void {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <>
      <Problem error={sending.error} />
      <Button busy={sending.isPending} onPress={send} {...button} />
    </>
  );
}
