import { startNextBatch } from '../_shared/batches.ts';
import { callAndPush } from '../_shared/callAndPush.ts';
import { callDatabase } from '../_shared/database.ts';
import type { SavedDecoder } from '../_shared/domain/decoders.ts';
import { logFailure } from '../_shared/log.ts';
import { configuredVendor } from '../_shared/partners/httpVendor.ts';
import type { Vendor } from '../_shared/partners/vendor.ts';
import { serveScheduled } from '../_shared/serve.ts';

const BATCH_SIZE = 50;

type DecoderToCheck = Pick<SavedDecoder, 'id' | 'provider' | 'number'>;

/** The database decides from the vendor's answer whether a reminder is owed, and when to ask again. */
async function check(vendor: Vendor, { id, provider, number }: DecoderToCheck): Promise<void> {
  const answer = await vendor.verify({ category: 'tv', provider, number });
  await callAndPush('record_decoder_check', { p_id: id, p_answer: answer }).catch((error: unknown) =>
    logFailure('decoder-check', error, { outcome: answer.outcome }),
  );
}

serveScheduled(async () => {
  const vendor = configuredVendor();
  const decoders = await callDatabase<DecoderToCheck[]>('claim_decoders_to_check', { p_most: BATCH_SIZE });
  await Promise.all(decoders.map((decoder) => check(vendor, decoder)));
  if (decoders.length === BATCH_SIZE) startNextBatch('decoder-reminders');
  return { asked: decoders.length };
});
