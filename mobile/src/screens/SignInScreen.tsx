import { signInSchema } from '@shikena/domain/credentials';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { signInWithPassword } from '../api/signIn';
import { Button } from '../components/Common/Button';
import { Problem } from '../components/Common/Callout';
import { EmailField, leadsTo, PasswordField } from '../components/Common/FormField';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { enterAccount } from '../hooks/account';
import { useSchemaForm } from '../hooks/useSchemaForm';

export function SignInScreen(): ReactNode {
  const { control, handleSubmit, setFocus } = useSchemaForm(signInSchema, { email: '', password: '' });
  const signingIn = useMutation({ mutationFn: signInWithPassword, onSuccess: enterAccount });
  const submit = handleSubmit((details) => signingIn.mutate(details));
  return (
    <ScreenFrame
      title="Welcome back"
      footer={
        <>
          <Problem error={signingIn.error} />
          <Button label="Sign in" busy={signingIn.isPending} onPress={submit} />
        </>
      }
    >
      <EmailField control={control} name="email" {...leadsTo(() => setFocus('password'))} />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
    </ScreenFrame>
  );
}
