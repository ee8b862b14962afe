import type { SavedDecoder } from '@shikena/domain/decoders';
import { lagosDay } from '@shikena/domain/lagosTime';
import type { OrderReceipt } from '@shikena/domain/receipt';
import type { Verification } from '@shikena/domain/verification';
import { decoderNumber } from '../fakes/vendor/specialNumbers.ts';
import { accepted } from './client.ts';
import type { Customer } from './customer.ts';
import { ageOrder } from './orders.ts';
import { sql } from './sql.ts';
import { runScheduled, vendor, waitUntil } from './stack.ts';

type Smartcard = { provider: string; number: string };
type DecoderOptions = Partial<Smartcard> & { nickname?: string; dueInDays: number };

export function dayFromToday(days: number): string {
  return lagosDay(Date.now() + days * 24 * 60 * 60_000);
}

export async function verifyDecoder(customer: Customer, { provider, number }: Smartcard): Promise<Verification> {
  return accepted(await customer.call<Verification>('verify-number', { category: 'tv', provider, number }));
}

export async function renewDecoder(customer: Customer, { provider, number }: Smartcard): Promise<OrderReceipt> {
  const { id: verificationId, renewalKobo = 0 } = await verifyDecoder(customer, { provider, number });
  const item = { category: 'tv', provider, productCode: 'renew', recipient: number, quantity: 1 } as const;
  return accepted(await customer.order({ ...item, verificationId }, renewalKobo, { repeatConfirmed: true })).receipt;
}

/** A decoder that the customer paid for four weeks ago, and whose due date we have just heard from the vendor. */
export async function savedDecoder(customer: Customer, options: DecoderOptions): Promise<SavedDecoder> {
  const { provider = 'gotv', number = decoderNumber(), nickname, dueInDays } = options;
  await ageOrder(await renewDecoder(customer, { provider, number }), '28 days');
  await sql(
    `update decoders set paid_at = paid_at - interval '28 days', nickname = $3 where user_id = $1 and number = $2`,
    [customer.id, number, nickname],
  );
  const status = dueInDays < 0 ? 'expired' : 'active';
  await vendor().changeDecoder(provider, number, { status, dueDate: dayFromToday(dueInDays) });
  const { saved } = await verifyDecoder(customer, { provider, number });
  if (!saved) throw new Error('The payment did not save its decoder.');
  return saved;
}

/** Brings a decoder's next check forward, and waits until some tick, ours or another file's, has recorded it. */
export async function checkDecoderNow({ id }: Pick<SavedDecoder, 'id'>): Promise<void> {
  await sql('update decoders set next_check_at = now() where id = $1', [id]);
  await waitUntil(`decoder ${id} is checked`, async () => {
    await runScheduled('decoder-reminders');
    const dueOrClaimed = await sql(
      `select from decoders where id = $1
       and (next_check_at <= now() or next_check_at - now() between interval '9 minutes' and interval '11 minutes')`,
      [id],
    );
    return dueOrClaimed.length === 0;
  });
}

/** Ticks the re-query until this order has settled, without moving it in time. */
export async function settleByRequery({ id }: Pick<OrderReceipt, 'id'>): Promise<void> {
  await sql('update private.deliveries set next_requery_at = now() where order_id = $1', [id]);
  await waitUntil(`order ${id} settles`, async () => {
    await runScheduled('requery-orders');
    return (await sql('select from orders where id = $1 and settled_at is not null', [id])).length > 0;
  });
}
