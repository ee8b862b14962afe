import { callDatabase } from '../database.ts';
import type { VendorCheck } from '../domain/agentRequests.ts';
import { Refused } from '../domain/refusal.ts';
import { configuredVendor } from '../partners/httpVendor.ts';
import { unlessUnconfigured } from '../settings.ts';
import { settleOrder } from './settleOrder.ts';

type Delivery = { requestId: string; acknowledged: boolean };

/** Asks the vendor on an agent's behalf, and settles by the answer. `neverArrived`: the vendor has never had it. */
export async function checkOrder(
  sessionId: string,
  orderId: string,
): Promise<{ check: VendorCheck; neverArrived: boolean }> {
  const delivery = await callDatabase<Delivery>('delivery_to_check', { p_session_id: sessionId, p_order_id: orderId });
  const answer = await unlessUnconfigured(configuredVendor).requery(delivery.requestId);
  if (answer.outcome === 'unknown') {
    throw new Refused({
      code: 'provider_unavailable',
      message: 'The vendor gave no clear answer, so nothing was changed. Try again.',
    });
  }
  const { receipt } = await settleOrder(orderId, answer);
  return {
    check: { vendorSays: answer.outcome, status: receipt.status },
    neverArrived: answer.outcome === 'no_such_request' && !delivery.acknowledged,
  };
}
