import { Hono } from 'hono';
import type { PartnerConnection } from '../../../supabase/functions/_shared/partners/partnerCall.ts';
import { serveOnLoopback, type NodeEnv } from '../../fakes/loopbackServer.ts';

/** Asks a server that has only this one thing to say, for answers odder than the fakes give. */
export async function withCannedAnswer<Result>(
  answer: Response,
  ask: (connection: PartnerConnection) => Promise<Result>,
): Promise<Result> {
  const server = await serveOnLoopback(new Hono<NodeEnv>().all('*', () => answer));
  try {
    return await ask({ url: server.url, key: 'any-key', timeoutMs: 10_000 });
  } finally {
    await server.close();
  }
}
