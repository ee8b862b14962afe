import { ticketReplySchema } from '@shikena/domain/ticket';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { answerTicket } from '../api/actions';
import { useSchemaForm } from '../fromPhone';

/** The id is kept with the words, so that sending them again after a lost answer adds no second message. */
type Unsent = { messageId: string; message: string };

type Reply = { control: Control<{ message: string }>; send: () => void; sending: boolean; error: Error | null };

function blankReply(): Unsent {
  return { messageId: crypto.randomUUID(), message: '' };
}

/** A reply that stays in this tab until it is sent, through a reload or a visit to the ticket's transaction. */
export function useReply(ticketId: string): Reply {
  const key = `shikena.console.reply.v1.${ticketId}`;
  const [begun, setBegun] = useState<Unsent>(() => JSON.parse(sessionStorage.getItem(key) ?? 'null') ?? blankReply());
  const { control, handleSubmit, reset } = useSchemaForm(ticketReplySchema, { message: begun.message });
  const typed = useWatch({ control, name: 'message' });
  useEffect(() => sessionStorage.setItem(key, JSON.stringify({ ...begun, message: typed })), [key, begun, typed]);

  const { mutate, isPending, error } = useMutation({
    mutationFn: answerTicket,
    onSuccess() {
      // The agent may have left the page by now, and then no effect runs.
      sessionStorage.removeItem(key);
      setBegun(blankReply());
      reset({ message: '' });
    },
  });
  const send = handleSubmit(({ message }) => mutate({ ticketId, messageId: begun.messageId, message }));
  return { control, send, sending: isPending, error };
}
