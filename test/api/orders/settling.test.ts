import { CATEGORIES } from '@shikena/domain/catalogue';
import { lagosDay } from '@shikena/domain/lagosTime';
import { WIRE_FAULTS } from '../../fakes/wireFaults.ts';
import { attentionFor } from '../../support/agent.ts';
import { movesOf } from '../../support/books.ts';
import { receiptNow, requeryAfter } from '../../support/orders.ts';
import { buySample, readyPurchase } from '../../support/purchases.ts';
import { sql } from '../../support/sql.ts';
import { vendor } from '../../support/stack.ts';
import { ask, auditedCustomer, balanceOf, OPENING_KOBO } from '../audited.ts';

const UNCLEAR_REPLIES = [
  ...Object.keys(WIRE_FAULTS),
  'unknown_status',
  'duplicate_request',
  'wrong_request',
  'no_such_request',
];
const PLAIN_WORDS = {
  declined: /^[\w ]+ could not complete this order\.$/,
  bad_recipient: /^[\w ]+ did not accept this number\.$/,
  low_float: /^This service is unavailable right now\.$/,
};

async function noticeTitles(customer, order) {
  const { rows } = await ask(customer, 'notices');
  return rows.filter(({ subjectId }) => subjectId === order.id).map(({ title }) => title);
}

// Every category shares one test, so that the stalls are sat out together.
it('leaves an order pending on any unclear answer, until a re-query learns the truth', async () => {
  const endings = await Promise.all(
    CATEGORIES.map(async (category) => {
      const customer = await auditedCustomer();
      const orders = await Promise.all(UNCLEAR_REPLIES.map((reply) => buySample(customer, category, { reply })));
      await Promise.all(orders.map((order) => requeryAfter(order, '2 minutes')));
      return Promise.all(
        orders.map(async (order, index) => [
          category,
          UNCLEAR_REPLIES[index],
          order.status,
          (await receiptNow(customer, order)).status,
        ]),
      );
    }),
  );

  expect(endings).toEqual(
    CATEGORIES.map((category) => UNCLEAR_REPLIES.map((reply) => [category, reply, 'pending', 'success'])),
  );
});

describe.each(CATEGORIES)('an order for %s', (category) => {
  it('is refunded with its notice in one transaction when the vendor fails it, in our own words', async () => {
    const customer = await auditedCustomer();
    for (const [reason, words] of Object.entries(PLAIN_WORDS)) {
      const { totalKobo, send } = await readyPurchase(customer, category, { outcome: 'failed', reason });

      const { body } = await send();

      expect(body).toMatchObject({
        receipt: { status: 'refunded', failure: expect.stringMatching(words) },
        balanceKobo: OPENING_KOBO,
      });
      expect(await movesOf(body.receipt)).toEqual([-totalKobo, totalKobo]);
      expect(await noticeTitles(customer, body.receipt)).toEqual(['Order refunded']);
      const writers = await sql(
        `select xmin::text from orders where id = $1
         union select xmin::text from ledger_entries where ref_id = $1 and kind = 'refund'
         union select xmin::text from notifications where order_id = $1`,
        [body.receipt.id],
      );
      expect(writers).toHaveLength(1);
    }
  });

  it('is refunded when a re-query finds it failed, even after a deletion request', async () => {
    const customer = await auditedCustomer();
    const order = await buySample(customer, category, {
      outcome: 'pending',
      later: 'failed',
      requeries: ['html', 'truth'],
    });
    await sql(`update users set status = 'deletion_requested' where id = $1`, [customer.id]);

    await requeryAfter(order, '2 minutes');
    expect((await receiptNow(customer, order)).status).toBe('pending');
    await requeryAfter(order, '2 minutes');
    expect((await receiptNow(customer, order)).status).toBe('refunded');
    expect(await balanceOf(customer)).toBe(OPENING_KOBO);
  });

  it('is never refunded on "no such request" once the vendor has acknowledged it', async () => {
    const customer = await auditedCustomer();
    const order = await buySample(customer, category, { outcome: 'forgotten' });

    await requeryAfter(order, '10 minutes');
    await requeryAfter(order, '20 minutes');

    expect(await receiptNow(customer, order)).toMatchObject({ status: 'pending', flagged: true });
  });

  it('stays delivered whatever the vendor says late, and an agent sees a late failure', async () => {
    const customer = await auditedCustomer();
    const order = await buySample(customer, category);

    for (const outcome of ['accepted', 'unknown', 'no_such_request', 'delivered', 'failed']) {
      await sql('select settle_order($1, $2)', [order.id, { outcome, token: '1'.repeat(20) }]);
    }

    expect(await receiptNow(customer, order)).toEqual(order);
    expect(await noticeTitles(customer, order)).toHaveLength(1);
    expect(await attentionFor(order.reference)).toMatchObject([{ kind: 'failed_after_delivery' }]);
  });

  it('goes to support, still pending, after 30 minutes with no answer', async () => {
    const customer = await auditedCustomer();
    const order = await buySample(customer, category, { outcome: 'pending' });

    await requeryAfter(order, '28 minutes');
    expect((await receiptNow(customer, order)).flagged).toBeUndefined();
    await requeryAfter(order, '2 minutes');
    await requeryAfter(order, '2 minutes');

    expect(await receiptNow(customer, order)).toMatchObject({ status: 'pending', flagged: true });
    expect(await noticeTitles(customer, order)).toEqual(['Support has your order']);
    expect(await attentionFor(order.reference)).toMatchObject([{ kind: 'order_unanswered', userId: customer.id }]);
    expect(await vendor().records(order.recipient)).toMatchObject([{ timesRequeried: 2 }]);
  });

  it('is asked about once more, and not flagged unheard, when the schedule was down for hours', async () => {
    const customer = await auditedCustomer();
    const order = await buySample(customer, category, { outcome: 'pending', later: 'success' });

    await requeryAfter(order, '6 hours');

    expect((await receiptNow(customer, order)).status).toBe('success');
    expect(await attentionFor(order.reference)).toEqual([]);
  });
});

it('tells agents once a day that our float with the vendor is empty', async () => {
  const customer = await auditedCustomer();
  await buySample(customer, 'airtime', { outcome: 'failed', reason: 'low_float' });
  const { settledAt } = await buySample(customer, 'data', { outcome: 'failed', reason: 'low_float' });

  expect(await attentionFor(lagosDay(settledAt))).toMatchObject([{ kind: 'low_float' }]);
});
