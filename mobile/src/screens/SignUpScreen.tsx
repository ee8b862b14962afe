import { SHORTEST_PASSWORD, signUpSchema } from '@shikena/domain/credentials';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { signUp } from '../api/signIn';
import { Button } from '../components/Common/Button';
import { Problem } from '../components/Common/Callout';
import { EmailField, FormField, leadsTo, PasswordField } from '../components/Common/FormField';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { enterAccount } from '../hooks/account';
import { useSchemaForm } from '../hooks/useSchemaForm';
import type { ScreenProps } from '../navigation/routes';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactNode {
  const { control, handleSubmit, setFocus } = useSchemaForm(signUpSchema, {
    fullName: '',
    email: '',
    phone: '',
    password: '',
  });
  const signingUp = useMutation({ mutationFn: signUp, onSuccess: enterAccount });
  const submit = handleSubmit((details) => signingUp.mutate(details));
  return (
    <ScreenFrame
      title="Create your account"
      footer={
        <>
          <Problem error={signingUp.error} />
          <Button label="Create account" busy={signingUp.isPending} onPress={submit} />
        </>
      }
    >
      <FormField
        control={control}
        name="fullName"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        {...leadsTo(() => setFocus('email'))}
      />
      <EmailField control={control} name="email" {...leadsTo(() => setFocus('phone'))} />
      <FormField
        control={control}
        name="phone"
        label="Phone number"
        inputMode="tel"
        autoComplete="tel"
        {...leadsTo(() => setFocus('password'))}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="new-password"
        hint={`At least ${SHORTEST_PASSWORD} characters`}
        onSubmitEditing={submit}
      />
      <Button look="link" label="I already have an account" onPress={() => navigation.replace('SignIn')} />
    </ScreenFrame>
  );
}
