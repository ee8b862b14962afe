import { CATEGORIES } from '@shikena/domain/catalogue';
import { requeryAfter } from '../../support/orders.ts';
import { buySample, readyPurchase } from '../../support/purchases.ts';
import { accessTokenOf } from '../../support/session.ts';
import { runningStack, vendor, waitUntil } from '../../support/stack.ts';
import { functionsLog } from '../../support/traces.ts';
import { failingAt } from '../../support/transactions.ts';
import { auditedCustomer } from '../audited.ts';

it.each(CATEGORIES)("logs each order for %s by its reference, and none of the customer's secrets", async (category) => {
  const customer = await auditedCustomer();
  const wrongDigest = customer.pinDigest('9999');
  const unplaced = await readyPurchase(customer, category);
  await unplaced.send({ pinDigest: wrongDigest });
  await failingAt('select from wallets where user_id = $1 for update', [customer.id], unplaced.send);
  const late = await buySample(customer, category, { reply: 'reset' });
  await requeryAfter(late, '2 minutes');
  const orders = [
    late,
    await buySample(customer, category, { outcome: 'failed' }),
    await buySample(customer, category),
  ];

  await waitUntil('the last order is logged', async () => (await functionsLog()).includes(orders[2].reference));

  const log = await functionsLog();
  const records = (await Promise.all(orders.map(({ recipient }) => vendor().records(recipient)))).flat();
  const secrets = [
    customer.pinDigest(),
    wrongDigest,
    await accessTokenOf(customer),
    runningStack().scheduleSecret,
    // Without the first digit, so that +234 hides nothing.
    ...[customer.phone, unplaced.item.recipient, ...orders.map(({ recipient }) => recipient)].map((number) =>
      number.slice(1),
    ),
    ...records.flatMap(({ goods }) => goods.token ?? goods.pins?.map(({ pin }) => pin) ?? []),
  ];
  expect(orders.filter(({ reference }) => !log.includes(reference))).toEqual([]);
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
