import { z } from 'zod/v3';
import { emailSchema } from './credentials.ts';
import type { OrderReceipt } from './receipt.ts';
import { ticketReplySchema } from './ticket.ts';
import { writtenText } from './writtenText.ts';

export const LONGEST_NOTE = 500;

const id = z.string().uuid();

export const noteSchema = z.object({ note: writtenText('note', LONGEST_NOTE) });

/** The console makes `messageId`, so that a retry sends no second reply. */
export const answerRequestSchema = ticketReplySchema.extend({ ticketId: id, messageId: id });
export type AnswerRequest = z.infer<typeof answerRequestSchema>;

export const checkRequestSchema = z.object({ orderId: id });

export const refundRequestSchema = checkRequestSchema.extend({ reason: writtenText('reason', LONGEST_NOTE) });
export type RefundRequest = z.infer<typeof refundRequestSchema>;

/** It has no amount: that is the stored webhook's. */
export const creditRequestSchema = noteSchema.extend({ itemId: id, email: emailSchema });
export type CreditRequest = z.infer<typeof creditRequestSchema>;

/** What the vendor said, and where the order stands after it. Never the receipt, which may hold exam PINs. */
export type VendorCheck = {
  vendorSays: 'delivered' | 'accepted' | 'failed' | 'no_such_request';
  status: OrderReceipt['status'];
};
