import type { GatewayEvent } from './gateway.ts';
import { anyWebhookSchema, webhookSchema } from './gatewayContract.ts';
import { jsonOrNothing } from './partnerCall.ts';

const HMAC_SHA_512 = { name: 'HMAC', hash: 'SHA-512' };

export async function isSignedBy(
  secret: string,
  rawBody: Uint8Array<ArrayBuffer>,
  signature: string,
): Promise<boolean> {
  if (!/^[0-9a-f]{128}$/i.test(signature)) return false;
  const digest = Uint8Array.from(signature.matchAll(/../g), ([pair]) => parseInt(pair, 16));
  const key = await crypto.subtle.importKey('raw', new TextEncoder().encode(secret), HMAC_SHA_512, false, ['verify']);
  // Web Crypto compares in constant time.
  return crypto.subtle.verify(HMAC_SHA_512, key, digest, rawBody);
}

export function eventIn(body: string): GatewayEvent {
  const json = jsonOrNothing(body);
  const event = webhookSchema.safeParse(json);
  if (event.success) return event.data;
  const anyEvent = anyWebhookSchema.safeParse(json);
  if (anyEvent.success && !webhookSchema.optionsMap.has(anyEvent.data.type)) return { type: 'other' };
  return { type: 'unreadable', body: fitToKeep(body) };
}

/** An 11-digit number may be a BVN or NIN, which we never store; and Postgres refuses a NUL. */
function fitToKeep(body: string): string {
  return body.replace(/\b\d{11}\b/g, '#').replaceAll('\0', '\ufffd');
}
