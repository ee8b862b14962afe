import { expect, test } from '@playwright/test';
import { checkDecoderNow, dayFromToday, savedDecoder } from '../support/decoders.ts';
import { sql } from '../support/sql.ts';
import { vendor } from '../support/stack.ts';
import { button, enterPin, field, shown, storedText } from './support/app.ts';
import { inspect, inspectAt } from './support/inspect.ts';
import { dropRequests, recordRequests, WHOLE_SERVER } from './support/signal.ts';
import { expectFacts, openWithDueDecoder, renewOnHome } from './support/tv.ts';

test('a renewal from Home is one tap and the PIN, and its card goes at once @tv @a11y', async ({ page }) => {
  const { customer } = await openWithDueDecoder(page);
  await inspectAt(page, 'Due in 2 days', 'tv-home');
  await dropRequests(page, '**/rpc/home');
  const requests = recordRequests(page);

  await button(page, 'Renew for ₦5,800: Mum’s house').click();
  await enterPin(page, customer.pin);
  await expect(shown(page, 'Subscription paid')).toBeVisible();
  expect(requests.filter((path) => path !== 'rpc/home')).toEqual(['verify-number', 'create-order']);

  await button(page, 'Done').click();
  await expect(shown(page, '1 saved decoder')).toBeVisible();
  await expect(renewOnHome(page)).toHaveCount(0);
});

test('a renewal asks about a changed name every time, until it is paid for @tv @a11y', async ({ page }) => {
  const { customer, decoder } = await openWithDueDecoder(page, { provider: 'dstv' });
  await vendor().changeDecoder('dstv', decoder.number, { customerName: 'Emeka Obi' });
  await checkDecoderNow(decoder);
  await renewOnHome(page).click();
  await inspectAt(page, new RegExp(`it was ${decoder.customerName}. Now it is Emeka Obi`), 'tv-name-changed');
  await expect(button(page, '1')).toHaveCount(0);

  await page.reload();
  await renewOnHome(page).click();
  await button(page, 'Yes, it is the right decoder').click();
  await enterPin(page, customer.pin);
  await expectFacts(page, { Status: 'Successful', Name: 'Emeka Obi' });
});

test("Home's card copes with a provider that is down, no amount, and a payment made elsewhere @tv @a11y", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const { decoder } = await openWithDueDecoder(page, {
    provider: 'dstv',
    dueInDays: -1,
    nickname: 'Ɗanjuma’s mother in Port Harc.',
  });
  await vendor().scriptVerify(decoder.number, { down: true });
  await renewOnHome(page).click();
  await expect(shown(page, /The number may be fine/)).toBeVisible();
  await renewOnHome(page).scrollIntoViewIfNeeded();
  await inspect(page, 'tv-home-320');

  await vendor().scriptVerify(decoder.number, {});
  await vendor().changeDecoder('dstv', decoder.number, { renewalKobo: null });
  await renewOnHome(page).click();
  await inspectAt(page, 'Current', 'tv-bouquets-320');
  await button(page, 'Back').click();

  const paidElsewhere = { status: 'active', dueDate: dayFromToday(30), renewalKobo: 19_000_00 } as const;
  await vendor().changeDecoder('dstv', decoder.number, paidElsewhere);
  await renewOnHome(page).click();
  await inspectAt(page, 'Due in 30 days', 'tv-decoder-320');
  await button(page, 'Back').click();
  await expect(renewOnHome(page)).toHaveCount(0);
});

test('a reminder opens its decoder, which can be renamed, silenced and removed @tv @a11y', async ({ page }) => {
  const { customer, decoder } = await openWithDueDecoder(page, { provider: 'startimes', nickname: undefined });
  const reminder = button(page, /^Your Startimes is due on/);
  await checkDecoderNow(decoder);
  await button(page, /^Notifications/).click();
  await reminder.click();
  await expect(button(page, 'Renew for ₦4,000')).toBeVisible();

  await button(page, /^Rename/).click();
  await field(page, 'Nickname').fill('Sitting room');
  const restore = await dropRequests(page, '**/rpc/edit_decoder');
  await button(page, 'Save').click();
  await inspectAt(page, /We could not reach Shikena/, 'tv-rename');
  await restore();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('switch', { checked: true }).click();
  await expect
    .poll(async () => (await customer.home()).decoders)
    .toMatchObject([{ nickname: 'Sitting room', reminders: false }]);
  await inspectAt(page, 'Sitting room', 'tv-decoder');

  await button(page, /^Remove/).click();
  await inspectAt(page, 'Keep it', 'tv-remove');
  await button(page, 'Remove decoder').click();
  await reminder.click();
  await inspectAt(page, 'This decoder is no longer saved', 'tv-removed');
});

test('saved decoders can be read with no signal, and an old date says when it was checked @tv @a11y', async ({
  page,
}) => {
  const { customer, decoder } = await openWithDueDecoder(page, { dueInDays: 3 });
  await savedDecoder(customer, { provider: 'startimes', dueInDays: 19, nickname: 'Shop' });
  await savedDecoder(customer, { provider: 'dstv', dueInDays: -20 });
  await sql(`update decoders set checked_at = now() - interval '9 days' where id = $1`, [decoder.id]);
  await page.reload();
  await expect.poll(() => storedText(page)).toContain('Shop');

  await dropRequests(page, WHOLE_SERVER);
  await page.reload();
  await expect(renewOnHome(page)).toBeDisabled();
  await button(page, /^3 saved decoders/).click();
  await expect(button(page, / · /)).toHaveText([
    /Compact.*Expired$/,
    /^Mum’s houseGOtvJolli.*Due in 3 daysChecked \d+ \w+$/,
    /^Shop.*Due in 19 days$/,
  ]);
  await inspect(page, 'tv-saved-offline');
  await button(page, /^Mum’s house/).click();
  await expectFacts(page, { Smartcard: decoder.number });
  await inspectAt(page, 'You can renew as soon as you are back online.', 'tv-decoder-offline');
});
