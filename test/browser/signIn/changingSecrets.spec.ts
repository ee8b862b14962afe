import { expect, test } from '@playwright/test';
import { signInCustomer } from '../../support/customer.ts';
import { randomPhone } from '../../support/random.ts';
import { button, draftAirtime, enterPin, openAsNewCustomer, openTab, sendForm, shown } from '../support/app.ts';
import { inspectAt } from '../support/inspect.ts';
import { choosePin, pasteCode } from './steps.ts';

test('a new password and then a new PIN leave notices and a cap that the app explains @a11y', async ({ page }) => {
  const otherPhone = await openAsNewCustomer(page, { balanceKobo: 20_000_00 });
  const password = 'a brand new password';
  await openTab(page, 'Profile');
  await button(page, /^Change password/).click();
  await sendForm(page, { 'Current password': 'a wrong guess', 'New password': password }, 'Save password');
  await inspectAt(page, 'Wrong password. 4 tries left.', 'change-password');
  expect((await signInCustomer(otherPhone)).id).toBe(otherPhone.id);
  await sendForm(page, { 'Current password': otherPhone.password }, 'Save password');
  await expect(shown(page, /^Password changed/)).toBeVisible();
  await expect(otherPhone.home()).rejects.toMatchObject({ message: 'signed_out' });

  await button(page, /^Reset PIN/).click();
  await sendForm(page, { Password: password }, 'Continue');
  await inspectAt(page, 'Choose a new PIN', 'reset-pin-pad');
  await choosePin(page, '7391');
  await inspectAt(page, /^You can spend ₦5,000 more until \d+:\d\d [AP]M /, 'reset-pin-capped');
  await button(page, 'Done').click();

  await openTab(page, 'Home');
  await button(page, /^Notifications/).click();
  await expect(shown(page, 'Your password was changed')).toBeVisible();
  await expect(shown(page, 'Your PIN was reset')).toBeVisible();
  await button(page, 'Back').click();
  await draftAirtime(page, randomPhone(), '4000');
  await enterPin(page, '7391');
  await button(page, 'Done').click();
  await draftAirtime(page, randomPhone(), '2000');
  await inspectAt(page, /^You can spend ₦1,000 more until/, 'confirm-capped');
  await expect(button(page, '1')).toBeHidden();
});

test('Reset PIN says when its lock ends, and leads on to a password reset @a11y', async ({ page }) => {
  const customer = await openAsNewCustomer(page, { balanceKobo: 0 });
  await Promise.all([1, 2, 3, 4].map(() => customer.call('reset-pin', { password: 'a wrong guess' })));
  await openTab(page, 'Profile');
  await button(page, /^Reset PIN/).click();
  await sendForm(page, { Password: 'a fifth guess' }, 'Continue');
  await inspectAt(page, /^Too many wrong passwords. Try again at \d+:\d\d [AP]M/, 'reset-pin-locked');

  await button(page, 'Forgot password?').click();
  await button(page, 'Email me a code').click();
  await pasteCode(page, customer.email);
  await expect(shown(page, 'Choose a new password')).toBeVisible();
});
