import type { Category } from '@shikena/domain/catalogue';
import { startStack, type Stack } from '../../dev/stack/startStack.ts';
import { bookViolations } from '../soak/audit/books.ts';
import { gatherEvidence } from '../soak/audit/evidence.ts';
import { replyViolations } from '../soak/audit/replies.ts';
import { Purchase } from '../soak/purchase.ts';
import { newCustomer, type Customer } from '../support/customer.ts';
import { readyPurchase } from '../support/purchases.ts';
import { sql } from '../support/sql.ts';
import { gateway } from '../support/stack.ts';
import { npmRun } from './npmRun.ts';

// One file, because the run and the audit's tests take turns at the soak's ports.
const STACK_TIMEOUT_MS = 600_000;

test(
  'a short soak with faults and a restart ends with no violation',
  async () => {
    const { stdout } = await npmRun('soak', ['--seed', '3', '--orders', '200']).catch((failure) => {
      throw new Error(failure.stdout + failure.stderr);
    });
    const counts = JSON.parse(stdout.trim().split('\n').at(-1));

    expect(counts).toMatchObject({ orders: 200, restarts: 1, violations: 0 });
    expect(counts.faults).toBeGreaterThan(30);
  },
  STACK_TIMEOUT_MS,
);

test('the soak refuses a setting out of range, by its name', async () => {
  await expect(npmRun('soak', ['--fault-rate', '30'])).rejects.toThrow('--fault-rate: Number must be less than');
});

describe('the soak’s audit catches', () => {
  const purchases: Purchase[] = [];
  let stack: Stack;
  let customer: Customer;

  beforeAll(async () => {
    stack = await startStack({ name: 'soak' });
  }, STACK_TIMEOUT_MS);
  afterAll(() => stack?.stop());
  beforeEach(async () => {
    customer = await newCustomer({ balanceKobo: 10_000_00 });
  });

  async function audit() {
    const evidence = await gatherEvidence();
    return [...(await bookViolations(evidence)), ...replyViolations(evidence, purchases)];
  }

  async function violationsAfter(plant: () => unknown) {
    const before = await audit();
    await plant();
    return (await audit()).filter((violation) => !before.includes(violation));
  }

  async function bought(category: Category, script?) {
    const { item, totalKobo, key } = await readyPurchase(customer, category, script);
    const purchase = new Purchase(customer, { idempotencyKey: key, item, totalKobo, pinDigest: customer.pinDigest() });
    purchases.push(purchase);
    await purchase.send();
    return purchase;
  }

  function changeOrder(change: string) {
    return sql(`update orders set ${change} where user_id = $1`, [customer.id]);
  }

  test('a double credit, though the wallet, its ledger and its fundings all agree', async () => {
    const creditAgain = `
      with copy as (
        insert into fundings (user_id, amount_kobo, channel, status)
        select user_id, amount_kobo, channel, status from fundings where user_id = $1 returning *
      )
      insert into ledger_entries (user_id, amount_kobo, kind, ref_id) select user_id, amount_kobo, 'funding', id from copy`;

    expect(await violationsAfter(() => sql(creditAgain, [customer.id]))).toEqual([
      expect.stringContaining('nothing but a payment is credited'),
    ]);
  });

  test('a lost refund', async () => {
    await bought('airtime', { outcome: 'failed', reply: 'server_error' });
    const markRefunded = () => changeOrder(`status = 'failed'`).then(() => changeOrder(`status = 'refunded'`));

    expect(await violationsAfter(markRefunded)).toEqual([expect.stringContaining('lacks its refund')]);
  });

  test('a refund lost by calling a failed order a success', async () => {
    await bought('data', { outcome: 'failed', reply: 'server_error' });

    expect(await violationsAfter(() => changeOrder(`status = 'success'`))).toEqual([
      expect.stringContaining('succeeded without a delivery'),
    ]);
  });

  test('an order left open', async () => {
    expect(await violationsAfter(() => bought('tv', { outcome: 'pending' }))).toEqual([
      expect.stringContaining('nothing is left open'),
    ]);
  });

  test('a payment that was never credited', async () => {
    const payNobody = () => gateway().transfer({ accountNumber: '0000000000', amountKobo: 500_00 });

    expect(await violationsAfter(payNobody)).toEqual([expect.stringContaining('a payment is credited exactly once')]);
  });

  test('a token that is neither the vendor’s nor the one on the receipt', async () => {
    await bought('electricity');

    expect(await violationsAfter(() => changeOrder(`token = repeat('1', 20)`))).toEqual([
      expect.stringContaining('the tokens and PINs that the vendor gave'),
      expect.stringContaining('a settled receipt never changes'),
    ]);
  });

  test('an order for a key that was told "not charged"', async () => {
    const { heard } = await bought('exam');

    expect(await violationsAfter(() => heard.unshift({ refused: 'key_closed', orderKnown: false }))).toEqual([
      expect.stringContaining('told "not charged" has no order'),
    ]);
  });
});
