import { ownDetailsSchema } from '@shikena/domain/credentials';
import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { Card } from '../components/Common/Card';
import { FormField, leadsTo, NewPasswordField } from '../components/Common/FormField';
import { Headline } from '../components/Common/Headline';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Submit } from '../components/Common/Submit';
import { FULL_NAME_FIELD, OWN_PHONE_FIELD } from '../components/SignIn/detailFields';
import { WayOutHeader } from '../components/SignIn/WayOutHeader';
import { finishAccount } from '../hooks/gettingIn';
import { unlessBusy } from '../hooks/sending';
import { useSchemaForm } from '../hooks/useSchemaForm';

const BLANK = { fullName: '', phone: '', password: '' };

export function OwnDetailsScreen(): ReactNode {
  const { control, handleSubmit, setFocus } = useSchemaForm(ownDetailsSchema, BLANK);
  const finishing = useMutation({ mutationFn: finishAccount });
  const submit = handleSubmit(unlessBusy(finishing));
  return (
    <ScreenFrame
      header={<WayOutHeader />}
      footer={<Submit label="Save and continue" sending={finishing} onPress={submit} />}
    >
      <Headline icon={MailCheck} title="Finish your account">
        Your email is confirmed. These details make the wallet yours alone.
      </Headline>
      <Card>
        <FormField control={control} name="fullName" {...FULL_NAME_FIELD} {...leadsTo(() => setFocus('phone'))} />
        <FormField control={control} name="phone" {...OWN_PHONE_FIELD} {...leadsTo(() => setFocus('password'))} />
        <NewPasswordField control={control} name="password" label="Password" onSubmitEditing={submit} />
      </Card>
    </ScreenFrame>
  );
}
