import type { NoticeLink, PushToken } from '../domain/notice.ts';

/** The phones that one notice goes to, and what a tap on it opens. Tokens come from the app's `register(token)`. */
export type PushEnvelope = { tokens: PushToken[]; link: NoticeLink };

export interface Push {
  /** Throws if the service is slow or refuses. A reminder or a reply from support has no order. */
  send(userId: string, title: string, body: string, orderId?: string): Promise<void>;
}
