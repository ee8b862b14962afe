import type { ReactNode } from 'react';
import type { VerifyForm } from '../../hooks/useVerifyForm';
import { Button } from '../Common/Button';

/** Holds a screen's footer until the number is found, so that nothing leads to Confirm before then. */
export function VerifyButton({ form }: { form: VerifyForm }): ReactNode {
  return <Button label={form.busy ? 'Verifying' : 'Verify'} busy={form.busy} onPress={form.submit} />;
}
