import { z } from 'zod/v3';
import type { Receipt } from './receipt.ts';
import { writtenText } from './writtenText.ts';

// The database holds a customer's calls to the same limits.
export const LONGEST_SUBJECT = 120;
export const LONGEST_MESSAGE = 2000;
export const MOST_MESSAGES = 200;

export const ticketReplySchema = z.object({ message: writtenText('message', LONGEST_MESSAGE) });

export const newTicketSchema = ticketReplySchema.extend({
  subject: z
    .string()
    .transform((subject) => subject.replace(/\s+/g, ' '))
    .pipe(writtenText('subject', LONGEST_SUBJECT)),
  /** One of the customer's own orders or fundings. */
  transactionId: z.string().uuid().optional(),
});
export type NewTicket = z.infer<typeof newTicketSchema>;

/** `open` waits for an agent and `answered` for the customer. A customer's reply always makes it `open`. */
export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export type TicketMessage = { id: string; author: 'user' | 'agent'; body: string; createdAt: string };

export type Ticket = {
  id: string;
  subject: string;
  status: TicketStatus;
  createdAt: string;
  latest: Pick<TicketMessage, 'author' | 'createdAt'> & { excerpt: string };
};

/** Messages are oldest first. The transaction carries no exam PINs. */
export type TicketThread = Ticket & { messages: TicketMessage[]; transaction?: Receipt };
