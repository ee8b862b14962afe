import type { NewTicket, Ticket, TicketThread } from '@shikena/domain/ticket';
import type { UseQueryOptions } from '@tanstack/react-query';
import { callDatabase } from './calls';
import { ACTIVITY, outdateActivity, pagedQuery, type PagedQuery } from './pages';
import { pollingInterval, quickenPolling } from './polling';
import { queryClient } from './queryClient';

export const ticketsQuery: PagedQuery<Ticket> = pagedQuery([ACTIVITY, 'tickets'], (after) =>
  callDatabase('own_tickets', { p_after: after }),
);

export function threadQuery(id: string): UseQueryOptions<TicketThread> {
  return {
    queryKey: ['thread', id],
    queryFn: () => callDatabase('ticket_thread', { p_id: id }),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.status === 'open' && pollingInterval(),
  };
}

async function takeThread(thread: TicketThread): Promise<TicketThread> {
  const { queryKey } = threadQuery(thread.id);
  // A poll that left before the message did would take it off the screen again.
  await queryClient.cancelQueries({ queryKey });
  quickenPolling();
  queryClient.setQueryData(queryKey, thread);
  outdateActivity();
  return thread;
}

/** Sending the same `id` again makes no second ticket. */
export async function openTicket({
  id,
  subject,
  message,
  transactionId,
}: NewTicket & { id: string }): Promise<TicketThread> {
  return takeThread(
    await callDatabase('open_ticket', {
      p_id: id,
      p_subject: subject,
      p_message: message,
      p_transaction_id: transactionId,
    }),
  );
}

export async function replyToTicket(reply: { ticketId: string; id: string; message: string }): Promise<TicketThread> {
  return takeThread(
    await callDatabase('reply_to_ticket', { p_ticket_id: reply.ticketId, p_id: reply.id, p_message: reply.message }),
  );
}
