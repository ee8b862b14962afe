import { callAndPush } from '../_shared/callAndPush.ts';
import { answerRequestSchema } from '../_shared/domain/agentRequests.ts';
import { serveSignedIn } from '../_shared/serve.ts';

serveSignedIn(answerRequestSchema, ({ ticketId, messageId, message }, sessionId) =>
  callAndPush('answer_ticket', {
    p_session_id: sessionId,
    p_ticket_id: ticketId,
    p_id: messageId,
    p_message: message,
  }),
);
