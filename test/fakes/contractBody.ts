import type { HonoRequest } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { z } from 'zod/v3';
import { jsonOrNothing } from '../../supabase/functions/_shared/partners/partnerCall.ts';

/** A request's body, or a 400 if it breaks the contract. */
export async function contractBody<Body>(
  request: HonoRequest,
  schema: z.ZodType<Body, z.ZodTypeDef, unknown>,
): Promise<Body> {
  const body = schema.safeParse(jsonOrNothing(await request.text()));
  if (!body.success) throw new HTTPException(400, { message: body.error.message });
  return body.data;
}
