import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import type { Gateway, GatewayCustomer, GatewayEvent } from '../../../supabase/functions/_shared/partners/gateway.ts';
import { httpGateway } from '../../../supabase/functions/_shared/partners/httpGateway.ts';
import { gatewayControl, type GatewayControl } from '../../fakes/gateway/control.ts';
import { startGatewayFake, type GatewayFake, type GatewayFakeOptions } from '../../fakes/gateway/server.ts';
import { serveOnLoopback, type NodeEnv } from '../../fakes/loopbackServer.ts';

/** What the adapter made of each webhook, and the status that the next one is answered with. */
type Inbox = { events: (GatewayEvent | null)[]; status: number };

export type GatewayRig = GatewayFake & { gateway: Gateway; impatient: Gateway; control: GatewayControl; inbox: Inbox };

export async function startGatewayRig(options: Omit<GatewayFakeOptions, 'webhookUrl'> = {}): Promise<GatewayRig> {
  const inbox: Inbox = { events: [], status: 200 };
  const receiver = await serveOnLoopback(
    new Hono<NodeEnv>().post('/', async ({ req }) => {
      const event = await gateway.readWebhook(new Uint8Array(await req.arrayBuffer()), req.raw.headers);
      inbox.events.push(event);
      return new Response(null, { status: event ? inbox.status : 401 });
    }),
  );
  const fake = await startGatewayFake({ retryDelaysMs: [], ...options, webhookUrl: receiver.url });
  const address = {
    url: fake.url,
    key: fake.settings.GATEWAY_KEY,
    webhookSecret: fake.settings.GATEWAY_WEBHOOK_SECRET,
  };
  const gateway: Gateway = httpGateway({ ...address, timeoutMs: 30_000 });
  return {
    ...fake,
    gateway,
    impatient: httpGateway({ ...address, timeoutMs: 300 }),
    control: gatewayControl(fake.url),
    inbox,
    async close() {
      await Promise.all([fake.close(), receiver.close()]);
    },
  };
}

export function aCustomer(emailEnding = '@example.com'): GatewayCustomer {
  const id = randomUUID();
  return { id, fullName: 'Ọlá Sample', email: id + emailEnding, phone: '08031234567' };
}

export function aFunding(): Parameters<Gateway['startCheckout']>[0] {
  return { reference: randomUUID(), amountKobo: 10_000_00, email: aCustomer().email };
}
