import { answerOf } from '@shikena/domain/databaseReply';
import type { NewTicket, TicketThread } from '@shikena/domain/ticket';
import type { Customer } from './customer.ts';

export async function openTicket({ client }: Customer, ticket: Partial<NewTicket> = {}): Promise<TicketThread> {
  const { subject = `Help ${crypto.randomUUID()}`, message = 'It has not arrived.', transactionId } = ticket;
  const args = { p_id: crypto.randomUUID(), p_subject: subject, p_message: message, p_transaction_id: transactionId };
  return answerOf(await client.rpc('open_ticket', args));
}

export async function replyToTicket(
  { client }: Customer,
  { id }: TicketThread,
  message: string,
): Promise<TicketThread> {
  return answerOf(
    await client.rpc('reply_to_ticket', { p_ticket_id: id, p_id: crypto.randomUUID(), p_message: message }),
  );
}

export async function threadNow({ client }: Customer, { id }: TicketThread): Promise<TicketThread> {
  return answerOf(await client.rpc('ticket_thread', { p_id: id }));
}
