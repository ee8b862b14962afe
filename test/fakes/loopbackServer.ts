import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
import type { Hono } from 'hono';

export type NodeEnv = { Bindings: HttpBindings };
export type LoopbackServer = { url: string; close(): Promise<void> };

const LOOPBACK = '127.0.0.1';
// Longer than clients keep an idle connection, so that none is closed just as it is reused.
const KEEP_ALIVE_MS = 10 * 60 * 1000;

export function loopbackUrl(address: unknown): string {
  return `http://${LOOPBACK}:${(address as AddressInfo).port}`;
}

export async function serveOnLoopback(app: Hono<NodeEnv>, port = 0): Promise<LoopbackServer> {
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server.listen(port, LOOPBACK), 'listening');
  return {
    url: loopbackUrl(server.address()),
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
