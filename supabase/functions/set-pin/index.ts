import { callDatabase } from '../_shared/database.ts';
import { setPinRequestSchema } from '../_shared/domain/pin.ts';
import { pinHashOf } from '../_shared/pinHash.ts';
import { serveSignedIn } from '../_shared/serve.ts';

serveSignedIn(setPinRequestSchema, ({ pinDigest }, sessionId) =>
  callDatabase<object>('set_first_pin', {
    p_session_id: sessionId,
    p_pin_hash: pinHashOf(pinDigest),
    p_request_id: crypto.randomUUID(),
  }),
);
