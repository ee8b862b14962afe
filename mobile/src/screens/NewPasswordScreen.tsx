import { signUpSchema } from '@shikena/domain/credentials';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { NewPasswordField } from '../components/Common/FormField';
import { Headline } from '../components/Common/Headline';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Submit } from '../components/Common/Submit';
import { toast } from '../components/Common/Toasts';
import { WayOutHeader } from '../components/SignIn/WayOutHeader';
import { finishReset } from '../hooks/gettingIn';
import { unlessBusy } from '../hooks/sending';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { PASSWORD_CHANGED } from '../wording/security';

const FORM = signUpSchema.pick({ password: true });

export function NewPasswordScreen(): ReactNode {
  const { control, handleSubmit } = useSchemaForm(FORM, { password: '' });
  const saving = useMutation({ mutationFn: finishReset, onSuccess: () => toast(PASSWORD_CHANGED) });
  const submit = handleSubmit(unlessBusy(saving));
  return (
    <ScreenFrame header={<WayOutHeader />} footer={<Submit label="Save password" sending={saving} onPress={submit} />}>
      <Headline icon={KeyRound} title="Choose a new password">
        Saving it signs out your other devices.
      </Headline>
      <NewPasswordField control={control} name="password" label="New password" onSubmitEditing={submit} />
    </ScreenFrame>
  );
}
