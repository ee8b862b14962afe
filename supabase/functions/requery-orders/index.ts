import { startNextBatch } from '../_shared/batches.ts';
import { callDatabase } from '../_shared/database.ts';
import { logFailure } from '../_shared/log.ts';
import { settleOrder } from '../_shared/orders/settleOrder.ts';
import { configuredVendor } from '../_shared/partners/httpVendor.ts';
import { serveScheduled } from '../_shared/serve.ts';

const BATCH_SIZE = 50;

type DueOrder = { orderId: string; reference: string; requestId: string };

serveScheduled(async () => {
  const vendor = configuredVendor();
  const due = await callDatabase<DueOrder[]>('claim_orders_to_requery', { p_most: BATCH_SIZE });
  await Promise.all(
    due.map(({ orderId, reference, requestId }) =>
      vendor
        .requery(requestId)
        .then((answer) => settleOrder(orderId, answer))
        .catch((error: unknown) => logFailure('requery', error, { reference })),
    ),
  );
  if (due.length === BATCH_SIZE) startNextBatch('requery-orders');
  return { asked: due.length };
});
