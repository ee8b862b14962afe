import type { ReactNode } from 'react';
import type { VerifyForm } from '../../hooks/useVerifyForm';
import { Field, type FieldProps } from '../Common/Field';
import { Column } from '../Common/Layout';
import { VerifiedCard } from './VerifiedCard';
import { VerifyFailure } from './VerifyFailure';

/** The number and, under it, what Verify made of it. `hint` says where to find the number, until it is found. */
export function VerifyField({ form, hint, ...field }: FieldProps & { form: VerifyForm }): ReactNode {
  return (
    <Column>
      <Field
        prominent
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="go"
        value={form.text}
        onChangeText={form.setText}
        onSubmitEditing={form.submit}
        error={form.mistake}
        hint={form.found ? undefined : hint}
        {...field}
      />
      {form.found && <VerifiedCard verification={form.found} />}
      <VerifyFailure failure={form.failure} onRetry={form.retry} />
    </Column>
  );
}
