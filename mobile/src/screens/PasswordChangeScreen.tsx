import { passwordChangeSchema } from '@shikena/domain/credentials';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { reloadHome } from '../api/home';
import { replacePassword } from '../api/password';
import { AppText } from '../components/Common/AppText';
import { Card } from '../components/Common/Card';
import { leadsTo, NewPasswordField, PasswordField } from '../components/Common/FormField';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Submit } from '../components/Common/Submit';
import { toast } from '../components/Common/Toasts';
import { ForgotPasswordLink } from '../components/SignIn/ForgotPasswordLink';
import { unlessBusy } from '../hooks/sending';
import { useSchemaForm } from '../hooks/useSchemaForm';
import type { ScreenProps } from '../navigation/routes';
import { PASSWORD_CHANGED } from '../wording/security';

export function PasswordChangeScreen({ navigation }: ScreenProps<'PasswordChange'>): ReactNode {
  const { control, handleSubmit, setFocus } = useSchemaForm(passwordChangeSchema, { current: '', password: '' });
  const changing = useMutation({
    mutationFn: replacePassword,
    onSuccess() {
      toast(PASSWORD_CHANGED);
      void reloadHome();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const submit = handleSubmit(unlessBusy(changing));
  return (
    <ScreenFrame title="Change password" footer={<Submit label="Save password" sending={changing} onPress={submit} />}>
      <AppText ink="muted">Your other devices will be signed out. This phone stays signed in.</AppText>
      <Card>
        <PasswordField
          control={control}
          name="current"
          label="Current password"
          {...leadsTo(() => setFocus('password'))}
        />
        <NewPasswordField control={control} name="password" label="New password" onSubmitEditing={submit} />
      </Card>
      <ForgotPasswordLink />
    </ScreenFrame>
  );
}
