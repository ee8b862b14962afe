import { callDatabase } from '../_shared/database.ts';
import { Refused } from '../_shared/domain/refusal.ts';
import { verifyRequestSchema, type Verification } from '../_shared/domain/verification.ts';
import { configuredVendor } from '../_shared/partners/httpVendor.ts';
import { serveSignedIn } from '../_shared/serve.ts';
import { unlessUnconfigured } from '../_shared/settings.ts';

serveSignedIn(verifyRequestSchema, async (request, sessionId): Promise<Verification> => {
  const vendor = unlessUnconfigured(configuredVendor);
  await callDatabase('admit_verification', { p_session_id: sessionId, p_request: request });

  const answer = await vendor.verify(request);
  if (answer.outcome !== 'found') {
    throw new Refused({ code: answer.outcome === 'not_found' ? 'number_not_found' : 'provider_unavailable' });
  }
  return callDatabase('record_verification', {
    p_session_id: sessionId,
    p_request: request,
    p_details: answer.details,
  });
});
