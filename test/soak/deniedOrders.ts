import { newAgent, refundAs } from '../support/agent.ts';
import { sql } from '../support/sql.ts';
import { vendor } from '../support/stack.ts';

/**
 * The re-query never refunds an order that the vendor first called pending and then denied: it hands it to support.
 * An agent refunds those alone, so any other order left open still reaches the audit. Gives how many.
 */
export async function refundDeniedOrders(): Promise<number> {
  const unrecorded = (await vendor().records()).filter(({ outcome }) => outcome === 'unrecorded');
  const denied = await sql<{ id: string }>(
    `select o.id from orders o join private.deliveries d on d.order_id = o.id
     where o.status = 'pending' and o.flagged_at is not null and o.vendor_ref is not null and d.request_id = any ($1)`,
    [unrecorded.map(({ requestId }) => requestId)],
  );
  const agent = await newAgent();
  for (const order of denied) await refundAs(agent, order);
  return denied.length;
}
