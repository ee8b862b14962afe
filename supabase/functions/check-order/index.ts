import { checkRequestSchema, type VendorCheck } from '../_shared/domain/agentRequests.ts';
import { checkOrder } from '../_shared/orders/checkOrder.ts';
import { serveSignedIn } from '../_shared/serve.ts';

serveSignedIn(
  checkRequestSchema,
  async ({ orderId }, sessionId): Promise<VendorCheck> => (await checkOrder(sessionId, orderId)).check,
);
