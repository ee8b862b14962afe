import { Explained } from '@shikena/domain/refusal';
import { onlineManager } from '@tanstack/react-query';

const DEADLINE_MS = 15_000;

/** No reply came. The server may still have acted. */
export class Unreachable extends Explained {
  constructor() {
    super('We could not reach Shikena. Check your connection and try again.');
  }
}

/** Gives every request a deadline, and lets its fate, not the phone's opinion, say whether we are online. */
export async function watchedFetch(url: RequestInfo | URL, options?: RequestInit): Promise<Response> {
  try {
    const response = await fetch(url, { ...options, signal: options?.signal ?? AbortSignal.timeout(DEADLINE_MS) });
    onlineManager.setOnline(true);
    return response;
  } catch (error) {
    onlineManager.setOnline(false);
    throw error;
  }
}
