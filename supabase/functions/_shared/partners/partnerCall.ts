import process from 'node:process';
import type { z } from 'zod/v3';

export type PartnerConnection = { url: string; key: string; timeoutMs: number };
type PartnerReply = { status: number; json: unknown };

/** Its message is ours alone and never quotes the partner, so it is safe to log. */
export class PartnerFault extends Error {}

/** One attempt under one deadline, which also covers reading the body. A body makes it a POST. */
export async function callPartner(connection: PartnerConnection, path: string, body?: object): Promise<PartnerReply> {
  const signal = AbortSignal.timeout(connection.timeoutMs);
  try {
    const response = await fetch(connection.url.replace(/\/$/, '') + path, {
      ...(body && postedOnce(body)),
      headers: {
        authorization: `Bearer ${connection.key}`,
        accept: 'application/json',
        'content-type': 'application/json',
      },
      // Following a redirect would send the order a second time.
      redirect: 'manual',
      signal,
    });
    return { status: response.status, json: jsonOrNothing(await response.text()) };
  } catch {
    throw new PartnerFault(signal.aborted ? `No answer within ${connection.timeoutMs} ms.` : 'The connection failed.');
  }
}

/** After a reset connection, Deno silently sends a string body again. A stream can be read only once. */
function postedOnce(body: object): RequestInit & { duplex: 'half' } {
  return { method: 'POST', body: new Blob([JSON.stringify(body)]).stream(), duplex: 'half' };
}

/** The body of a 200 that keeps the contract. Anything else throws. */
export function readReply<Value>(reply: PartnerReply, schema: z.ZodType<Value, z.ZodTypeDef, unknown>): Value {
  if (reply.status !== 200) throw new PartnerFault(`The answer was HTTP ${reply.status}.`);
  const parsed = schema.safeParse(reply.json);
  if (parsed.success) return parsed.data;
  // Zod's own messages can quote the value that they refuse.
  const place = parsed.error.issues[0]?.path.join('.') || 'its body';
  throw new PartnerFault(`The answer breaks the contract at ${place}.`);
}

export function jsonOrNothing(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function timeoutSetting(name: string, defaultMs: number): number {
  const timeoutMs = Number(process.env[name] || defaultMs);
  if (!Number.isInteger(timeoutMs) || timeoutMs <= 0) {
    throw new Error(`The setting ${name} must be a whole number of milliseconds.`);
  }
  return timeoutMs;
}
