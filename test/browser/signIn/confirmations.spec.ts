import { expect, test } from '@playwright/test';
import { startStack } from '../../../dev/stack/startStack.ts';
import { signInCustomer } from '../../support/customer.ts';
import { registeredByStranger } from '../../support/stranger.ts';
import { button, sendForm, shown, signOut, storedText } from '../support/app.ts';
import { inspectAt } from '../support/inspect.ts';
import { WHOLE_SERVER } from '../support/signal.ts';
import { askForCode, choosePin, pasteCode, start } from './steps.ts';

// One worker, so that the stack starts once.
test.describe.configure({ mode: 'default' });
const OWN = { 'Full name': 'Ada Obi', 'Phone number': '08031234567', Password: 'the owner’s own' };

let stack;
test.beforeAll(async () => {
  stack = await startStack({ name: 'browser-confirmations', emailConfirmations: true });
});
test.afterAll(() => stack.stop());

const onOwnStack = (route) =>
  route
    .request()
    .url()
    .replace(/^http:\/\/[^/]+/, stack.url);

test.beforeEach(({ page }) => page.route(WHOLE_SERVER, (route) => route.continue({ url: onOwnStack(route) })));

async function expectOwnDetailsInForce(page, stranger) {
  await expect(shown(page, 'Set your transaction PIN')).toBeVisible();
  await expect(signInCustomer(stranger)).rejects.toMatchObject({ code: 'invalid_credentials' });
  expect(await signInCustomer({ ...stranger, password: OWN.Password, pin: '2580' })).toMatchObject({
    fullName: OWN['Full name'],
    phone: OWN['Phone number'],
  });
}

test("sign-up takes a code, and its details replace a stranger's before Set PIN", async ({ page }) => {
  const stranger = await registeredByStranger();
  const signUp = () => sendForm(page, { ...OWN, Email: stranger.email }, 'Create account');
  await start(page, 'Create account');
  await signUp();
  await expect(shown(page, 'Confirm your email')).toBeVisible();
  expect(await storedText(page)).not.toContain(OWN.Password);
  await pasteCode(page, stranger.email);
  await expectOwnDetailsInForce(page, stranger);
  await choosePin(page, '2580');

  await signOut(page);
  await button(page, 'Create account').click();
  await signUp();
  await expect(shown(page, 'This email already has an account. Sign in instead.')).toBeVisible();
});

test('a sign-up code whose reply is lost can be replaced', async ({ page }) => {
  const stranger = await registeredByStranger();
  await page.clock.install();
  await start(page, 'Create account');
  await sendForm(page, { ...OWN, Email: stranger.email }, 'Create account');
  await page.route('**/verify', (route) => route.fetch({ url: onOwnStack(route) }).then(() => route.abort()), {
    times: 1,
  });
  await pasteCode(page, stranger.email);
  await expect(shown(page, /^We could not reach Shikena/)).toBeVisible();

  await page.clock.fastForward('01:00');
  await button(page, 'Send a new code').click();
  await expect(shown(page, 'Use the code in the newest email')).toBeVisible();
  await pasteCode(page, stranger.email);

  await expectOwnDetailsInForce(page, stranger);
});

const WAYS_TO_A_CODE = {
  'sign-in code': (page, { email }) => askForCode(page, 'Email me a code', email),
  'reset code': (page, { email }) => askForCode(page, 'Forgot password?', email),
  'code sent for an unconfirmed password': (page, { email, password }) =>
    sendForm(page, { Email: email, Password: password }, 'Sign in'),
};

for (const [way, reachCodeScreen] of Object.entries(WAYS_TO_A_CODE)) {
  test(`an app closed just after a first ${way} still demands the owner's details @a11y`, async ({ page }) => {
    const stranger = await registeredByStranger();
    await start(page, 'Sign in');
    await reachCodeScreen(page, stranger);
    await page.route('**/rpc/home', () => {}, { times: 1 });
    await Promise.all([page.waitForRequest('**/rpc/home'), pasteCode(page, stranger.email)]);

    await page.reload();
    if (way === 'reset code') await inspectAt(page, 'Finish your account', 'own-details');
    await sendForm(page, OWN, 'Save and continue');

    await expectOwnDetailsInForce(page, stranger);
  });
}
