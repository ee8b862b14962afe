import { logFailure } from './log.ts';

type Platform = { EdgeRuntime?: { waitUntil(work: Promise<unknown>): void } };

/** Lets work go on without delaying the reply. Its failure is logged and touches nothing else. */
export function afterReply(event: string, work: Promise<unknown>): void {
  const contained = work.catch((error: unknown) => logFailure(event, error));
  (globalThis as Platform).EdgeRuntime?.waitUntil(contained);
}
