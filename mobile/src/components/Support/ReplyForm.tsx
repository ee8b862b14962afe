import { ticketReplySchema, type TicketThread } from '@shikena/domain/ticket';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { replyToTicket } from '../../api/tickets';
import { randomId } from '../../device/randomId';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormField } from '../Common/FormField';
import { Submit } from '../Common/Submit';
import { UnsentGuard } from '../Common/UnsentGuard';

export function ReplyForm({ thread }: { thread: TicketThread }): ReactNode {
  const { control, handleSubmit, reset, formState } = useSchemaForm(ticketReplySchema, { message: '' });
  // Kept through retries, so that a reply that did arrive is not added twice.
  const [id, setId] = useState(randomId);
  const sending = useMutation({
    mutationFn: replyToTicket,
    onSuccess() {
      reset();
      setId(randomId());
    },
  });
  return (
    <>
      <FormField
        control={control}
        name="message"
        label="Your reply"
        labelHidden
        placeholder={thread.status === 'closed' ? 'Reply to open this ticket again' : 'Write a reply'}
        multiline
        autoCorrect
        readOnly={sending.isPending}
      />
      <Submit
        label="Send reply"
        sending={sending}
        onPress={handleSubmit(({ message }) => sending.mutate({ ticketId: thread.id, id, message }))}
      />
      <UnsentGuard unsent={formState.isDirty} />
    </>
  );
}
