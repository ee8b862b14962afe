import { timingSafeEqual } from 'hono/utils/buffer';
import { serviceClient } from './database.ts';
import { Refused } from './domain/refusal.ts';
import { setting } from './settings.ts';

export const SCHEDULE_HEADER = 'x-schedule-secret';

const TOKEN_REFUSED_STATUSES: (number | undefined)[] = [400, 401, 403, 404];

/** The sign-in session that a genuine token names. The database decides whether it is still alive, and whose. */
export async function sessionOf(request: Request): Promise<string> {
  const token = request.headers.get('authorization')?.replace(/^Bearer\s+/i, '');
  // getClaims throws only for text that is no token at all.
  const verified = token ? await serviceClient.auth.getClaims(token).catch(() => null) : null;
  // Auth being down or busy must not sign anyone out.
  if (verified?.error && !TOKEN_REFUSED_STATUSES.includes(verified.error.status)) throw verified.error;

  const sessionId = verified?.data?.claims.session_id;
  if (!sessionId) throw new Refused({ code: 'signed_out' });
  return sessionId;
}

export async function admitSchedule(request: Request): Promise<void> {
  const admitted = await timingSafeEqual(setting('SCHEDULE_SECRET'), request.headers.get(SCHEDULE_HEADER) ?? '');
  if (!admitted) throw new Refused({ code: 'forbidden' });
}
