import { createHmac, randomUUID } from 'node:crypto';
import { SIGNATURE_HEADER } from '../../../supabase/functions/_shared/partners/gatewayContract.ts';
import { KeptTable } from '../keptTable.ts';
import type { Timers } from './timers.ts';

export type Sending = {
  copies?: number;
  /** All copies together, where otherwise each waits for the answer to the last. */
  atOnce?: boolean;
  /** A forgery: it stands for no payment, and is never sent again. */
  signature?: 'bad' | 'missing';
};

/** Both resolve with the HTTP status of each first attempt, which is 0 where no answer came. */
export type Webhooks = {
  send(body: string, sending?: Sending): Promise<number[]>;
  resendUnanswered(): Promise<number[]>;
};

export type WebhookOptions = { webhookUrl: string; stateFile?: string; retryDelaysMs?: number[] };

type Letter = { id: string; body: string };

export const GATEWAY_WEBHOOK_SECRET = 'gateway-fake-webhook-secret';
const RETRY_DELAYS_MS = [1_000, 5_000, 30_000];
const ANSWER_DEADLINE_MS = 30_000;

function signedWith(secret: string, body: string): Record<string, string> {
  return { [SIGNATURE_HEADER]: createHmac('sha512', secret).update(body).digest('hex') };
}

export function openWebhooks(
  { webhookUrl, stateFile, retryDelaysMs = RETRY_DELAYS_MS }: WebhookOptions,
  timers: Timers,
): Webhooks {
  const unanswered = new KeptTable<Letter>('webhooks', stateFile);

  async function post(body: string, signature: Record<string, string>): Promise<number> {
    try {
      const response = await fetch(webhookUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...signature },
        body,
        redirect: 'manual',
        signal: AbortSignal.timeout(ANSWER_DEADLINE_MS),
      });
      await response.arrayBuffer();
      return response.status;
    } catch {
      return 0;
    }
  }

  async function attempt(letter: Letter, [delayMs, ...laterDelaysMs]: number[]): Promise<number> {
    const status = await post(letter.body, signedWith(GATEWAY_WEBHOOK_SECRET, letter.body));
    if (status === 200) unanswered.remove(letter.id);
    else if (delayMs !== undefined)
      timers.after(delayMs, () => unanswered.get(letter.id) && attempt(letter, laterDelaysMs));
    return status;
  }

  function sendOne(body: string, signature: Sending['signature']): Promise<number> {
    if (signature) return post(body, signature === 'bad' ? signedWith('some-other-secret', body) : {});
    const id = randomUUID();
    return attempt(unanswered.save(id, { id, body }), retryDelaysMs);
  }

  return {
    send(body, { copies = 1, atOnce, signature } = {}) {
      const sends = Array.from({ length: copies }, () => () => sendOne(body, signature));
      return atOnce ? Promise.all(sends.map((send) => send())) : inTurn(sends);
    },
    resendUnanswered: () => inTurn(unanswered.all().map((letter) => () => attempt(letter, []))),
  };
}

async function inTurn(sends: (() => Promise<number>)[]): Promise<number[]> {
  const statuses: number[] = [];
  for (const send of sends) statuses.push(await send());
  return statuses;
}
