import { lagosDate } from '../../../supabase/functions/_shared/partners/lagosClock.ts';
import { decoderNumber, meterNumber, profileCode } from '../../fakes/vendor/specialNumbers.ts';
import { WIRE_FAULTS, type WireFault } from '../../fakes/wireFaults.ts';
import { anOrder, startVendorRig, type VendorRig } from './vendorRig.ts';

let rig: VendorRig;
beforeAll(async () => {
  rig = await startVendorRig();
});
afterAll(() => rig.close());

const inDays = (days: number) => lagosDate(Date.now() + days * 86_400_000);
const verifyDecoder = (number: string, provider = 'dstv') => rig.vendor.verify({ category: 'tv', provider, number });
const payDecoder = (recipient: string, productCode: string, amountKobo: number, quantity = 1) =>
  rig.vendor.deliver(anOrder({ category: 'tv', provider: 'dstv', recipient, productCode, amountKobo, quantity }));

test.each([
  [
    'active',
    { status: 'active', bouquet: 'Compact', productCode: 'compact', renewalKobo: 19_000_00, dueDate: inDays(20) },
  ],
  ['nearlyDue', { status: 'active', dueDate: inDays(2) }],
  ['expired', { status: 'expired', dueDate: inDays(-10) }],
  ['suspended', { status: 'suspended' }],
  ['priceLocked', { productCode: 'compact', renewalKobo: 18_350_00 }],
  ['withAddOn', { bouquet: 'Compact + ExtraView', renewalKobo: 25_000_00 }],
] as const)('a decoder that is %s says so', async (name, details) => {
  expect(await verifyDecoder(decoderNumber(name))).toMatchObject({ outcome: 'found', details });
});

test.each([
  ['nameless', 'customerName'],
  ['noRenewalAmount', 'renewalKobo'],
] as const)('a %s decoder is found without its %s', async (name, missing) => {
  const answer = await verifyDecoder(decoderNumber(name));
  expect(answer.outcome).toBe('found');
  expect(answer).not.toHaveProperty(['details', missing]);
});

test.each(['dstv', 'gotv', 'startimes'])('%s decoders are on products from the catalogue', async (provider) => {
  expect(await verifyDecoder('01234567890', provider)).toHaveProperty('details.renewalKobo', expect.any(Number));
  expect(await verifyDecoder(decoderNumber('withAddOn'), provider)).toHaveProperty(
    'details.bouquet',
    expect.stringContaining(' + '),
  );
});

test.each([
  ['unknown', 'not_found'],
  ['providerDown', 'unavailable'],
] as const)('a decoder or meter that is %s is %s', async (name, outcome) => {
  const meter = {
    category: 'electricity',
    provider: 'eko',
    productCode: 'prepaid',
    number: meterNumber(name),
  } as const;
  expect(await verifyDecoder(decoderNumber(name))).toEqual({ outcome });
  expect(await rig.vendor.verify(meter)).toEqual({ outcome });
});

test('a meter gives its name, address and own minimum', async () => {
  const number = meterNumber('higherMinimum');
  expect(await rig.vendor.verify({ category: 'electricity', provider: 'eko', productCode: 'prepaid', number })).toEqual(
    {
      outcome: 'found',
      details: { customerName: expect.any(String), address: expect.any(String), minimumKobo: 5_000_00 },
    },
  );
});

test.each([
  ['ordinary', 'found'],
  ['unknown', 'not_found'],
] as const)('an %s JAMB profile is %s', async (name, outcome) => {
  expect(await rig.vendor.verify({ category: 'exam', provider: 'jamb', number: profileCode(name) })).toMatchObject({
    outcome,
  });
});

test.each([
  { down: true },
  { delayMs: 5_000 },
  ...(Object.keys(WIRE_FAULTS) as WireFault[]).map((fault) => ({ fault })),
])('Verify is unavailable, never "not found", under %j', async (script) => {
  const number = decoderNumber();
  await rig.control.scriptVerify(number, script);
  expect(await rig.impatient.verify({ category: 'tv', provider: 'dstv', number })).toEqual({ outcome: 'unavailable' });
  await rig.control.scriptVerify(number, {});
  expect(await verifyDecoder(number)).toMatchObject({ outcome: 'found' });
});

describe('paying a decoder', () => {
  test('adds each month to the days that are left, and keeps a locked price', async () => {
    const number = decoderNumber('priceLocked');
    await payDecoder(number, 'renew', 2 * 18_350_00, 2);
    expect(await verifyDecoder(number)).toMatchObject({ details: { dueDate: inDays(80), renewalKobo: 18_350_00 } });
  });

  test('starts an expired one from today, on its new bouquet', async () => {
    const number = decoderNumber('expired');
    await payDecoder(number, 'padi', 4_400_00);
    const details = { status: 'active', dueDate: inDays(30), bouquet: 'Padi', renewalKobo: 4_400_00 };
    expect(await verifyDecoder(number)).toMatchObject({ details });
  });

  test.each([
    ['paymentFails', 19_000_00, 'failed'],
    ['paymentPending', 19_000_00, 'accepted'],
    ['active', 18_000_00, 'delivered'],
  ] as const)('moves nothing for a %s one paid %i kobo', async (name, amountKobo, outcome) => {
    const number = decoderNumber(name);
    expect(await payDecoder(number, 'renew', amountKobo)).toMatchObject({ outcome });
    expect(await verifyDecoder(number)).toMatchObject({ details: { dueDate: inDays(20) } });
  });
});

test('a test can change a decoder, or take a detail away', async () => {
  const number = decoderNumber();
  await rig.control.changeDecoder('dstv', number, { customerName: 'New Sample', dueDate: null });
  const answer = await verifyDecoder(number);
  expect(answer).toMatchObject({ details: { customerName: 'New Sample', bouquet: 'Compact' } });
  expect(answer).not.toHaveProperty('details.dueDate');
});
