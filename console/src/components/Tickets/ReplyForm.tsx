import type { Ticket } from '@shikena/domain/ticket';
import { useMutation } from '@tanstack/react-query';
import { Check, Send } from 'lucide-react';
import type { ReactNode } from 'react';
import { closeTicket } from '../../api/actions';
import { useReply } from '../../hooks/useReply';
import { Button } from '../Common/Button';
import { FormField } from '../Common/FormField';
import { Problem } from '../Common/Problem';

export function ReplyForm({ ticket }: { ticket: Ticket }): ReactNode {
  const { control, send, sending, error } = useReply(ticket.id);
  const closing = useMutation({ mutationFn: () => closeTicket(ticket.id) });
  return (
    <form noValidate onSubmit={send} className="card grid gap-3">
      <FormField control={control} name="message" label="Your reply" rows={4} readOnly={sending} />
      <Problem error={error ?? closing.error} />
      <div className="flex flex-wrap gap-2">
        <Button label="Send reply" icon={Send} look="main" busy={sending} />
        {ticket.status !== 'closed' && (
          <Button label="Close ticket" icon={Check} busy={closing.isPending} onClick={() => closing.mutate()} />
        )}
      </div>
    </form>
  );
}
