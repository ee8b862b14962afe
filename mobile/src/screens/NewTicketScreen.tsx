import { LONGEST_MESSAGE, LONGEST_SUBJECT, newTicketSchema } from '@shikena/domain/ticket';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { openTicket } from '../api/tickets';
import { FormField, leadsTo } from '../components/Common/FormField';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Submit } from '../components/Common/Submit';
import { UnsentGuard } from '../components/Common/UnsentGuard';
import { TransactionField } from '../components/Support/TransactionField';
import { randomId } from '../device/randomId';
import { useSchemaForm } from '../hooks/useSchemaForm';
import type { ScreenProps } from '../navigation/routes';
import { transactionTitle } from '../wording/purchases';

export function NewTicketScreen({ route, navigation }: ScreenProps<'NewTicket'>): ReactNode {
  const [about, setAbout] = useState(route.params?.about);
  const subject = about ? `Problem with ${transactionTitle(about)}` : '';
  const { control, handleSubmit, setFocus, formState } = useSchemaForm(newTicketSchema, { subject, message: '' });
  const [id] = useState(randomId);
  const sending = useMutation({ mutationFn: openTicket });
  const submit = handleSubmit((ticket) => sending.mutate({ ...ticket, id, transactionId: about?.id }));

  // After the render in which the guard has stood down.
  useEffect(() => {
    if (sending.isSuccess) navigation.replace('Ticket', { id });
  }, [sending.isSuccess, navigation, id]);

  return (
    <ScreenFrame title="New ticket" footer={<Submit label="Send ticket" sending={sending} onPress={submit} />}>
      <FormField
        control={control}
        name="subject"
        label="Subject"
        hint={`Up to ${LONGEST_SUBJECT} characters`}
        autoCorrect
        {...leadsTo(() => setFocus('message'))}
      />
      <FormField
        control={control}
        name="message"
        label="Message"
        hint={`Up to ${LONGEST_MESSAGE} characters. Never send your PIN or password.`}
        multiline
        autoCorrect
        readOnly={sending.isPending}
      />
      <TransactionField chosen={about} onChange={setAbout} />
      <UnsentGuard unsent={formState.isDirty && !sending.isSuccess} />
    </ScreenFrame>
  );
}
