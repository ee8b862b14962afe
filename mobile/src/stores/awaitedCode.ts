import type { CodeRequest, SignUpDetails } from '@shikena/domain/credentials';
import { create } from 'zustand';
import { secretStorage } from '../device/secrets';
import { keptStore } from './keptStore';

// Longer than a code lasts, so that someone who comes back late is one tap from a new one.
const AWAITED_FOR_MS = 60 * 60_000;

/** Kept, because a cheap phone closes the app while its owner reads their mail. Never holds the code. */
export const useAwaitedCode = keptStore<{ request: CodeRequest | null; sentAt: number }>('awaitedCode', secretStorage, {
  request: null,
  sentAt: 0,
});

/** What was typed on Sign up, to put in force after its code. In memory only: it holds the password. */
export const useTypedSignUp = create<{ details: SignUpDetails | null }>(() => ({ details: null }));

export async function noteCodeSent(request: CodeRequest): Promise<void> {
  await useAwaitedCode.open();
  await useAwaitedCode.setState({ request, sentAt: Date.now() });
}

export function codeStillAwaited(): CodeRequest | null {
  const { request, sentAt } = useAwaitedCode.getState();
  return Date.now() - sentAt < AWAITED_FOR_MS ? request : null;
}

export function forgetAwaitedCode(): Promise<void> {
  useTypedSignUp.setState({ details: null });
  return useAwaitedCode.wipe();
}
