import { npmRun } from './npmRun.ts';

const BENCH_TIMEOUT_MS = 300_000;

// Only the bench's stack deploys the instrumented create-order that counts calls.
test(
  'create-order makes at most four sequential calls before it responds',
  async () => {
    const { stdout } = await npmRun('bench', ['purchase-calls']);

    const [result] = JSON.parse(stdout.trim().split('\n').at(-1));
    expect(result.name).toBe('purchase-calls');
    expect(result.value).toBeLessThanOrEqual(4);
  },
  BENCH_TIMEOUT_MS,
);
