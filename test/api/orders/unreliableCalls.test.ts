import { CATEGORIES } from '@shikena/domain/catalogue';
import { answerOf } from '@shikena/domain/databaseReply';
import { callDatabase } from '../../../supabase/functions/_shared/database.ts';
import { purchase } from '../../../supabase/functions/_shared/orders/purchase.ts';
import { httpVendor } from '../../../supabase/functions/_shared/partners/httpVendor.ts';
import { answerAbout } from '../../../supabase/functions/_shared/partners/vendorAnswers.ts';
import { orderReportSchema } from '../../../supabase/functions/_shared/partners/vendorContract.ts';
import { receiptNow, requeryAfter } from '../../support/orders.ts';
import { buySample, readyPurchase } from '../../support/purchases.ts';
import { sessionIdOf } from '../../support/session.ts';
import { sql } from '../../support/sql.ts';
import { runningStack, vendor } from '../../support/stack.ts';
import { auditedCustomer, balanceOf, OPENING_KOBO } from '../audited.ts';

// The purchase runs in this process, against the real database and the vendor fake, so that the line between it and
// the database can be made to repeat, stall or break.
jest.mock('../../../supabase/functions/_shared/database.ts', () => ({ callDatabase: jest.fn() }));
jest.mock('../../../supabase/functions/_shared/pinHash.ts', () => ({ pinHashOf: (hash) => hash }));
jest.mock('../../../supabase/functions/_shared/log.ts');
afterEach(() => jest.restoreAllMocks());

async function callOnce(name, args) {
  const given = Object.entries(args).filter(([, value]) => value !== undefined);
  const list = given.map(([parameter], index) => `${parameter} => $${index + 1}`).join(', ');
  const [{ data }] = await sql(
    `select ${name}(${list}) as data`,
    given.map(([, value]) => value),
  );
  return answerOf({ data, error: null });
}

/** What Deno's fetch does when the connection is reset before the answer. */
async function callTwice(name, args) {
  await Promise.allSettled([callOnce(name, args)]);
  return callOnce(name, args);
}

async function purchaseOver(line, customer, category, overrides = {}) {
  const { item, totalKobo, key } = await readyPurchase(customer, category);
  const [{ pin_hash }] = await sql('select pin_hash from users where id = $1', [customer.id]);
  const adapter = httpVendor({ url: runningStack().vendorUrl, key: 'vendor-fake-key', timeoutMs: 10_000 });
  callDatabase.mockImplementation(line);
  return purchase(adapter, await sessionIdOf(customer), {
    idempotencyKey: key,
    item,
    totalKobo,
    pinDigest: pin_hash,
    ...overrides,
  });
}

describe.each(CATEGORIES)('a purchase of %s', (category) => {
  it('is debited and delivered once when each database call runs twice', async () => {
    const { receipt, balanceKobo } = await purchaseOver(callTwice, await auditedCustomer(), category);

    expect([receipt.status, balanceKobo]).toEqual(['success', OPENING_KOBO - receipt.amountKobo]);
  });

  it('sends nothing when it wakes from a stall after its order was refunded', async () => {
    const customer = await auditedCustomer();
    async function stalling(name, args) {
      const answer = await callOnce(name, args);
      await requeryAfter(answer.receipt, '8 minutes');
      jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 8 * 60_000);
      return answer;
    }

    const { receipt } = await purchaseOver(stalling, customer, category);

    expect(await vendor().records(receipt.recipient)).toEqual([]);
    expect(await balanceOf(customer)).toBe(OPENING_KOBO);
  });

  it('answers "processing", never a failure, when its delivery cannot be recorded', async () => {
    const customer = await auditedCustomer();
    const breaking = (name, args) =>
      name === 'settle_order' ? Promise.reject(new Error('Cut off')) : callOnce(name, args);

    const { receipt } = await purchaseOver(breaking, customer, category);
    await requeryAfter(receipt, '2 minutes');

    expect([receipt.status, (await receiptNow(customer, receipt)).status]).toEqual(['processing', 'success']);
  });
});

describe('a database call that runs twice', () => {
  it('counts a wrong PIN once', async () => {
    const customer = await auditedCustomer();

    for (const triesLeft of [4, 3]) {
      await expect(purchaseOver(callTwice, customer, 'airtime', { pinDigest: 'wrong' })).rejects.toMatchObject({
        refusal: { details: { triesLeft } },
      });
    }
  });

  it('sets a first PIN without then refusing it as a second', async () => {
    const customer = await auditedCustomer({ pin: null });

    await callTwice('set_first_pin', {
      p_session_id: await sessionIdOf(customer),
      p_pin_hash: 'hash',
      p_request_id: crypto.randomUUID(),
    });

    expect((await customer.home()).profile.hasPin).toBe(true);
  });

  it('opens one card funding', async () => {
    const customer = await auditedCustomer({ balanceKobo: 0 });

    const { receipt } = await callTwice('open_card_funding', {
      p_session_id: await sessionIdOf(customer),
      p_id: crypto.randomUUID(),
      p_amount_kobo: 500_00,
    });

    expect((await customer.home()).transactions).toEqual([receipt]);
  });
});

it.each(['V\0', 'V\ud83d'])(
  'settles an order whose vendor writes %j, which Postgres cannot store',
  async (reference) => {
    const order = await buySample(await auditedCustomer(), 'airtime', { reply: 'pending' });
    const answer = answerAbout('id', orderReportSchema.parse({ requestId: 'id', status: 'delivered', reference }));

    expect((await callOnce('settle_order', { p_order_id: order.id, p_answer: answer })).receipt.status).toBe('success');
  },
);
