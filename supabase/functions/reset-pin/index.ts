import { callDatabase } from '../_shared/database.ts';
import { resetPinRequestSchema } from '../_shared/domain/pin.ts';
import { insistOnPassword } from '../_shared/passwordCheck.ts';
import { pinHashOf } from '../_shared/pinHash.ts';
import { serveSignedIn } from '../_shared/serve.ts';

serveSignedIn(resetPinRequestSchema, async ({ password, pinDigest }, sessionId, request) => {
  await insistOnPassword(password, sessionId, request);
  if (!pinDigest) return {};
  return callDatabase<object>('reset_pin', {
    p_session_id: sessionId,
    p_pin_hash: pinHashOf(pinDigest),
    p_request_id: crypto.randomUUID(),
  });
});
