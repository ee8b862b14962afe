import process from 'node:process';
import { setting } from '../settings.ts';
import { callPartner, readReply, timeoutSetting, type PartnerConnection } from './partnerCall.ts';
import type { Push, PushEnvelope } from './push.ts';
import { PUSH_PATH, pushReportSchema, type PushMessage } from './pushContract.ts';

const DEFAULT_TIMEOUT_MS = 10_000;

/** Null with no address set: the wallet works without push. */
export function configuredPush(envelope: PushEnvelope): Push | null {
  const url = process.env.PUSH_URL;
  if (!url) return null;
  const timeoutMs = timeoutSetting('PUSH_TIMEOUT_MS', DEFAULT_TIMEOUT_MS);
  return httpPush({ url, key: setting('PUSH_KEY'), timeoutMs }, envelope);
}

export function httpPush(connection: PartnerConnection, { tokens, link }: PushEnvelope): Push {
  return {
    async send(userId, title, body, orderId) {
      const message: PushMessage = { userId, title, body, orderId, tokens, link };
      readReply(await callPartner(connection, PUSH_PATH, message), pushReportSchema);
    },
  };
}
