import { buySample } from '../../support/purchases.ts';
import { sql } from '../../support/sql.ts';
import { ask, auditedCustomer } from '../audited.ts';

/** Three to an instant, microseconds apart, so that a page can end in the middle of a tie. */
async function customerWithNotices(count) {
  const customer = await auditedCustomer({ balanceKobo: 0 });
  await sql(
    `insert into notifications (user_id, kind, title, body, created_at)
     select $1, 'security', n / 3, '', now() - n / 3 * interval '1 microsecond' from generate_series(1, $2::integer) n`,
    [customer.id, count],
  );
  return customer;
}

it.each([
  ['airtime', 'success', 'Airtime delivered', '₦800 MTN airtime for #.'],
  ['data', 'success', 'Data delivered', 'MTN 1.5GB Weekly for #.'],
  ['tv', 'success', 'TV subscription paid', 'DStv Padi for #.'],
  ['electricity', 'success', 'Electricity paid', '₦2,000 electricity for meter #.'],
  ['exam', 'success', 'Exam PINs ready', '1 × JAMB UTME.'],
  ['data', 'failed', 'Order refunded', 'MTN 1.5GB Weekly for # failed. ₦1,000 is back in your wallet.'],
])('tells of %s that ends in %s', async (category, outcome, title, body) => {
  const customer = await auditedCustomer();

  const { id, recipient } = await buySample(customer, category, { outcome });

  expect((await ask(customer, 'notices')).rows).toMatchObject([
    { kind: 'order', subjectId: id, title, body: body.replace('#', recipient), read: false },
    { kind: 'funding', title: 'Wallet funded', body: '₦200,000 was added to your wallet by card.' },
  ]);
});

it.each([
  [20, [20]],
  [45, [20, 20, 5]],
])('pages %d notices as %p, newest first, while new ones arrive', async (count, pageSizes) => {
  const customer = await customerWithNotices(count);

  const pages = [await ask(customer, 'notices')];
  await customer.fund(100_00);
  while (pages.at(-1).next) pages.push(await ask(customer, 'notices', { p_after: pages.at(-1).next }));

  const rows = pages.flatMap((page) => page.rows);
  expect(pages.map((page) => page.rows.length)).toEqual(pageSizes);
  expect(new Set(rows.map(({ id }) => id)).size).toBe(count);
  expect(rows.map(({ title }) => Number(title))).toEqual(rows.map((_, index) => Math.floor((index + 1) / 3)));
});

it('marks one notice read, or all of them', async () => {
  const customer = await customerWithNotices(3);

  await ask(customer, 'read_notices', { p_id: (await ask(customer, 'notices')).rows[1].id });
  expect((await ask(customer, 'notices')).rows.map(({ read }) => read)).toEqual([false, true, false]);
  expect((await customer.home()).unreadCount).toBe(2);

  await ask(customer, 'read_notices');
  expect((await customer.home()).unreadCount).toBe(0);
});

it('stops counting unread notices at 100', async () => {
  expect((await (await customerWithNotices(150)).home()).unreadCount).toBe(100);
});
