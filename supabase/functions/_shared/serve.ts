import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { Hono } from 'hono/tiny';
import type { z } from 'zod/v3';
import { admitSchedule, sessionOf } from './callers.ts';
import { REFUSALS, Refused } from './domain/refusal.ts';
import { logFailure } from './log.ts';

const MOST_BODY_BYTES = 64_000;
const PREFLIGHT_CACHE_SECONDS = 7200;

function refusalReply({ refusal }: Refused): Response {
  return Response.json({ error: refusal }, { status: REFUSALS[refusal.code][0] });
}

function errorReply(error: Error): Response {
  if (error instanceof Refused) return refusalReply(error);
  logFailure('request', error);
  // Not a refusal: the caller must find out for itself whether anything happened.
  return Response.json({ error: { code: 'internal', message: 'Something went wrong on our side.' } }, { status: 500 });
}

/** Postgres refuses a NUL or half a surrogate pair, and its error would leave the caller unsure of the outcome. */
function isStorable(value: unknown): boolean {
  if (typeof value === 'string') return !value.includes('\0') && !/\p{Cs}/u.test(value);
  return Object.values(value ?? {}).every(isStorable);
}

export function servePost(answer: (request: Request) => Promise<object>): void {
  const app = new Hono()
    .use(cors({ origin: '*', maxAge: PREFLIGHT_CACHE_SECONDS }))
    .use(bodyLimit({ maxSize: MOST_BODY_BYTES, onError: () => refusalReply(new Refused({ code: 'too_large' })) }))
    .post('*', async (context) => Response.json(await answer(context.req.raw)))
    .notFound(() => refusalReply(new Refused({ code: 'wrong_method' })))
    .onError(errorReply);
  Deno.serve(app.fetch);
}

export function serveSignedIn<Body>(
  schema: z.ZodType<Body, z.ZodTypeDef, unknown>,
  answer: (body: Body, sessionId: string, request: Request) => Promise<object>,
): void {
  servePost(async (request) => {
    const sessionId = await sessionOf(request);
    const body = schema.safeParse(await request.json().catch(() => undefined));
    if (!body.success) throw new Refused({ code: 'invalid_request', message: body.error.issues[0]?.message });
    if (!isStorable(body.data)) throw new Refused({ code: 'invalid_request' });
    return answer(body.data, sessionId, request);
  });
}

export function serveScheduled(answer: () => Promise<object>): void {
  servePost(async (request) => {
    await admitSchedule(request);
    return answer();
  });
}
