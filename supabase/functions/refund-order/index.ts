import { callAndPush } from '../_shared/callAndPush.ts';
import { refundRequestSchema, type VendorCheck } from '../_shared/domain/agentRequests.ts';
import { Refused } from '../_shared/domain/refusal.ts';
import { checkOrder } from '../_shared/orders/checkOrder.ts';
import { serveSignedIn } from '../_shared/serve.ts';

serveSignedIn(refundRequestSchema, async ({ orderId, reason }, sessionId): Promise<VendorCheck> => {
  const { check, neverArrived } = await checkOrder(sessionId, orderId);
  if (check.status === 'refunded') return check;
  if (check.status === 'success') {
    throw new Refused({ code: 'already_settled', message: 'This order was delivered, so it cannot be refunded.' });
  }
  // Still open, so inside its grace time: the function that took the money may yet send it.
  if (neverArrived) {
    throw new Refused({
      code: 'invalid_request',
      message: 'This order may still be on its way to the vendor. If not, it is refunded by itself within 10 minutes.',
    });
  }
  await callAndPush('refund_order', { p_session_id: sessionId, p_order_id: orderId, p_reason: reason });
  return { ...check, status: 'refunded' };
});
