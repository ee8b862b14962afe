import { randomUUID } from 'node:crypto';
import process from 'node:process';
import { startPushRecorder } from '../../../dev/pushRecorder.ts';
import { httpPush } from '../../../supabase/functions/_shared/partners/httpPush.ts';
import { setting } from '../../../supabase/functions/_shared/settings.ts';

const DEAD_TOKENS = ['android', 'ios'].map((platform) => ({ platform, value: '0'.repeat(64) }));

let recorder;
beforeAll(async () => {
  if (!process.env.CONTRACT_PUSH_URL) recorder = await startPushRecorder();
});
afterAll(() => recorder?.close());

const given = (name) => recorder?.settings[name] ?? setting(`CONTRACT_${name}`);

function send({ kind = 'order', tokens = DEAD_TOKENS, title = 'Contract test', key = given('PUSH_KEY') }) {
  const link = { id: randomUUID(), userId: randomUUID(), kind, subjectId: randomUUID() };
  const push = httpPush({ url: given('PUSH_URL'), key, timeoutMs: 10_000 }, { tokens, link });
  return push.send(link.userId, title, '₦500 for Ọlá.', kind === 'order' ? link.subjectId : undefined);
}

describe('a push service', () => {
  test.each([
    ['for tokens that are dead', {}],
    ['for a user with no phone', { tokens: [] }],
    ['that is about no order', { kind: 'decoder' }],
  ])('accepts a message %s', async (_, message) => {
    await expect(send(message)).resolves.toBeUndefined();
  });

  test('refuses a message that breaks the contract', async () => {
    await expect(send({ title: '' })).rejects.toThrow('HTTP 400');
  });

  test('refuses a wrong key', async () => {
    await expect(send({ key: 'wrong-key' })).rejects.toThrow('HTTP 401');
  });
});
