import type { Page, Route } from '@playwright/test';

export const CREATE_ORDER = '**/functions/v1/create-order';
export const WHOLE_SERVER = /\/(rest|functions|auth)\/v1\//;

type Requests = string | RegExp;
type Undo = () => Promise<void>;

async function divert(page: Page, requests: Requests, handle: (route: Route) => Promise<void>): Promise<Undo> {
  await page.route(requests, handle);
  return () => page.unroute(requests, handle);
}

/** The phone still says that it is connected, but these requests never leave it. */
export function dropRequests(page: Page, requests: Requests): Promise<Undo> {
  return divert(page, requests, (route) => route.abort());
}

/** The server acts on these requests, but its replies never arrive. */
export function loseReplies(page: Page, requests: Requests): Promise<Undo> {
  return divert(page, requests, async (route) => {
    await route.fetch();
    await route.abort();
  });
}

export function breakServer(page: Page, requests: Requests): Promise<Undo> {
  return divert(page, requests, (route) =>
    route.fulfill({ status: 502, contentType: 'text/html', body: '<h1>Bad gateway</h1>' }),
  );
}

/** These requests wait on their way until they are released. */
export async function holdRequests(page: Page, requests: Requests): Promise<Undo> {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(requests, (route) => released.then(() => route.fallback()));
  return async () => release();
}

/** The path of each request to the server from now on, such as `rpc/home` or `create-order`. */
export function recordRequests(page: Page): string[] {
  const paths: string[] = [];
  page.on('request', (request) => {
    const [, , path] = request.url().split(WHOLE_SERVER);
    if (path && request.method() !== 'OPTIONS') paths.push(path);
  });
  return paths;
}
