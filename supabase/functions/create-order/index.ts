import { orderRequestSchema } from '../_shared/domain/order.ts';
import { purchase } from '../_shared/orders/purchase.ts';
import { configuredVendor } from '../_shared/partners/httpVendor.ts';
import { serveSignedIn } from '../_shared/serve.ts';
import { unlessUnconfigured } from '../_shared/settings.ts';

serveSignedIn(orderRequestSchema, (order, sessionId) =>
  purchase(unlessUnconfigured(configuredVendor), sessionId, order),
);
