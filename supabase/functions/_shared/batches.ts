import { afterReply } from './afterReply.ts';
import { SCHEDULE_HEADER } from './callers.ts';
import { serviceClient } from './database.ts';
import { setting } from './settings.ts';

const BATCH_DEADLINE_MS = 100_000;

/** A function gets two seconds of CPU, so a backlog is drained by a chain of calls, one batch each. */
export function startNextBatch(functionName: string): void {
  const nextBatch = serviceClient.functions
    .invoke(functionName, {
      body: {},
      headers: { [SCHEDULE_HEADER]: setting('SCHEDULE_SECRET') },
      timeout: BATCH_DEADLINE_MS,
    })
    .then(({ error }) => {
      if (error) throw error;
    });
  afterReply(functionName, nextBatch);
}
