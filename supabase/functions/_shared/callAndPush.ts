import { afterReply } from './afterReply.ts';
import { callDatabase } from './database.ts';
import type { DatabaseCall } from './domain/databaseReply.ts';
import { configuredPush } from './partners/httpPush.ts';
import type { PushEnvelope } from './partners/push.ts';

type Notifying = 'settle_order' | 'refund_order' | 'record_decoder_check' | 'answer_ticket';
type NotifyingCall = Extract<DatabaseCall, [Notifying, unknown]>;
type OwedPush = PushEnvelope & { title: string; body: string };

async function deliver({ title, body, ...envelope }: OwedPush): Promise<void> {
  const { userId, kind, subjectId } = envelope.link;
  await configuredPush(envelope)?.send(userId, title, body, kind === 'order' ? subjectId : undefined);
}

/**
 * Makes a database call that may write a notice, and pushes that notice without delaying the reply. The notice's id is
 * chosen here: a call that runs twice finds its own notice again, and a rival that lost the race finds none.
 */
export async function callAndPush<Answer extends object>(...[name, args]: NotifyingCall): Promise<Answer> {
  const call = [name, { ...args, p_notice_id: crypto.randomUUID() }] as NotifyingCall;
  const { push, ...answer } = await callDatabase<{ push?: OwedPush }>(...call);
  if (push) afterReply('push', deliver(push));
  return answer as Answer;
}
