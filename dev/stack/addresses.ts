import type { SupabaseAddresses } from './localSupabase.ts';

export type StackAddresses = SupabaseAddresses & {
  vendorUrl: string;
  gatewayUrl: string;
  pushUrl: string;
  scheduleSecret: string;
};

/** Makes this the stack that test/support talks to, here and in child processes. Returns the way to undo that. */
export function announceStack(addresses: StackAddresses): () => void {
  const previous = process.env.SHIKENA_STACK ?? '';
  process.env.SHIKENA_STACK = JSON.stringify(addresses);
  return () => {
    process.env.SHIKENA_STACK = previous;
  };
}

export function runningStack(): StackAddresses {
  if (!process.env.SHIKENA_STACK) throw new Error('No stack is running. Call startStack first.');
  return JSON.parse(process.env.SHIKENA_STACK) as StackAddresses;
}
