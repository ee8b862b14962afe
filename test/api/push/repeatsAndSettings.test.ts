import process from 'node:process';
import { startPushRecorder } from '../../../dev/pushRecorder.ts';
import { callDatabase } from '../../../supabase/functions/_shared/database.ts';
import { logFailure } from '../../../supabase/functions/_shared/log.ts';
import { settleOrder } from '../../../supabase/functions/_shared/orders/settleOrder.ts';
import { newCustomer } from '../../support/customer.ts';
import { buySample } from '../../support/purchases.ts';
import { sql } from '../../support/sql.ts';

// Settling runs in this process, where its settings can change and its database call can be made to repeat.
jest.mock('../../../supabase/functions/_shared/database.ts', () => ({ callDatabase: jest.fn() }));
jest.mock('../../../supabase/functions/_shared/log.ts');
afterEach(() => jest.restoreAllMocks().clearAllMocks());

async function pushedWith(settings) {
  const order = await buySample(await newCustomer({ balanceKobo: 1_000_00 }), 'airtime', { outcome: 'pending' });
  const titles = [];
  const unfinished = [];
  const recorder = await startPushRecorder({ onMessage: ({ title }) => titles.push(title) });
  jest.replaceProperty(process, 'env', { ...process.env, ...recorder.settings, ...settings });
  globalThis.EdgeRuntime = { waitUntil: (work) => unfinished.push(work) };
  callDatabase.mockImplementation(async (_, { p_order_id, p_answer, p_notice_id }) => {
    const settle = () => sql('select settle_order($1, $2, $3) as reply', [p_order_id, p_answer, p_notice_id]);
    await settle();
    return (await settle())[0].reply;
  });

  const { receipt } = await settleOrder(order.id, { outcome: 'delivered' });
  await Promise.all(unfinished).finally(recorder.close);
  expect(receipt.status).toBe('success');
  return { titles, logged: logFailure.mock.calls.map(([, error]) => error.message) };
}

it('pushes once when the call that settles runs twice, and only its second answer is heard', async () => {
  expect(await pushedWith({})).toEqual({ titles: ['Airtime delivered'], logged: [] });
});

it('sends nothing and reports nothing with no push address', async () => {
  expect(await pushedWith({ PUSH_URL: '', PUSH_KEY: '' })).toEqual({ titles: [], logged: [] });
});

it('logs a missing key by its name', async () => {
  expect(await pushedWith({ PUSH_KEY: '' })).toEqual({ titles: [], logged: ['The setting PUSH_KEY is missing.'] });
});
