import { Explained } from '@shikena/domain/refusal';
import { onlineManager } from '@tanstack/react-query';

const DEADLINE_MS = 15_000;

/** The status that the SDK reports when a request got no reply. */
export const NO_REPLY = 0;

/** No reply came. The server may still have acted. */
export class Unreachable extends Explained {
  constructor() {
    super('We could not reach Shikena. Check your connection and try again.');
  }
}

/** A network that wants a login or a top-up answers with a page of its own. */
async function isNoPortalPage({ ok, headers }: Response): Promise<boolean> {
  return !(ok && headers.get('content-type')?.includes('text/html'));
}

/** Gives every request a deadline, and lets its fate, not the phone's opinion, say whether we are online. */
export async function watchedFetch(
  url: RequestInfo | URL,
  options?: RequestInit,
  countsAsReply: (response: Response) => Promise<boolean> = isNoPortalPage,
): Promise<Response> {
  try {
    const response = await fetch(url, { ...options, signal: options?.signal ?? AbortSignal.timeout(DEADLINE_MS) });
    if (!(await countsAsReply(response))) throw new Unreachable();
    onlineManager.setOnline(true);
    return response;
  } catch (error) {
    onlineManager.setOnline(false);
    throw error;
  }
}
