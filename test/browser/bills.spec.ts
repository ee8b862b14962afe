import { expect, test } from '@playwright/test';
import { meterNumber, profileCode } from '../fakes/vendor/specialNumbers.ts';
import { requeryAfter } from '../support/orders.ts';
import { sql } from '../support/sql.ts';
import { button, choice, enterPin, field, openAsNewCustomer, shown, storedText } from './support/app.ts';
import { openElectricity, verifyNumber } from './support/bills.ts';
import { inspect, inspectAt } from './support/inspect.ts';
import { breakServer, dropRequests, WHOLE_SERVER } from './support/signal.ts';

const TOKEN_IN_FOURS = /^\d{4}( \d{4}){4}$/;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());
const orderOf = async ({ id }) => (await sql('select * from orders where user_id = $1', [id]))[0];

async function payAmount(page, customer, amount) {
  await field(page, 'Amount').fill(amount);
  await button(page, 'Continue').click();
  await enterPin(page, customer.pin);
}

test('Electricity token @a11y', async ({ page }) => {
  const customer = await openAsNewCustomer(page);
  await openElectricity(page);
  await expect(choice(page, 'Prepaid')).toBeChecked();
  await verifyNumber(page, 'Meter number', meterNumber('unknown'));
  await inspectAt(page, 'Could not verify number', 'electricity-unknown');
  await expect(button(page, 'Continue')).toBeHidden();

  const meter = `0${meterNumber('leadingZero').slice(1)}`;
  await verifyNumber(page, 'Meter number', meter.replace(/(\d{4})/g, '$1-'));
  await inspectAt(page, 'Address', 'electricity');
  await payAmount(page, customer, '2,000');

  await inspectAt(page, TOKEN_IN_FOURS, 'electricity-receipt');
  await expect(shown(page, /^Units: [\d.]+/)).toBeVisible();
  await button(page, 'Copy token').click();
  await expect(shown(page, 'Token copied')).toBeVisible();
  expect(await clipboardOf(page)).toMatch(/^0\d{19}$/);
  expect(await orderOf(customer)).toMatchObject({ recipient: meter, token: await clipboardOf(page) });
});

test("a meter's own minimum holds, and a postpaid bill has no token", async ({ page }) => {
  const customer = await openAsNewCustomer(page);
  await openElectricity(page);
  await verifyNumber(page, 'Meter number', meterNumber('higherMinimum'));
  await choice(page, '₦2,000').click();
  await expect(shown(page, 'The minimum is ₦5,000.')).toBeVisible();

  await choice(page, 'Postpaid').click();
  await button(page, 'Verify').click();
  await payAmount(page, customer, '5000');
  await expect(shown(page, 'Electricity paid')).toBeVisible();
  await expect(button(page, 'Copy token')).toBeHidden();
});

test('a prepaid order is pending until its token comes, and further tokens show with their labels @a11y', async ({
  page,
}) => {
  const customer = await openAsNewCustomer(page);
  await openElectricity(page);
  await verifyNumber(page, 'Meter number', meterNumber('lateToken'));
  await payAmount(page, customer, '1000');
  await expect(shown(page, /^Waiting for Ikeja/)).toBeVisible();
  await requeryAfter(await orderOf(customer), '2 minutes');
  await expect(shown(page, TOKEN_IN_FOURS)).toBeVisible();
  await button(page, 'Done').click();

  await openElectricity(page);
  await verifyNumber(page, 'Meter number', meterNumber('extraTokens'));
  await payAmount(page, customer, '1000');
  await expect(button(page, /^Copy .*token/)).toHaveText(['Copy token', /bonus|key/, /bonus|key/, /bonus|key/]);
  await inspect(page, 'electricity-tokens');
});

test('WAEC PINs come with serials and their own Copy, and are never kept on the phone @exam @a11y', async ({
  page,
}) => {
  const customer = await openAsNewCustomer(page, { balanceKobo: 50_000_00 });
  const mend = await breakServer(page, '**/rpc/catalogue');
  await button(page, 'Exam PINs').click();
  await inspectAt(page, 'This did not load', 'exam-failing');
  await mend();
  await button(page, 'Try again').click();
  for (let count = 1; count < 5; count += 1) await button(page, 'More PINs').click();
  await expect(button(page, 'More PINs')).toBeDisabled();
  await inspect(page, 'exam');
  await button(page, 'Continue with ₦26,750').click();
  await enterPin(page, customer.pin);

  await inspectAt(page, 'Exam PINs ready', 'exam-receipt');
  const { pins, pin_serials: serials } = await orderOf(customer);
  for (const serial of serials) await expect(shown(page, `Serial: ${serial}`)).toBeVisible();
  await button(page, 'Copy PIN 5').click();
  await expect.poll(() => clipboardOf(page)).toBe(pins[4]);
  await expect.poll(() => storedText(page)).toContain('waec');
  const elsewhere = (await storedText(page)) + JSON.stringify((await customer.client.rpc('notices')).data);
  for (const pin of pins) expect(elsewhere).not.toContain(pin);

  const restoreSignal = await dropRequests(page, WHOLE_SERVER);
  await page.reload();
  await button(page, /^WAEC/).click();
  await expect(shown(page, 'This did not load')).toBeVisible();
  await restoreSignal();
  await expect(shown(page, pins[0])).toBeVisible();
});

test('JAMB verifies a profile code with letters, and says where every PIN goes @exam @a11y', async ({ page }) => {
  const customer = await openAsNewCustomer(page, { balanceKobo: 50_000_00 });
  await button(page, 'Exam PINs').click();
  await choice(page, 'JAMB').click();
  await choice(page, /UTME/).click();
  await verifyNumber(page, 'Profile code', profileCode('unknown'));
  await expect(shown(page, 'Could not verify number')).toBeVisible();
  const code = `ab${profileCode().slice(2)}`;
  await verifyNumber(page, 'Profile code', ` ${code} `);
  await inspectAt(page, 'Number verified', 'exam-jamb');
  await expect(shown(page, 'Every PIN goes to this profile')).toBeVisible();

  await button(page, 'Continue with ₦7,200').click();
  await enterPin(page, customer.pin);
  await expect(shown(page, /^\d{16}$/)).toBeVisible();
  await expect(shown(page, code.toUpperCase())).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Exam PINs').click();
  await choice(page, 'NECO').click();
  await button(page, 'Continue with ₦2,100').click();
  await enterPin(page, customer.pin);
  await expect(shown(page, /^\d{12}$/)).toBeVisible();
  await expect(shown(page, 'Profile code')).toBeHidden();
});
