import { identitySchema } from '@shikena/domain/funding';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { offerIdentity } from '../../api/funding';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { FormField } from '../Common/FormField';
import { Segments } from '../Common/Segments';
import { Submit } from '../Common/Submit';

const KINDS = { bvn: 'BVN', nin: 'NIN' } as const;

export function IdentityForm(): ReactNode {
  const { control, handleSubmit, setValue } = useSchemaForm(identitySchema, { kind: 'bvn', number: '' });
  const kind = useWatch({ control, name: 'kind' });
  const offer = useMutation({ mutationFn: offerIdentity });
  const submit = handleSubmit((identity) => offer.mutate(identity));
  return (
    <Card>
      <AppText variant="heading">Get your own account number</AppText>
      <AppText ink="muted">The bank needs your BVN or NIN to issue it. We pass it on and keep none of it.</AppText>
      <Segments label="Kind of number" options={KINDS} value={kind} onChange={(chosen) => setValue('kind', chosen)} />
      <FormField
        control={control}
        name="number"
        label={`Your ${KINDS[kind]}`}
        prominent
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={submit}
      />
      <Submit label="Get my account" sending={offer} onPress={submit} />
    </Card>
  );
}
