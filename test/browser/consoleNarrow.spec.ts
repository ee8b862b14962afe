import { expect, test } from '@playwright/test';
import { newCustomer } from '../support/customer.ts';
import { buySample } from '../support/purchases.ts';
import { sql } from '../support/sql.ts';
import { gateway } from '../support/stack.ts';
import { openTicket } from '../support/tickets.ts';
import { itemAbout, link, openConsole, search } from './support/console.ts';
import { inspectAt } from './support/inspect.ts';

async function holdsAt(page, awaitedText, name) {
  await inspectAt(page, awaitedText, `console-narrow-${name}`);
  expect(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(page.viewportSize().width);
}

test('every page holds at 360 px, with unbroken text and with a removed customer @console @a11y', async ({ page }) => {
  const customer = await newCustomer({ fullName: 'Oluwadamilọ́lá'.repeat(4), balanceKobo: 5_000_00 });
  const order = await buySample(customer, 'airtime');
  const [subject, claim] = [crypto.randomUUID().replaceAll('-', '').repeat(3), crypto.randomUUID().slice(0, 13)];
  await openTicket(customer, { subject, message: 'W'.repeat(90), transactionId: order.id });
  await openConsole(page);
  await holdsAt(page, subject, 'queue');
  await link(page, subject).click();
  await holdsAt(page, 'Your reply', 'ticket');

  await sql(`select private.call_for_attention('balance_at_deletion', $1, $2, '{"balanceKobo": 420000}')`, [
    claim,
    customer.id,
  ]);
  await sql(`update users set status = 'deleted', full_name = null, email = null, phone = null where id = $1`, [
    customer.id,
  ]);
  await sql(`update orders set recipient = '' where id = $1`, [order.id]);
  await gateway().sendRaw(`<h1>${subject}</h1>`);
  await link(page, 'Needs attention').click();
  await expect(itemAbout(page, claim)).toContainText(/Leaving with money in the wallet.*₦4,200.00/);
  await itemAbout(page, subject).getByText('What it said').click();
  await holdsAt(page, `<h1>${subject}</h1>`, 'attention');

  await link(page, 'Lookup').click();
  await search(page, order.reference);
  await holdsAt(page, /^Removed customer · /, 'lookup');
  await link(page, order.reference).click();
  await holdsAt(page, 'Removed customer', 'order');
});
