import type { OrderReceipt, ReceiptReply } from '@shikena/domain/receipt';
import { isRefusalCode, type Refusal } from '@shikena/domain/refusal';
import { newCustomer, type Customer, type CustomerOptions } from './customer.ts';
import { sessionIdOf } from './session.ts';
import { sql } from './sql.ts';

type AttentionItem = { kind: string; userId: string | null; details: Record<string, unknown> };

export async function newAgent(options: CustomerOptions = {}): Promise<Customer> {
  const agent = await newCustomer({ fullName: 'Ngozi Eze', ...options });
  await sql('insert into private.staff (user_id) values ($1)', [agent.id]);
  return agent;
}

/** The database's half of a refund, with no word from the vendor. A refusal is returned, even one that was raised. */
export async function refundAs(
  agent: Customer,
  { id }: Pick<OrderReceipt, 'id'>,
): Promise<Partial<ReceiptReply<OrderReceipt>> & { error?: Pick<Refusal, 'code'> }> {
  return sql(`select refund_order($1, $2, 'Checked with the vendor') as reply`, [await sessionIdOf(agent), id]).then(
    ([row]) => row?.reply,
    (error: Error) => (isRefusalCode(error.message) ? { error: { code: error.message } } : Promise.reject(error)),
  );
}

/** What agents are shown about an order's or a payment's reference. */
export function attentionFor(subject: string): Promise<AttentionItem[]> {
  return sql<AttentionItem>(
    'select kind, user_id as "userId", details from private.attention_items where subject = $1 order by created_at',
    [subject],
  );
}
