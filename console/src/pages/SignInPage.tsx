import { signInSchema, type SignInDetails } from '@shikena/domain/credentials';
import { isRefusal } from '@shikena/domain/refusal';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { signIn } from '../api/access';
import { Button } from '../components/Common/Button';
import { Doorway } from '../components/Common/Doorway';
import { FormField } from '../components/Common/FormField';
import { Problem } from '../components/Common/Problem';
import { useSchemaForm } from '../fromPhone';

export function SignInPage({ turnedAway }: { turnedAway?: string }): ReactNode {
  const cache = useQueryClient();
  const { control, handleSubmit } = useSchemaForm(signInSchema, { email: '', password: '' });
  const attempt = useMutation({ mutationFn: (details: SignInDetails) => signIn(cache, details) });
  return (
    <Doorway title="Sign in">
      <form noValidate onSubmit={handleSubmit((details) => attempt.mutate(details))} className="grid gap-5">
        <FormField control={control} name="email" label="Email" inputMode="email" autoComplete="username" autoFocus />
        <FormField control={control} name="password" label="Password" type="password" autoComplete="current-password" />
        <Problem error={attempt.isIdle || isRefusal(attempt.error, 'forbidden') ? turnedAway : attempt.error} />
        <Button label="Sign in" look="main" busy={attempt.isPending} />
      </form>
      <p className="text-caption text-ink-muted">Forgot your password? Reset it in the Shikena app.</p>
    </Doorway>
  );
}
