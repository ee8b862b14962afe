import { setTimeout as sleep } from 'node:timers/promises';

/** A wait that does not keep the process alive once a fake is closed. */
export function pause(delayMs: number): Promise<void> {
  return sleep(delayMs, undefined, { ref: false });
}
