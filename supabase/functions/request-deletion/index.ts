import { callDatabase } from '../_shared/database.ts';
import { passwordCheckSchema } from '../_shared/domain/credentials.ts';
import { insistOnPassword } from '../_shared/passwordCheck.ts';
import { serveSignedIn } from '../_shared/serve.ts';

serveSignedIn(passwordCheckSchema, async ({ password }, sessionId, request) => {
  await insistOnPassword(password, sessionId, request);
  return callDatabase<object>('request_deletion', { p_session_id: sessionId });
});
