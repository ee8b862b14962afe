import { passwordCheckSchema } from '@shikena/domain/credentials';
import { formatNaira } from '@shikena/domain/money';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { requestDeletion } from '../../api/deletion';
import { unlessBusy } from '../../hooks/sending';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AppText } from '../Common/AppText';
import { Callout } from '../Common/Callout';
import { Card } from '../Common/Card';
import { PasswordField } from '../Common/FormField';
import { Column } from '../Common/Layout';
import { ScreenFrame } from '../Common/ScreenFrame';
import { Submit } from '../Common/Submit';

const WHAT_HAPPENS = {
  'At once': 'You can read your receipts and write to support, but cannot buy or fund.',
  'For 30 days': 'You can change your mind and keep the account.',
  'After 30 days':
    'Your sign-in, details, numbers, tokens and tickets are gone for good. We keep only amounts, with no name.',
};

export function DeletionForm({ title, balanceKobo }: { title: string; balanceKobo: number }): ReactNode {
  const { control, handleSubmit } = useSchemaForm(passwordCheckSchema, { password: '' });
  const requesting = useMutation({ mutationFn: requestDeletion });
  const submit = handleSubmit(unlessBusy(requesting));
  return (
    <ScreenFrame
      title={title}
      footer={<Submit look="danger" label="Delete my account" sending={requesting} onPress={submit} />}
    >
      {balanceKobo > 0 && (
        <Callout
          tone="warning"
          title={`You still have ${formatNaira(balanceKobo)}`}
          message="Spend it first, or we will give you a reference to claim it from support."
        />
      )}
      <Card>
        {Object.entries(WHAT_HAPPENS).map(([when, what]) => (
          <Column key={when} gap="hair">
            <AppText variant="strong">{when}</AppText>
            <AppText ink="muted">{what}</AppText>
          </Column>
        ))}
      </Card>
      <PasswordField control={control} name="password" label="Password" onSubmitEditing={submit} />
    </ScreenFrame>
  );
}
