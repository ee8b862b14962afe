import { callDatabase } from '../_shared/database.ts';
import { creditRequestSchema } from '../_shared/domain/agentRequests.ts';
import { serveSignedIn } from '../_shared/serve.ts';

serveSignedIn(creditRequestSchema, ({ itemId, email, note }, sessionId) =>
  callDatabase('credit_held_payment', { p_session_id: sessionId, p_item_id: itemId, p_email: email, p_note: note }),
);
