import { expect, test } from '@playwright/test';
import { newCustomer } from '../support/customer.ts';
import { buySample } from '../support/purchases.ts';
import { openTicket, replyToTicket, threadNow } from '../support/tickets.ts';
import { button, field, shown } from './support/app.ts';
import { DESK, link, openConsole, region } from './support/console.ts';
import { inspect, inspectAt } from './support/inspect.ts';
import { breakServer, holdRequests, loseReplies } from './support/signal.ts';

const MARKUP = '<img src="x" alt="picture"> <b>Where</b> is my data?';
const QUEUES = '**/rpc/*_queue';

test.use({ viewport: DESK });

test('a ticket is opened, answered, read, closed and reopened, and its markup stays text @console @a11y', async ({
  page,
}) => {
  const customer = await newCustomer({ fullName: 'Ɗanjuma Ọlá', balanceKobo: 5_000_00 });
  const order = await buySample(customer, 'data');
  const subject = `<i>No data</i> for ${order.recipient}`;
  const ticket = await openTicket(customer, { subject, message: MARKUP, transactionId: order.id });
  await openConsole(page);
  await inspectAt(page, subject, 'console-queue');

  await link(page, subject).click();
  await expect(region(page, 'Thread')).toContainText(MARKUP);
  await field(page, 'Your reply').fill('It was delivered.\nDial *323# to see it.');
  await link(page, order.reference).click();
  await expect(region(page, 'Ledger entries')).toContainText('−₦1,000.00');
  await button(page, 'Back').click();
  await button(page, 'Send reply').click();
  await inspectAt(page, 'Answered', 'console-ticket');
  await expect(field(page, 'Your reply')).toHaveValue('');
  expect((await threadNow(customer, ticket)).messages[1].body).toBe('It was delivered.\nDial *323# to see it.');

  await button(page, 'Close ticket').click();
  await expect(shown(page, /^Closed by Ngozi Eze/)).toBeVisible();
  await replyToTicket(customer, ticket, 'It shows nothing.');
  await link(page, 'Tickets').click();
  await expect(link(page, subject)).toContainText('It shows nothing.');
});

test('a reply that is too long or goes unanswered stays in its field, and is sent once @console @a11y', async ({
  page,
}) => {
  const customer = await newCustomer({ pin: null });
  const ticket = await openTicket(customer);
  await openConsole(page, `/tickets/${ticket.id}`);

  await field(page, 'Your reply').fill('a'.repeat(2001));
  await button(page, 'Send reply').click();
  await expect(shown(page, 'A message has at most 2000 characters.')).toBeVisible();
  await expect(field(page, 'Your reply')).toHaveValue('a'.repeat(2001));

  const mendSignal = await loseReplies(page, '**/answer-ticket');
  await field(page, 'Your reply').fill('On its way.');
  await button(page, 'Send reply').click();
  await inspectAt(page, /^We could not reach Shikena/, 'console-reply-failing');
  await mendSignal();
  await page.reload();
  await expect(field(page, 'Your reply')).toHaveValue('On its way.');
  await button(page, 'Send reply').click();

  await expect(field(page, 'Your reply')).toHaveValue('');
  expect((await threadNow(customer, ticket)).messages).toHaveLength(2);
});

test('a queue loads, fails and is empty, each with a next step @console @a11y', async ({ page }) => {
  await breakServer(page, QUEUES);
  const release = await holdRequests(page, QUEUES);
  await openConsole(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await inspect(page, 'console-loading');

  await release();
  await inspectAt(page, 'This did not load', 'console-failing');
  // Other tests' rows are in the real ones.
  await page.route(QUEUES, (route) => route.fulfill({ json: { rows: [] } }));
  await button(page, 'Try again').click();
  await inspectAt(page, 'No waiting tickets', 'console-empty');
  await link(page, 'Needs attention').click();
  await inspectAt(page, 'Nothing needs attention', 'console-attention-empty');

  await page.evaluate(() => (location.hash = '/tickets/cut-short'));
  await expect(shown(page, 'We could not find that.')).toBeVisible();
});
