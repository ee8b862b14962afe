import { expect, test } from '@playwright/test';
import { LOCAL_SUPPORT_EMAIL } from '../../../dev/appSettings.ts';
import { newCustomer, signInCustomer } from '../../support/customer.ts';
import { ageEmailedCodes } from '../../support/mail.ts';
import { randomEmail } from '../../support/random.ts';
import { tablesHolding } from '../../support/traces.ts';
import { button, enterPin, field, sendForm, shown, storedText } from '../support/app.ts';
import { inspectAt } from '../support/inspect.ts';
import { dropRequests, holdRequests, recordRequests } from '../support/signal.ts';
import { answerWith, askForCode, choosePin, CODE_FIELD, pasteCode, start } from './steps.ts';

const PASSWORD_SIGN_IN = /grant_type=password/;
const BAD_CODE = /^That code is wrong or has expired/;

test('sign-up checks each field, and ends on Set PIN even if the signal drops @a11y', async ({ page }) => {
  const taken = await newCustomer({ pin: null });
  await page.goto('/');
  await inspectAt(page, 'Never charged twice', 'welcome');
  await button(page, 'Create account').click();
  const hints = { 'Full name': 'name', Email: 'email', 'Phone number': 'tel', Password: 'new-password' };
  await field(page, 'Full name').focus();
  for (const [label, hint] of Object.entries(hints)) {
    await expect(field(page, label)).toBeFocused();
    await expect(field(page, label)).toHaveAttribute('autocomplete', hint);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByRole('alert')).toHaveCount(4);
  await inspectAt(page, 'Enter your full name.', 'sign-up-refused');
  await button(page, 'Show password').click();
  await expect(field(page, 'Password')).toHaveJSProperty('type', 'text');

  const details = { 'Full name': 'Ada Obi', 'Phone number': '0803 123 4567', Password: 'a long password' };
  await sendForm(page, { ...details, Email: taken.email }, 'Create account');
  await expect(shown(page, 'This email already has an account. Sign in instead.')).toBeVisible();
  const restoreSignal = await dropRequests(page, '**/rpc/home');
  await sendForm(page, { Email: randomEmail() }, 'Create account');
  await inspectAt(page, 'This did not load', 'opening-offline');
  await expect(shown(page, 'Wallet balance')).toBeHidden();
  await restoreSignal();
  await page.reload();

  await enterPin(page, '7777');
  await inspectAt(page, /^Four equal digits are easy to guess/, 'set-pin');
  await enterPin(page, '4321');
  await expect(shown(page, /^Digits in a row are easy to guess/)).toBeVisible();
  await choosePin(page, '2580');
  await expect(shown(page, '₦0.00')).toBeVisible();
});

test('sign-in names the true cause of each failure, then reaches Home in two requests @a11y', async ({ page }) => {
  const { email, password } = await newCustomer({ password: ' spaces kept ' });
  await start(page, 'Sign in');
  await expect(page.getByRole('link', { name: LOCAL_SUPPORT_EMAIL })).toBeVisible();
  await sendForm(page, { Email: ` ${email.toUpperCase()} `, Password: password.trim() }, 'Sign in');
  await inspectAt(page, 'Wrong email or password', 'sign-in-refused');

  for (const [status, error_code, words] of [
    [429, 'over_request_rate_limit', /Wait a minute/],
    [400, 'user_banned', /has been blocked/],
    [500, 'unexpected_failure', /^Something went wrong/],
  ]) {
    await answerWith(page, PASSWORD_SIGN_IN, { status, json: { error_code } }, 1);
    await button(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toHaveText(words);
  }
  const restoreSignal = await dropRequests(page, PASSWORD_SIGN_IN);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText(/^We could not reach Shikena/);
  await restoreSignal();

  const requests = recordRequests(page);
  const release = await holdRequests(page, PASSWORD_SIGN_IN);
  await sendForm(page, { Password: password }, 'Sign in');
  await expect(button(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');
  await field(page, 'Password').press('Enter');
  await release();
  await expect(shown(page, '₦0.00')).toBeVisible();
  expect(requests).toEqual(['token?grant_type=password', 'rpc/home']);
});

test('an emailed code signs in, after a wrong one, an expired one and a countdown @a11y', async ({ page }) => {
  const { email } = await newCustomer();
  await page.clock.install();
  await start(page, 'Sign in');
  await askForCode(page, 'Email me a code', email);
  await inspectAt(page, /ask again in \d+ seconds/, 'code');
  await expect(button(page, 'Send a new code')).toBeHidden();
  await ageEmailedCodes(email, '2 days');
  await pasteCode(page, email);
  await expect(shown(page, BAD_CODE)).toBeVisible();

  await page.clock.fastForward('01:00');
  await inspectAt(page, 'Send a new code', 'code-refused');
  await button(page, 'Send a new code').click();
  await expect(shown(page, BAD_CODE)).toBeHidden();
  await field(page, CODE_FIELD).fill('000000');
  await expect(shown(page, BAD_CODE)).toBeVisible();
  await pasteCode(page, email);
  await expect(shown(page, 'Wallet balance')).toBeVisible();
});

test('the code and reset screens answer the same for an unknown address, and make no account', async ({ page }) => {
  const [known, unknown] = [(await newCustomer({ pin: null })).email, randomEmail()];
  await start(page, 'Sign in');
  async function answerTo(link, email) {
    await askForCode(page, link, email);
    const words = await page.getByRole('main').innerText();
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    return words.replace(email, '').replace(/\d+ seconds/, '');
  }
  const msg = 'For security purposes, you can only request this after 58 seconds.';

  for (const link of ['Email me a code', 'Forgot password?']) {
    const answer = await answerTo(link, unknown);
    expect(await answerTo(link, known)).toBe(answer);
    await answerWith(
      page,
      /\/(otp|recover)/,
      { status: 429, json: { error_code: 'over_email_send_rate_limit', msg } },
      1,
    );
    expect(await answerTo(link, known)).toBe(answer);
  }
  expect(await tablesHolding(unknown)).toEqual([]);
  expect(await storedText(page)).not.toContain(known);
});

test('a password reset survives the app closing before and after its code @a11y', async ({ page }) => {
  const customer = await newCustomer();
  const password = 'a brand new password';
  await start(page, 'Sign in');
  await field(page, 'Email').fill(customer.email);
  await button(page, 'Forgot password?').click();
  await inspectAt(page, 'Send code', 'forgot-password');
  await button(page, 'Send code').click();
  await expect(field(page, CODE_FIELD)).toBeVisible();

  await page.reload();
  const code = await pasteCode(page, customer.email);
  await inspectAt(page, 'Choose a new password', 'new-password');
  await page.reload();
  await sendForm(page, { 'New password': password }, 'Save password');

  await expect(shown(page, 'Wallet balance')).toBeVisible();
  await expect(customer.home()).rejects.toMatchObject({ message: 'signed_out' });
  expect((await signInCustomer({ ...customer, password })).id).toBe(customer.id);
  expect(await storedText(page)).not.toMatch(new RegExp(`${password}|"${code}"|awaitedCode`));
});
