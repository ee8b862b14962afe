import { expect, test } from '@playwright/test';
import { newCustomer } from '../support/customer.ts';
import { buySample, readyPurchase } from '../support/purchases.ts';
import { randomPhone } from '../support/random.ts';
import { sql } from '../support/sql.ts';
import { button, draftAirtime, field, openAs, openAsNewCustomer, openTab, setInFront, shown } from './support/app.ts';
import { DESK, link, openConsole } from './support/console.ts';
import { inspect, inspectAt } from './support/inspect.ts';
import { loseReplies } from './support/signal.ts';

const MARKUP = '<b>Nothing</b> came <img src=x>';

function messagesOf({ id }) {
  return sql(
    'select ticket_id, body from ticket_messages m join tickets t on t.id = ticket_id where user_id = $1 order by m.created_at',
    [id],
  );
}

test('a problem reported from a receipt is answered in the console and read on the phone @console @a11y', async ({
  page,
  browser,
}) => {
  const customer = await newCustomer({ balanceKobo: 5_000_00 });
  const order = await buySample(customer, 'data');
  await openAs(page, customer);
  await button(page, /^MTN 1\.5GB/).click();
  await button(page, 'Report a problem').click();
  await expect(button(page, /^Transaction \(optional\): MTN 1\.5GB.*₦1,000$/)).toBeVisible();
  await field(page, 'Message').fill(MARKUP);
  await inspect(page, 'ticket-new');
  await button(page, 'Send ticket').click();
  await expect(shown(page, 'Waiting for us')).toBeVisible();
  await page.reload();

  const desk = await browser.newPage({ viewport: DESK });
  await openConsole(desk, `/tickets/${(await messagesOf(customer))[0].ticket_id}`);
  await expect(link(desk, order.reference)).toBeVisible();
  await field(desk, 'Your reply').fill('It was delivered. Dial *323# to see it.');
  await button(desk, 'Send reply').click();
  await expect(field(desk, 'Your reply')).toHaveValue('');
  await desk.close();

  await setInFront(page, false);
  await setInFront(page, true);
  await button(page, 'Notifications, 3 unread').click();
  await button(page, /^Support replied/).click();
  await inspectAt(page, 'It was delivered. Dial *323# to see it.', 'ticket');
  await expect(shown(page, MARKUP)).toBeVisible();
});

test('words that are too long or fail to send stay in their field, and a retry makes no second ticket @a11y', async ({
  page,
}) => {
  const customer = await openAsNewCustomer(page);
  await button(page, 'Support').click();
  await inspectAt(page, 'How can we help?', 'support-empty');
  await button(page, 'New ticket').click();
  await field(page, 'Message').fill('a'.repeat(2001));
  await button(page, 'Send ticket').click();
  await expect(shown(page, 'Write a subject.')).toBeVisible();
  await expect(shown(page, 'A message has at most 2000 characters.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep writing').click();
  await expect(field(page, 'Message')).toHaveValue('a'.repeat(2001));

  await field(page, 'Subject').fill('My funding');
  await field(page, 'Message').fill('Is it safe?');
  await button(page, /^Transaction/).click();
  await inspectAt(page, 'Which transaction?', 'ticket-transaction');
  await button(page, /^Wallet funding/).click();
  for (const [call, send, reply] of [
    ['open_ticket', 'Send ticket'],
    ['reply_to_ticket', 'Send reply', 'Hello?'],
  ]) {
    const mend = await loseReplies(page, `**/rpc/${call}`);
    if (reply) await field(page, 'Your reply').fill(reply);
    await button(page, send).click();
    await inspectAt(page, /^We could not reach Shikena/, `ticket-failing-${call}`);
    await mend();
    await button(page, send).click();
    await expect(field(page, 'Your reply')).toHaveValue('');
  }
  expect((await messagesOf(customer)).map(({ body }) => body)).toEqual(['Is it safe?', 'Hello?']);

  await field(page, 'Your reply').fill('Never mind');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await inspectAt(page, 'You: Hello?', 'support');
});

test('Deletion request @a11y', async ({ page }) => {
  const customer = await openAsNewCustomer(page);
  await openTab(page, 'Profile');
  await button(page, /^Delete account/).click();
  await field(page, 'Password').fill('not the one');
  await inspectAt(page, 'You still have ₦5,000.00', 'delete');
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Wrong password. 4 tries left.')).toBeVisible();
  await field(page, 'Password').fill(customer.password);
  await button(page, 'Delete my account').click();
  await inspectAt(page, /^SC\w{14}$/, 'delete-requested');
  expect(await sql('select status from users where id = $1', [customer.id])).toEqual([
    { status: 'deletion_requested' },
  ]);
  expect((await (await readyPurchase(customer, 'airtime')).send()).body.error.code).toBe('account_closing');

  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(button(page, 'Fund')).toBeDisabled();
  await inspectAt(page, /^This account will be deleted on/, 'delete-home');
  await draftAirtime(page, randomPhone(), '100');
  await expect(shown(page, /^You asked us to delete this account/)).toBeVisible();
  await expect(button(page, '1')).toBeHidden();

  await page.reload();
  await button(page, 'See the request').click();
  await button(page, 'Keep my account').click();
  await expect(button(page, 'Fund')).toBeEnabled();
});
