import type { ComponentProps, ReactNode } from 'react';
import { Button } from './Button';
import { Problem } from './Callout';

type Props = ComponentProps<typeof Button> & { sending: { isPending: boolean; error: Error | null } };

/** A form's main button, with its progress and the reason that it last failed. */
export function Submit({ sending, ...button }: Props): ReactNode {
  return (
    <>
      <Problem error={sending.error} />
      <Button busy={sending.isPending} {...button} />
    </>
  );
}
