import { signInSchema } from '@shikena/domain/credentials';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText } from '../components/Common/AppText';
import { Card } from '../components/Common/Card';
import { EmailField } from '../components/Common/FormField';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Submit } from '../components/Common/Submit';
import { SupportAddress } from '../components/SignIn/SupportAddress';
import { requestCode } from '../hooks/gettingIn';
import { unlessBusy } from '../hooks/sending';
import { useSchemaForm } from '../hooks/useSchemaForm';
import type { ScreenProps } from '../navigation/routes';
import { CODE_TITLES } from '../wording/security';

const FORM = signInSchema.pick({ email: true });

const PROMISES = {
  signIn: 'We will email you a code that signs you in. You need no password.',
  reset: 'We will email you a code. With it, you can choose a new password.',
};

export function AskForCodeScreen({ navigation, route }: ScreenProps<'AskForCode'>): ReactNode {
  const { purpose } = route.params;
  const { control, handleSubmit } = useSchemaForm(FORM, { email: route.params.email });
  const asking = useMutation({
    mutationFn: ({ email }: { email: string }) => requestCode({ email, purpose }),
    onSuccess: (_, { email }) => navigation.navigate('EnterCode', { email, purpose }),
  });
  const submit = handleSubmit(unlessBusy(asking));
  return (
    <ScreenFrame title={CODE_TITLES[purpose]} footer={<Submit label="Send code" sending={asking} onPress={submit} />}>
      <AppText ink="muted">{PROMISES[purpose]}</AppText>
      <Card>
        <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submit} />
      </Card>
      <SupportAddress />
    </ScreenFrame>
  );
}
