import { CATEGORIES } from '@shikena/domain/catalogue';
import { newClient } from '../../support/client.ts';
import { buySample } from '../../support/purchases.ts';
import { sql } from '../../support/sql.ts';
import { ask, auditedCustomer } from '../audited.ts';
import { allowList, publicFunctions, readableTables } from './openings.ts';

const PERMISSION_DENIED = '42501';

async function busyCustomer() {
  const customer = await auditedCustomer();
  await Promise.all(CATEGORIES.map((category) => buySample(customer, category)));
  return customer;
}

it('shows two customers no row in common, and a stranger none at all', async () => {
  const clients = [(await busyCustomer()).client, (await busyCustomer()).client, newClient()];
  const tablesWithRows = [];

  for (const [table, columns] of readableTables()) {
    const [first, second, stranger] = await Promise.all(clients.map((client) => client.from(table).select(columns)));
    expect([table, stranger.error?.code]).toEqual([table, PERMISSION_DENIED]);
    if (allowList().includes(`shared public.${table}`)) continue;

    const seenByFirst = first.data.map((row) => JSON.stringify(row));
    expect([table, second.data.filter((row) => seenByFirst.includes(JSON.stringify(row)))]).toEqual([table, []]);
    if (seenByFirst.length > 0) tablesWithRows.push(table);
  }

  expect(tablesWithRows).toEqual(
    expect.arrayContaining([
      'users',
      'wallets',
      'ledger_entries',
      'orders',
      'fundings',
      'recent_numbers',
      'notifications',
    ]),
  );
});

it("gives a second account none of the first's balance, numbers, receipts or notices", async () => {
  const first = await busyCustomer();
  await first.fund(100_00);
  const second = await auditedCustomer({ balanceKobo: 0 });
  const firstHome = await first.home();

  expect(await second.home()).toMatchObject({ balanceKobo: 0, unreadCount: 0, transactions: [], recentNumbers: [] });
  expect(await ask(second, 'notices')).toEqual({ rows: [] });
  for (const { id } of firstHome.transactions) {
    expect(await ask(second, 'receipt', { p_id: id })).toEqual({ error: { code: 'not_found' } });
  }
  await ask(second, 'read_notices', { p_id: (await ask(first, 'notices')).rows[0].id });
  await second.client.from('notifications').update({ read: true }).eq('user_id', first.id);
  expect(await first.home()).toEqual(firstHome);
});

it('lets a customer write no balance, order, price, PIN or notice', async () => {
  const customer = await busyCustomer();
  const before = await customer.home();
  const writes = [
    ['wallets', 'balance_kobo', 999_999_00],
    ['ledger_entries', 'amount_kobo', 1],
    ['orders', 'status', 'refunded'],
    ['fundings', 'status', 'success'],
    ['products', 'price_kobo', 1],
    ['fees', 'fee_kobo', 1],
    ['users', 'pin_attempts', 0],
    ['users', 'status', 'deleted'],
    ['notifications', 'title', 'Wallet funded'],
  ];

  for (const [table, column, value] of writes) {
    const rows = () => customer.client.from(table);
    const replies = await Promise.all([
      rows().insert({ [column]: value }),
      rows()
        .update({ [column]: value })
        .neq(column, value),
      rows().delete().neq(column, value),
    ]);
    expect([table, ...replies.map(({ error }) => error?.code)]).toEqual([table, ...Array(3).fill(PERMISSION_DENIED)]);
  }
  expect(await customer.home()).toEqual(before);
});

it('refuses every database function to a stranger, and those of the server to a customer', async () => {
  const { client } = await auditedCustomer({ balanceKobo: 0 });
  const functions = await publicFunctions(sql);
  expect(functions).toContainEqual(expect.objectContaining({ name: 'place_order', forCustomers: false }));

  for (const { name, args, forCustomers } of functions) {
    for (const caller of forCustomers ? [newClient()] : [newClient(), client]) {
      expect([name, (await caller.rpc(name, args)).error?.code]).toEqual([name, PERMISSION_DENIED]);
    }
  }
});
