import { aCustomer, aFunding, startGatewayRig, type GatewayRig } from './gatewayRig.ts';

let rig: GatewayRig;
beforeEach(async () => {
  rig = await startGatewayRig();
});
afterEach(() => rig.close());

const open = async (url: string) => (await fetch(url)).text();
const submit = async (url: string, form: Record<string, string>) =>
  (await fetch(url, { method: 'POST', body: new URLSearchParams(form) })).text();

test.each([
  ['Pay', ['success']],
  ['Pay and send the webhook twice', ['success', 'success']],
  ['Decline', ['failed']],
])('"%s" sends %p, then points back to the app', async (button, statuses) => {
  const { checkoutUrl } = await rig.gateway.startCheckout(aFunding());
  expect(await open(checkoutUrl)).toMatch(new RegExp(`₦10,000.00.*>${button}<`, 's'));
  expect(await submit(checkoutUrl, { button })).toContain('return to Shikena');
  expect(rig.inbox.events).toMatchObject(statuses.map((status) => ({ status })));
});

test('a paid checkout cannot be paid again, and an unknown one not at all', async () => {
  const { checkoutUrl } = await rig.gateway.startCheckout(aFunding());
  await submit(checkoutUrl, { button: 'Pay' });
  expect(await submit(checkoutUrl, { button: 'Pay' })).toContain('Payment received');
  expect(await submit(`${checkoutUrl}0`, { button: 'Pay' })).toContain('No such checkout');
  expect(rig.inbox.events).toHaveLength(1);
});

test('the bank app transfers a typed amount, and explains one that it cannot read', async () => {
  expect(await submit(rig.url, { accountNumber: '012 345 6789', amount: '-5' })).toContain('cannot be negative');
  expect(await submit(rig.url, { accountNumber: '012 345 6789', amount: '19.99' })).toContain('Transfer sent');
  expect(rig.inbox.events).toMatchObject([{ channel: 'transfer', accountNumber: '0123456789', amountKobo: 19_99 }]);
});

test('names, emails and typed text are shown as text', async () => {
  const { checkoutUrl } = await rig.gateway.startCheckout({ reference: '<em>/1', amountKobo: 100, email: '<em>' });
  await rig.gateway.transferAccount({ ...aCustomer(), fullName: '<em>' });
  for (const page of [await open(checkoutUrl), await submit(rig.url, { accountNumber: '"><em>', amount: '1' })]) {
    expect(page).toContain('&lt;em&gt;');
    expect(page).not.toContain('<em>');
  }
});
