import { signUpSchema } from '@shikena/domain/credentials';
import type { ReactNode } from 'react';
import { Button } from '../components/Common/Button';
import { Card } from '../components/Common/Card';
import { EmailField, FormField, leadsTo, NewPasswordField } from '../components/Common/FormField';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Submit } from '../components/Common/Submit';
import { FULL_NAME_FIELD, OWN_PHONE_FIELD } from '../components/SignIn/detailFields';
import { startSignUp, useAdmission } from '../hooks/gettingIn';
import { unlessBusy } from '../hooks/sending';
import { useSchemaForm } from '../hooks/useSchemaForm';
import type { ScreenProps } from '../navigation/routes';

const BLANK = { fullName: '', email: '', phone: '', password: '' };

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactNode {
  const { control, handleSubmit, setFocus } = useSchemaForm(signUpSchema, BLANK);
  const signingUp = useAdmission(startSignUp);
  const submit = handleSubmit(unlessBusy(signingUp));
  return (
    <ScreenFrame
      title="Create your account"
      footer={<Submit label="Create account" sending={signingUp} onPress={submit} />}
    >
      <Card>
        <FormField control={control} name="fullName" {...FULL_NAME_FIELD} {...leadsTo(() => setFocus('email'))} />
        <EmailField control={control} name="email" {...leadsTo(() => setFocus('phone'))} />
        <FormField control={control} name="phone" {...OWN_PHONE_FIELD} {...leadsTo(() => setFocus('password'))} />
        <NewPasswordField control={control} name="password" label="Password" onSubmitEditing={submit} />
      </Card>
      <Button look="link" label="I already have an account" onPress={() => navigation.replace('SignIn')} />
    </ScreenFrame>
  );
}
