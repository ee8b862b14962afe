import type { Page, Request } from '@playwright/test';
import { waitUntil } from '../../../dev/waitUntil.ts';
import { WHOLE_SERVER } from './signal.ts';

/** A request to Supabase, such as `rpc/home`. `bytes` is both bodies, uncompressed. Times are since the epoch. */
type Exchange = { path: string; bytes: number; startedAt: number; endedAt: number };

const QUIET_MS = 1_000;

async function exchangeOf(request: Request, path: string): Promise<Exchange> {
  const startedAt = Date.now();
  const response = await request.response();
  const endedAt = Date.now();
  // A request that the app gave up has no body to read.
  const received = await response?.body().catch(() => undefined);
  return { path, startedAt, endedAt, bytes: (request.postDataBuffer()?.length ?? 0) + (received?.length ?? 0) };
}

/** Records from now on, without preflights. The function that it gives waits for a quiet second, then stops. */
export function recordTraffic(page: Page): () => Promise<Exchange[]> {
  const exchanges: Promise<Exchange>[] = [];
  function record(request: Request): void {
    const [, , path] = request.url().split(WHOLE_SERVER);
    if (path && request.method() !== 'OPTIONS') exchanges.push(exchangeOf(request, path));
  }
  page.on('request', record);

  return async () => {
    const askedAt = Date.now();
    const traffic = await waitUntil('the page stops sending requests', async () => {
      const ended = await Promise.all(exchanges);
      const lastEndedAt = Math.max(askedAt, ...ended.map(({ endedAt }) => endedAt));
      return ended.length === exchanges.length && Date.now() - lastEndedAt >= QUIET_MS && ended;
    });
    page.off('request', record);
    return traffic;
  };
}

/** Under a long enough round trip, these are the requests that a paint had to wait for. */
export function answeredBefore(paintedAt: number, traffic: Exchange[]): Exchange[] {
  return traffic.filter(({ endedAt }) => endedAt <= paintedAt);
}
