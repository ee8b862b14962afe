import { callDatabase } from '../_shared/database.ts';
import { fundingRequestSchema, type FundingSession } from '../_shared/domain/funding.ts';
import type { FundingReceipt } from '../_shared/domain/receipt.ts';
import { Refused } from '../_shared/domain/refusal.ts';
import { logFailure } from '../_shared/log.ts';
import { configuredGateway } from '../_shared/partners/httpGateway.ts';
import { serveSignedIn } from '../_shared/serve.ts';
import { unlessUnconfigured } from '../_shared/settings.ts';

serveSignedIn(fundingRequestSchema, async ({ amountKobo }, sessionId): Promise<FundingSession> => {
  const gateway = unlessUnconfigured(configuredGateway);
  // The row comes first: the gateway's webhook can outrun its answer to us.
  const { receipt, email } = await callDatabase<{ receipt: FundingReceipt; email: string }>('open_card_funding', {
    p_session_id: sessionId,
    p_id: crypto.randomUUID(),
    p_amount_kobo: amountKobo,
  });
  try {
    const { checkoutUrl } = await gateway.startCheckout({ reference: receipt.reference, amountKobo, email });
    return { checkoutUrl, receipt };
  } catch (error) {
    logFailure('funding', error, { reference: receipt.reference });
    await callDatabase('mark_funding_failed', { p_id: receipt.id });
    throw new Refused({ code: 'gateway_unavailable' });
  }
});
