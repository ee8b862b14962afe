import { startNextBatch } from '../_shared/batches.ts';
import { callDatabase } from '../_shared/database.ts';
import { serveScheduled } from '../_shared/serve.ts';

const BATCH_SIZE = 20;

serveScheduled(async () => {
  const removed = await callDatabase<number>('remove_due_accounts', { p_most: BATCH_SIZE });
  if (removed === BATCH_SIZE) startNextBatch('remove-accounts');
  return { removed };
});
