import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 100;

/** Asks again and again until the answer is truthy, and returns it. */
export async function waitUntil<Value>(
  expectation: string,
  look: () => Promise<Value | false | undefined>,
  timeoutMs: number = 15_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  do {
    const value = await look();
    if (value) return value;
    await sleep(POLL_MS);
  } while (Date.now() < deadline);
  throw new Error(`Gave up after ${timeoutMs / 1000} s of waiting until ${expectation}.`);
}
