import { passwordCheckSchema, type PasswordCheck } from '@shikena/domain/credentials';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { unlessBusy, type Sending } from '../../hooks/sending';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { PasswordField } from '../Common/FormField';
import { Headline } from '../Common/Headline';
import { ScreenFrame } from '../Common/ScreenFrame';
import { Submit } from '../Common/Submit';
import { ForgotPasswordLink } from './ForgotPasswordLink';

/** Asks someone who is already signed in for their password. */
export function PasswordStep({ title, checking }: { title: string; checking: Sending<PasswordCheck> }): ReactNode {
  const { control, handleSubmit } = useSchemaForm(passwordCheckSchema, { password: '' });
  const submit = handleSubmit(unlessBusy(checking));
  return (
    <ScreenFrame title={title} footer={<Submit label="Continue" sending={checking} onPress={submit} />}>
      <Headline icon={ShieldCheck} title="First, is it you?">
        Enter the password that you sign in with.
      </Headline>
      <PasswordField control={control} name="password" label="Password" onSubmitEditing={submit} />
      <ForgotPasswordLink />
    </ScreenFrame>
  );
}
