import { createClient, type SupabaseClient, type WebSocketLikeConstructor } from '@supabase/supabase-js';
import { WebSocket } from 'ws';
import type { Refusal } from '@shikena/domain/refusal';
import { runningStack } from '../../dev/stack/addresses.ts';

/** `body` holds the answer on success and `error` on a refusal; `status` says which. */
export type FunctionReply<Body = Record<string, unknown>> = { status: number; body: Body & { error?: Refusal } };

/** A signed-out client with the key that the app has. */
export function newClient(): SupabaseClient {
  const { url, publishableKey } = runningStack();
  return createClient(url, publishableKey, {
    auth: { persistSession: false, autoRefreshToken: false, storageKey: crypto.randomUUID() },
    // The SDK wants a WebSocket even though nothing subscribes, and Node 20 has none.
    realtime: { transport: WebSocket as WebSocketLikeConstructor },
  });
}

/** Calls a function as the client's user, or as a stranger. A refusal is returned; only a broken connection throws. */
export async function callFunction<Body = Record<string, unknown>>(
  client: SupabaseClient,
  name: string,
  body: unknown = {},
): Promise<FunctionReply<Body>> {
  const { url, publishableKey } = runningStack();
  const token = (await client.auth.getSession()).data.session?.access_token ?? publishableKey;
  const response = await fetch(`${url}/functions/v1/${name}`, {
    method: 'POST',
    headers: { apikey: publishableKey, authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  // While the functions are down, their gateway answers in plain text.
  const isJson = response.headers.get('content-type')?.includes('json');
  const answer: unknown = isJson ? JSON.parse(await response.text()) : { text: await response.text() };
  return { status: response.status, body: answer as FunctionReply<Body>['body'] };
}

/** The body of a call that had to succeed. */
export function accepted<Body>({ status, body }: FunctionReply<Body>): Body {
  if (status >= 300) throw new Error(`A function answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
