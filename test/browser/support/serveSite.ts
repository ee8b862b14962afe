import { once } from 'node:events';
import { serve, type ServerType } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Serves a single-page app on loopback, as a static host would: an unknown path gets index.html. */
export async function serveSite(root: string, port: number): Promise<ServerType> {
  const site = new Hono().use(serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
  const server = serve({ fetch: site.fetch, hostname: '127.0.0.1', port });
  await once(server, 'listening');
  return server;
}
