import { expect, test } from '@playwright/test';
import { signInCustomer } from '../../support/customer.ts';
import { button, openAsNewCustomer, openTab, setInFront, shown, signOut, storedText } from '../support/app.ts';
import { inspectAt } from '../support/inspect.ts';
import { dropRequests, recordRequests, WHOLE_SERVER } from '../support/signal.ts';
import { answerWith } from './steps.ts';

const REFRESH = /grant_type=refresh_token/;

async function openWithHomeKept(page) {
  const customer = await openAsNewCustomer(page);
  await expect.poll(() => storedText(page)).toContain('500000');
  return customer;
}

async function relaunchWithTokens(page, changes) {
  await page.evaluate((changes) => {
    const key = 'shikena.v1.tokens';
    localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), ...changes }));
  }, changes);
  await page.reload();
}

async function returnToApp(page) {
  await setInFront(page, false);
  await setInFront(page, true);
}

test('an expired token outlasts every answer but a refusal, and the very next try renews it', async ({ page }) => {
  await openWithHomeKept(page);
  // No time passes for the app, so waiting out the SDK's minute cannot be what recovers.
  await page.clock.setFixedTime(Date.now());
  const portal = { contentType: 'text/html', body: '<h1>Buy more data</h1>' };
  const nonAnswers = [
    null,
    { status: 429, json: { error_code: 'over_request_rate_limit' } },
    { status: 500, json: { error_code: 'unexpected_failure' } },
    { status: 401, json: { message: 'Invalid API key' } },
    { status: 200, json: {} },
    { status: 200, ...portal },
    { status: 400, ...portal },
  ];

  for (const reply of nonAnswers) {
    await (reply ? answerWith(page, REFRESH, reply) : dropRequests(page, REFRESH));
    await relaunchWithTokens(page, { expires_at: 1 });
    await expect(shown(page, 'You are offline'), JSON.stringify(reply)).toBeVisible();
    await expect(shown(page, '₦5,000.00')).toBeVisible();

    const homeAnswered = page.waitForResponse('**/rpc/home');
    await page.unroute(REFRESH);
    await returnToApp(page);
    expect((await homeAnswered).status()).toBe(200);
    await expect(shown(page, 'You are offline')).toBeHidden();
  }
});

test('a token that the data API turns away signs nobody out while Auth still renews it', async ({ page }) => {
  await openWithHomeKept(page);
  const requests = recordRequests(page);
  await answerWith(page, '**/rpc/home', { status: 401, json: { code: 'PGRST303', message: 'JWT expired' } });
  await returnToApp(page);

  await expect(button(page, 'Try again')).toBeVisible();
  await expect(shown(page, '₦5,000.00')).toBeVisible();
  expect(requests).toEqual(['rpc/home', expect.stringMatching(REFRESH), 'rpc/home']);
});

test('the sign-in refreshes by itself in front, and nothing is sent from the background', async ({ page }) => {
  await page.clock.install();
  await openAsNewCustomer(page, { balanceKobo: 0 });
  const requests = recordRequests(page);
  await setInFront(page, false);
  await page.clock.fastForward('02:00:00');
  await page.clock.runFor('01:00');
  await page.clock.setSystemTime(Date.now());
  await Promise.all([page.waitForResponse('**/rpc/home'), setInFront(page, true)]);
  expect(requests).toEqual(['rpc/home']);

  const [renewal] = await Promise.all([page.waitForResponse(REFRESH), page.clock.fastForward('59:00')]);
  expect(renewal.status()).toBe(200);
});

test('signing out with no signal leaves nothing of the user', async ({ page }) => {
  await openWithHomeKept(page);
  await dropRequests(page, WHOLE_SERVER);
  await relaunchWithTokens(page, { expires_at: 1 });
  await signOut(page);
  await page.reload();

  await expect(button(page, 'Create account')).toBeVisible();
  await expect(shown(page, 'You were signed out')).toBeHidden();
  expect(JSON.parse(await storedText(page))).toEqual({
    'shikena.v1.session': expect.stringContaining('"userId":null'),
  });
});

test('Profile signs out other devices, and a phone signed out that way says why @a11y', async ({ page }) => {
  const otherPhone = await openAsNewCustomer(page, { balanceKobo: 0 });
  await openTab(page, 'Profile');
  await inspectAt(page, 'Security', 'profile-security');
  await button(page, /^Sign out other devices/).click();
  await inspectAt(page, 'Sign them out', 'other-devices');
  await button(page, 'Sign them out').click();
  await expect(shown(page, 'Your other devices are signed out')).toBeVisible();
  await expect(otherPhone.home()).rejects.toMatchObject({ message: 'signed_out' });

  await (await signInCustomer(otherPhone)).client.auth.signOut({ scope: 'others' });
  await returnToApp(page);
  await inspectAt(page, /^This phone was signed out from another device/, 'welcome-signed-out');
  expect(await storedText(page)).not.toContain(otherPhone.email);
});

test('a kept answer that crashes Home leads to a way on @a11y', async ({ page }) => {
  await openWithHomeKept(page);
  const restoreSignal = await dropRequests(page, WHOLE_SERVER);
  await page.addInitScript(() => {
    for (const [key, value] of Object.entries(localStorage)) {
      localStorage.setItem(key, value.replace('"transactions":', '"transactions":7,"was":'));
    }
  });
  await page.reload();
  await inspectAt(page, 'Something went wrong', 'crashed');

  await restoreSignal();
  await button(page, 'Start again').click();
  await expect(shown(page, '₦5,000.00')).toBeVisible();
});

test('an app lock that cannot be passed still lets its owner sign out @a11y', async ({ page }) => {
  await openAsNewCustomer(page, { balanceKobo: 0 });
  await page.evaluate((key) => {
    localStorage.setItem(key, localStorage.getItem(key).replace('"appLock":false', '"appLock":true'));
  }, 'shikena.v1.session');
  await page.reload();
  await inspectAt(page, /^If it will not unlock/, 'locked');
  await expect(button(page, 'Airtime')).toBeHidden();

  await button(page, 'Sign out').click();
  await expect(button(page, 'Create account')).toBeVisible();
});
