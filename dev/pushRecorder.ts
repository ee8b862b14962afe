import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import {
  PUSH_PATH,
  pushMessageSchema,
  type PushMessage,
  type PushReport,
} from '../supabase/functions/_shared/partners/pushContract.ts';
import { contractBody } from '../test/fakes/contractBody.ts';
import { serveOnLoopback, type LoopbackServer, type NodeEnv } from '../test/fakes/loopbackServer.ts';
import { controlRoutes } from '../test/fakes/remoteControl.ts';
import { WIRE_FAULTS, type WireFault } from '../test/fakes/wireFaults.ts';

/** `waiting`: its sender has had no answer, and has not yet given up. */
export type RecordedPush = PushMessage & { waiting: boolean };

export type PushCommands = {
  /** Oldest first, with every repeat. */
  messages(userId: string): RecordedPush[];
  /** This user's messages are still recorded, and then their call goes wrong. */
  breakFor(userId: string, fault: WireFault): void;
};

type PushRecorder = LoopbackServer & { settings: { PUSH_URL: string; PUSH_KEY: string } };

type Options = { port?: number; onMessage?: (message: PushMessage) => void };

const PUSH_KEY = 'push-fake-key';

/** A push service that delivers nothing. Its root lists what it was sent, newest first. */
export async function startPushRecorder({ port, onMessage }: Options = {}): Promise<PushRecorder> {
  const recorded: RecordedPush[] = [];
  const faults = new Map<string, WireFault>();
  const commands: PushCommands = {
    messages: (userId) => recorded.filter((message) => message.userId === userId),
    breakFor: (userId, fault) => void faults.set(userId, fault),
  };

  const app = new Hono<NodeEnv>()
    .route('/', controlRoutes(commands))
    .get('/', (context) => context.text(JSON.stringify(recorded.toReversed(), null, 2)))
    .post(PUSH_PATH, bearerAuth({ token: PUSH_KEY }), async ({ req, env }) => {
      const message: RecordedPush = { ...(await contractBody(req, pushMessageSchema)), waiting: true };
      env.outgoing.once('close', () => (message.waiting = false));
      recorded.push(message);
      onMessage?.(message);
      const fault = faults.get(message.userId);
      return fault ? WIRE_FAULTS[fault](env) : Response.json({ status: 'accepted' } satisfies PushReport);
    });

  const server = await serveOnLoopback(app, port);
  return { ...server, settings: { PUSH_URL: server.url, PUSH_KEY } };
}
