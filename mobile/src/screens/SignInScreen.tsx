import { signInSchema } from '@shikena/domain/credentials';
import type { ReactNode } from 'react';
import { signInWithPassword } from '../api/signIn';
import { AppText } from '../components/Common/AppText';
import { Button } from '../components/Common/Button';
import { Card } from '../components/Common/Card';
import { EmailField, leadsTo, PasswordField } from '../components/Common/FormField';
import { Row } from '../components/Common/Layout';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Submit } from '../components/Common/Submit';
import { SupportAddress } from '../components/SignIn/SupportAddress';
import { useAdmission } from '../hooks/gettingIn';
import { unlessBusy } from '../hooks/sending';
import { useSchemaForm } from '../hooks/useSchemaForm';
import type { Routes, ScreenProps } from '../navigation/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { control, handleSubmit, setFocus, getValues } = useSchemaForm(signInSchema, { email: '', password: '' });
  const signingIn = useAdmission(signInWithPassword);
  const submit = handleSubmit(unlessBusy(signingIn));

  function askForCode(purpose: Routes['AskForCode']['purpose']): void {
    navigation.navigate('AskForCode', { purpose, email: getValues('email') });
  }

  return (
    <ScreenFrame title="Welcome back" footer={<Submit label="Sign in" sending={signingIn} onPress={submit} />}>
      <AppText ink="muted">Sign in with your password, or with a code sent to your email.</AppText>
      <Card>
        <EmailField control={control} name="email" {...leadsTo(() => setFocus('password'))} />
        <PasswordField control={control} name="password" label="Password" onSubmitEditing={submit} />
        <Row spread wrap gap="xs">
          <Button look="link" label="Email me a code" onPress={() => askForCode('signIn')} />
          <Button look="link" label="Forgot password?" onPress={() => askForCode('reset')} />
        </Row>
      </Card>
      <Button look="link" label="I need a new account" onPress={() => navigation.replace('SignUp')} />
      <SupportAddress />
    </ScreenFrame>
  );
}
