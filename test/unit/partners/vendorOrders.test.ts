import { WIRE_FAULTS } from '../../fakes/wireFaults.ts';
import type { Reply } from '../../fakes/vendor/control.ts';
import * as special from '../../fakes/vendor/specialNumbers.ts';
import { anOrder, startVendorRig, type VendorRig } from './vendorRig.ts';

let rig: VendorRig;
beforeAll(async () => {
  rig = await startVendorRig();
});
afterAll(() => rig.close());

const BAD_REPLIES = [...Object.keys(WIRE_FAULTS), 'unknown_status', 'duplicate_request', 'wrong_request'] as Reply[];
const TOKEN = expect.stringMatching(/^\d{20}$/);
const vendorFor = (reply: Reply) => (reply.startsWith('stall') ? rig.impatient : rig.vendor);
const meterOrder = (meter: special.MeterCase, productCode = 'prepaid') =>
  anOrder({
    category: 'electricity',
    provider: 'ikeja',
    productCode,
    recipient: special.meterNumber(meter),
    amountKobo: 2_000_00,
  });

describe.each(BAD_REPLIES)('a reply of %s', (reply) => {
  test('leaves an order unknown and sent once, and a re-query finds it delivered', async () => {
    const order = anOrder();
    await rig.control.script(order.recipient, { reply });
    expect(await vendorFor(reply).deliver(order)).toEqual({ outcome: 'unknown', detail: expect.any(String) });
    expect(await rig.vendor.requery(order.requestId)).toMatchObject({ outcome: 'delivered' });
    expect(await rig.control.records(order.recipient)).toMatchObject([{ order, timesSent: 1, timesRequeried: 1 }]);
  });

  test('leaves a re-query unknown, even of an order that failed', async () => {
    const order = anOrder();
    await rig.control.script(order.recipient, { outcome: 'failed' });
    await rig.vendor.deliver(order);
    await rig.control.scriptRequeries(order.recipient, [reply, 'truth']);
    expect(await vendorFor(reply).requery(order.requestId)).toMatchObject({ outcome: 'unknown' });
    expect(await rig.vendor.requery(order.requestId)).toMatchObject({ outcome: 'failed' });
  });
});

test.each([
  ['08031234567', 'delivered', 'delivered'],
  ['08051234567', 'delivered', 'delivered'],
  [special.FAILING_PHONE, 'failed', 'failed'],
  [special.PENDING_THEN_SUCCESS_PHONE, 'accepted', 'delivered'],
  [special.PENDING_THEN_FAILED_PHONE, 'accepted', 'failed'],
  [special.PENDING_FOR_EVER_PHONE, 'accepted', 'accepted'],
])('an order for %s is %s, then %s', async (recipient, atFirst, later) => {
  const order = anOrder({ recipient });
  expect(await rig.vendor.deliver(order)).toMatchObject({ outcome: atFirst, vendorRef: expect.any(String) });
  expect(await rig.vendor.requery(order.requestId)).toMatchObject({ outcome: later });
});

test('an answer that comes after the deadline is unknown, and says why', async () => {
  const answer = await rig.impatient.deliver(anOrder({ recipient: special.SLOW_PHONE }));
  expect(answer).toEqual({ outcome: 'unknown', detail: 'No answer within 300 ms.' });
});

test.each(['bad_recipient', 'low_float', 'declined'] as const)(
  'a failure keeps its reason, %s, and not the number',
  async (reason) => {
    const order = anOrder();
    await rig.control.script(order.recipient, { outcome: 'failed', reason });
    expect(await rig.vendor.deliver(order)).toMatchObject({
      outcome: 'failed',
      reason,
      detail: expect.stringMatching(/^\D+ #$/),
    });
  },
);

test.each([
  ['unrecorded', 'unknown'],
  ['forgotten', 'accepted'],
] as const)('an order that goes %s is %s, then denied', async (outcome, atFirst) => {
  const order = anOrder();
  await rig.control.script(order.recipient, { outcome });
  expect(await rig.vendor.deliver(order)).toMatchObject({ outcome: atFirst });
  expect(await rig.vendor.requery(order.requestId)).toEqual({ outcome: 'no_such_request' });
});

test('"no such request" in answer to the order itself is unknown', async () => {
  const order = anOrder();
  await rig.control.script(order.recipient, { reply: 'no_such_request' });
  expect(await rig.vendor.deliver(order)).toMatchObject({ outcome: 'unknown' });
});

test('an order sent twice is counted twice, and the second answer is unknown', async () => {
  const order = anOrder();
  await rig.vendor.deliver(order);
  expect(await rig.vendor.deliver(order)).toMatchObject({ outcome: 'unknown' });
  expect(await rig.control.records(order.recipient)).toMatchObject([{ timesSent: 2, outcome: 'success' }]);
});

test('a held "pending" can arrive after a re-query has seen success', async () => {
  const order = anOrder();
  await rig.control.script(order.recipient, { outcome: 'pending', reply: 'hold' });
  const heard: string[] = [];
  const sending = rig.vendor.deliver(order).then(({ outcome }) => heard.push(outcome));
  await rig.control.untilHeld(order.recipient);
  await rig.control.resolve(order.recipient, 'success');
  heard.push((await rig.vendor.requery(order.requestId)).outcome);
  await rig.control.release(order.recipient);
  await sending;
  expect(heard).toEqual(['delivered', 'accepted']);
});

test('a pending order settles at the scripted re-query, and then stays as it is', async () => {
  const order = anOrder();
  await rig.control.script(order.recipient, { outcome: 'pending', later: 'failed', reason: 'low_float', atRequery: 2 });
  await rig.vendor.deliver(order);
  expect(await rig.vendor.requery(order.requestId)).toMatchObject({ outcome: 'accepted' });
  expect(await rig.vendor.requery(order.requestId)).toMatchObject({ outcome: 'failed', reason: 'low_float' });
  await rig.control.resolve(order.recipient, 'success');
  expect(await rig.vendor.requery(order.requestId)).toMatchObject({ outcome: 'failed' });
});

describe('goods', () => {
  test('a token arrives as the bare digits that the vendor issued, leading zero kept', async () => {
    const order = meterOrder('leadingZero');
    const answer = await rig.vendor.deliver(order);
    const [record] = await rig.control.records(order.recipient);
    expect(record?.goods.token).toMatch(/^0\d{19}$/);
    expect(answer).toMatchObject({ outcome: 'delivered', token: record?.goods.token, units: '9.5 kWh' });
  });

  test('further tokens keep their labels', async () => {
    const extraTokens = ['Key change token 1', 'Key change token 2', 'Bonus token'].map((label) => ({
      label,
      token: TOKEN,
    }));
    expect(await rig.vendor.deliver(meterOrder('extraTokens'))).toMatchObject({ token: TOKEN, extraTokens });
  });

  test('a late token comes with the re-query', async () => {
    const order = meterOrder('lateToken');
    expect(await rig.vendor.deliver(order)).toMatchObject({ outcome: 'delivered', token: undefined });
    expect(await rig.vendor.requery(order.requestId)).toMatchObject({ outcome: 'delivered', token: TOKEN });
  });

  test('postpaid has none', async () => {
    const answer = await rig.vendor.deliver(meterOrder('ordinary', 'postpaid'));
    expect(answer).toEqual({ outcome: 'delivered', vendorRef: expect.any(String) });
  });

  test('PINs that came early are still there when the last one comes', async () => {
    const order = anOrder({ category: 'exam', provider: 'waec', productCode: 'result-checker', quantity: 3 });
    const aPin = { pin: expect.stringMatching(/^\d{12}$/), serial: expect.any(String) };
    await rig.control.script(order.recipient, { outcome: 'partial', later: 'success' });
    expect(await rig.vendor.deliver(order)).toMatchObject({ pins: [aPin, aPin] });
    const early = (await rig.control.records(order.recipient)).flatMap(({ goods }) => goods.pins);
    expect(await rig.vendor.requery(order.requestId)).toMatchObject({ pins: [...early, aPin] });
  });
});
