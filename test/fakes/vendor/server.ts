import type { HttpBindings } from '@hono/node-server';
import { verifyRequestSchema } from '@shikena/domain/verification';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { VENDOR_PATHS, vendorOrderSchema } from '../../../supabase/functions/_shared/partners/vendorContract.ts';
import { contractBody } from '../contractBody.ts';
import { serveOnLoopback, type LoopbackServer, type NodeEnv } from '../loopbackServer.ts';
import { pause } from '../pause.ts';
import { controlRoutes } from '../remoteControl.ts';
import { WIRE_FAULTS } from '../wireFaults.ts';
import { vendorCommands } from './commands.ts';
import type { Call } from './orderBook.ts';
import { respondTo } from './replies.ts';
import { openVendorState, type VendorState } from './state.ts';
import { lookUpNumber } from './verification.ts';

type VendorFakeOptions = { port?: number; stateFile?: string };
export type VendorFake = LoopbackServer & { settings: { VENDOR_URL: string; VENDOR_KEY: string } };

const VENDOR_KEY = 'vendor-fake-key';

export async function startVendorFake({ port, stateFile }: VendorFakeOptions = {}): Promise<VendorFake> {
  const state = openVendorState(stateFile);
  const app = new Hono<NodeEnv>().route('/', controlRoutes(vendorCommands(state))).route('/', contractRoutes(state));
  const server = await serveOnLoopback(app, port);
  return { ...server, settings: { VENDOR_URL: server.url, VENDOR_KEY } };
}

function contractRoutes({ shelf, decoders, orders, holds, verifyScripts }: VendorState): Hono<NodeEnv> {
  async function answer(call: Call, connection: HttpBindings): Promise<Response> {
    if (call.delayMs) await pause(call.delayMs);
    if (call.reply === 'hold' && call.record.order) await holds.hold(call.record.order.recipient);
    return respondTo(call, connection);
  }

  return new Hono<NodeEnv>()
    .use(bearerAuth({ token: VENDOR_KEY }))
    .get(VENDOR_PATHS.catalogue, () => Response.json({ providers: shelf.providers }))
    .post(VENDOR_PATHS.orders, async ({ req, env }) =>
      answer(orders.receive(await contractBody(req, vendorOrderSchema)), env),
    )
    .get(`${VENDOR_PATHS.orders}/:requestId`, ({ req, env }) => answer(orders.requery(req.param('requestId')), env))
    .post(VENDOR_PATHS.verifications, async ({ req, env }) => {
      const request = await contractBody(req, verifyRequestSchema);
      const { delayMs, down, fault } = verifyScripts.get(request.number) ?? {};
      if (delayMs) await pause(delayMs);
      if (fault) return WIRE_FAULTS[fault](env);
      return Response.json(down ? { status: 'unavailable' } : lookUpNumber(request, decoders));
    });
}
