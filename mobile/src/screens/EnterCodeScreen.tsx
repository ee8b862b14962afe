import { EMAILED_CODE } from '@shikena/domain/credentials';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { AppText } from '../components/Common/AppText';
import { Card } from '../components/Common/Card';
import { FormField } from '../components/Common/FormField';
import { IconBadge } from '../components/Common/IconBadge';
import { Column, Row } from '../components/Common/Layout';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Submit } from '../components/Common/Submit';
import { ResendCode } from '../components/SignIn/ResendCode';
import { SupportAddress } from '../components/SignIn/SupportAddress';
import { useCodeForm } from '../hooks/useCodeForm';
import type { ScreenProps } from '../navigation/routes';
import { CODE_TITLES } from '../wording/security';

export function EnterCodeScreen({ route: { params: request } }: ScreenProps<'EnterCode'>): ReactNode {
  const { control, entering, type, submit, clear } = useCodeForm(request);
  return (
    <ScreenFrame
      title={CODE_TITLES[request.purpose]}
      footer={<Submit label="Continue" sending={entering} onPress={submit} />}
    >
      <Card>
        <Row>
          <IconBadge icon={MailOpen} scale="medium" />
          <Column fill gap="hair">
            <AppText variant="strong">{request.email}</AppText>
            <AppText variant="caption" ink="muted">
              {request.purpose === 'signUp'
                ? 'We have sent a code to this address.'
                : 'If this address has an account, we have sent it a code.'}
            </AppText>
          </Column>
        </Row>
      </Card>
      <FormField
        control={control}
        name="code"
        label={`${EMAILED_CODE.digits}-digit code`}
        hint={`A code lasts ${EMAILED_CODE.lastsMinutes} minutes. Never share it.`}
        prominent
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={type}
        onSubmitEditing={submit}
      />
      {!entering.isPending && <ResendCode request={request} onSent={clear} />}
      <SupportAddress />
    </ScreenFrame>
  );
}
