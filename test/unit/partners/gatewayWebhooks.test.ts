import { createHmac } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { aFunding, startGatewayRig, type GatewayRig } from './gatewayRig.ts';

const funding = aFunding();
const { reference, amountKobo } = funding;
const PAYMENT = { type: 'payment', reference, status: 'success', channel: 'card', amountKobo, currency: 'NGN' };

let rig: GatewayRig;
beforeEach(async () => {
  rig = await startGatewayRig({ retryDelaysMs: [5, 5] });
  await rig.gateway.startCheckout(funding);
});
afterEach(() => rig.close());

test('twenty copies at once are twenty events and one payment, at its amount before the fee', async () => {
  expect(await rig.control.pay(reference, { copies: 20, atOnce: true, feeKobo: 150_00 })).toEqual(Array(20).fill(200));
  expect(rig.inbox.events).toEqual(Array(20).fill(PAYMENT));
  expect(Object.values(await rig.control.payments())).toMatchObject([{ reference, amountKobo, feeKobo: 150_00 }]);
});

test('another amount or currency is reported as it came', async () => {
  await rig.control.pay(reference, { amountKobo: 1, currency: 'USD' });
  expect(rig.inbox.events).toEqual([{ ...PAYMENT, amountKobo: 1, currency: 'USD' }]);
});

test('a declined card is no payment, and a chargeback marks one that was made', async () => {
  await rig.control.pay(reference, { status: 'failed' });
  expect(await rig.control.payments()).toEqual({});
  await rig.control.pay(reference);
  await rig.control.pay(reference, { status: 'charged_back' });
  expect(rig.inbox.events).toMatchObject([{ status: 'failed' }, { status: 'success' }, { status: 'charged_back' }]);
  expect(await rig.control.payments()).toMatchObject({ [reference]: { status: 'charged_back' } });
});

test('two equal transfers name their account, each under its own reference', async () => {
  const transfer = { accountNumber: '0123456789', amountKobo: 50_00 };
  await rig.control.transfer(transfer);
  await rig.control.transfer(transfer);
  expect(rig.inbox.events).toMatchObject(Array(2).fill({ channel: 'transfer', ...transfer }));
  expect(Object.keys(await rig.control.payments())).toHaveLength(2);
});

test.each(['bad', 'missing'] as const)(
  'a %s signature gives no event, and stands for no payment',
  async (signature) => {
    expect(await rig.control.pay(reference, { signature })).toEqual([401]);
    expect(rig.inbox.events).toEqual([null]);
    expect(await rig.control.payments()).toEqual({});
    expect(await rig.control.resendUnanswered()).toEqual([]);
  },
);

test('a signature holds only when it is whole and the bytes are the very ones signed', async () => {
  const body = JSON.stringify(PAYMENT);
  const signature = createHmac('sha512', rig.settings.GATEWAY_WEBHOOK_SECRET).update(body).digest('hex');
  const read = (sent: string, signed: string) =>
    rig.gateway.readWebhook(new TextEncoder().encode(sent), new Headers({ 'X-Gateway-Signature': signed }));
  expect(await read(body, signature.toUpperCase())).toEqual(PAYMENT);
  expect(await read(`${body} `, signature)).toBeNull();
  for (const spoiled of ['', signature.slice(0, 64), `${signature}0`, 'z'.repeat(128)]) {
    expect(await read(body, spoiled)).toBeNull();
  }
});

test('a signed event of another type is passed over', async () => {
  await rig.control.sendRaw('{"type":"settlement"}');
  expect(rig.inbox.events).toEqual([{ type: 'other' }]);
});

test.each([
  '',
  'null',
  '<html>',
  '{"amountKobo":500}',
  '{"type":"account","customerId":"nobody"}',
  ...[
    { amountKobo: 0 },
    { amountKobo: 1.5 },
    { amountKobo: '500' },
    { amountKobo: 2 ** 53 },
    { status: 'paid' },
    { reference: '\0' },
  ].map((flaw) => JSON.stringify({ ...PAYMENT, reference: 'R1', ...flaw })),
])('the signed body %p is kept as unreadable', async (body) => {
  await rig.control.sendRaw(body);
  expect(rig.inbox.events).toEqual([{ type: 'unreadable', body }]);
});

test('an unreadable body keeps its account number, but no BVN and no NUL', async () => {
  await rig.control.sendRaw('bvn=22212345678&account=0123456789\0');
  expect(rig.inbox.events).toEqual([{ type: 'unreadable', body: 'bvn=#&account=0123456789\ufffd' }]);
});

test('a webhook is retried a bounded number of times, and can be sent again until it is answered 200', async () => {
  rig.inbox.status = 500;
  expect(await rig.control.pay(reference)).toEqual([500]);
  while (rig.inbox.events.length < 3) await sleep(10);
  await sleep(100);
  expect(rig.inbox.events).toHaveLength(3);

  rig.inbox.status = 200;
  expect(await rig.control.resendUnanswered()).toEqual([200]);
  expect(await rig.control.resendUnanswered()).toEqual([]);
});
