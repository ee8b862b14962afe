import { callDatabase } from '../_shared/database.ts';
import { Refused } from '../_shared/domain/refusal.ts';
import { log } from '../_shared/log.ts';
import { configuredGateway } from '../_shared/partners/httpGateway.ts';
import { servePost } from '../_shared/serve.ts';

// Any failure past the signature becomes a 5xx, which makes the gateway send the event again.
servePost(async (request) => {
  const event = await configuredGateway().readWebhook(new Uint8Array(await request.arrayBuffer()), request.headers);
  if (!event) throw new Refused({ code: 'forbidden' });

  if (event.type === 'payment') {
    await callDatabase('record_payment', { p_event: event });
    log('payment', { reference: event.reference, outcome: event.status });
  } else if (event.type === 'account') {
    await callDatabase('save_transfer_account', { p_user_id: event.customerId, p_account: event.account });
  } else if (event.type === 'unreadable') {
    await callDatabase('keep_unreadable_webhook', { p_event: event });
  }
  return { received: true };
});
