import type { Goods, VendorOrder } from '../../../supabase/functions/_shared/partners/vendor.ts';
import type { Payment } from '../../fakes/gateway/control.ts';
import type { VendorRecord } from '../../fakes/vendor/control.ts';
import { sql } from '../../support/sql.ts';
import { gateway, vendor } from '../../support/stack.ts';

export type BookedOrder = {
  id: string;
  reference: string;
  userId: string;
  key: string;
  status: string;
  totalKobo: number;
  toDeliver: VendorOrder;
  goods: Goods;
};

/** `reference` is null for a credit that names no funding. */
export type Credit = { id: number; reference: string | null; userId: string; amountKobo: number };

/** Our books beside the fakes' own records. */
export type Evidence = {
  orders: BookedOrder[];
  credits: Credit[];
  /** Who started each card funding, by its reference, and who holds each transfer account, by its number. */
  payers: Map<string, string>;
  vendorRecords: VendorRecord[];
  payments: Payment[];
};

const ORDERS = `
  select o.id, reference, user_id as "userId", idempotency_key as key, status, amount_kobo + fee_kobo as "totalKobo",
    jsonb_build_object(
      'requestId', request_id, 'category', category, 'provider', provider, 'productCode', product_code,
      'recipient', recipient, 'quantity', quantity, 'amountKobo', amount_kobo
    ) as "toDeliver",
    jsonb_strip_nulls(jsonb_build_object(
      'token', token, 'units', units, 'extraTokens', extra_tokens,
      'pins', (select jsonb_agg(bought) from unnest(pins, pin_serials) as bought (pin, serial))
    )) as goods
  from orders o left join private.deliveries d on d.order_id = o.id`;

const CREDITS = `
  select l.id, f.gateway_ref as reference, l.user_id as "userId", l.amount_kobo as "amountKobo"
  from ledger_entries l left join fundings f on f.id = l.ref_id where kind = 'funding'`;

const PAYERS = `
  select gateway_ref as handle, user_id as payer from fundings where channel = 'card'
  union all select account_number, user_id from private.transfer_accounts`;

export async function gatherEvidence(): Promise<Evidence> {
  const payers = await sql<{ handle: string; payer: string }>(PAYERS);
  return {
    orders: await sql<BookedOrder>(ORDERS),
    credits: await sql<Credit>(CREDITS),
    payers: new Map(payers.map(({ handle, payer }) => [handle, payer])),
    vendorRecords: await vendor().records(),
    payments: Object.values(await gateway().payments()),
  };
}

/** A violation for each rule that does not hold. */
export function brokenAmong(subject: string, rules: Record<string, boolean>): string[] {
  return Object.entries(rules).flatMap(([rule, holds]) => (holds ? [] : [`${subject} breaks the rule that ${rule}`]));
}
