import { expect, test } from '@playwright/test';
import { buildConsole } from '../../dev/console.ts';
import { SAMPLE_AGENT } from '../../dev/testLogins.ts';
import { newCustomer } from '../support/customer.ts';
import { sql } from '../support/sql.ts';
import { runningStack } from '../support/stack.ts';
import { openTicket } from '../support/tickets.ts';
import { button, field, shown, storedText } from './support/app.ts';
import { DESK, link, openConsole, submitSignIn } from './support/console.ts';
import { consoleFolder, consoleUrl } from './support/consoleSite.ts';
import { inspectAt } from './support/inspect.ts';
import { dropRequests, WHOLE_SERVER } from './support/signal.ts';

const NO_ACCESS = /^This account has no access to the console/;

test.use({ viewport: DESK });

test('a wrong password is refused, and a customer is told that they have no access @console @a11y', async ({
  page,
}) => {
  const { email, password } = await newCustomer({ pin: null });
  await page.goto(consoleUrl('browser'));

  await submitSignIn(page, { email, password: 'not-the-password' });
  await expect(shown(page, 'Wrong email or password')).toBeVisible();
  await submitSignIn(page, { email: ` ${email.toUpperCase()} `, password });

  await inspectAt(page, NO_ACCESS, 'console-no-access');
  expect(await storedText(page)).toBe('{}');
});

test('an agent stays signed in through a reload, until taken off the staff @console', async ({ page }) => {
  const agent = await openConsole(page, '/lookup');
  await page.reload();
  await sql('delete from private.staff where user_id = $1', [agent.id]);

  await link(page, 'Needs attention').click();

  await expect(shown(page, NO_ACCESS)).toBeVisible();
});

test('signing out with no connection leaves no token and no unsent reply @console', async ({ page }) => {
  const ticket = await openTicket(await newCustomer({ pin: null }));
  await openConsole(page, `/tickets/${ticket.id}`);
  await field(page, 'Your reply').fill('Half a thought');
  await dropRequests(page, WHOLE_SERVER);

  await button(page, 'Sign out').click();

  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => ({ ...localStorage, ...sessionStorage }))).toEqual({});
});

test('a console built without a setting names it @console @a11y', async ({ page }) => {
  await buildConsole(consoleFolder('browser', 'unset'), { EXPO_PUBLIC_SUPABASE_KEY: '' });

  await page.goto(consoleUrl('browser', 'unset'));

  await inspectAt(page, 'The console is not set up', 'console-unset');
  await expect(page.getByRole('listitem')).toHaveText(['EXPO_PUBLIC_SUPABASE_KEY']);
});

test('the built console carries the public key, and no secret or test login @console', async ({ page }) => {
  const { publishableKey, secretKey, scheduleSecret } = runningStack();
  const [script] = await Promise.all([page.waitForResponse('**/*.js'), page.goto(consoleUrl('browser'))]);
  const code = await script.text();

  const sought = [publishableKey, secretKey, scheduleSecret, SAMPLE_AGENT.email, SAMPLE_AGENT.password];
  expect(sought.filter((text) => code.includes(text))).toEqual([publishableKey]);
});
