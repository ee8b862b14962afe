import { httpVendor } from '../../../supabase/functions/_shared/partners/httpVendor.ts';
import { Chaos } from '../../fakes/vendor/chaos.ts';
import { anOrder, startVendorRig, type VendorRig } from './vendorRig.ts';

let rig: VendorRig;
beforeEach(async () => {
  rig = await startVendorRig();
});
afterEach(() => rig.close());

const RECIPIENTS = Array.from({ length: 200 }, (_, index) => `0806${String(index).padStart(7, '0')}`);

function fates(seed: number, recipients: string[]) {
  const chaos = new Chaos({ seed, faultRate: 0.3 });
  return Object.fromEntries(recipients.map((recipient) => [recipient, chaos.nextScript(recipient)]));
}

test('a seed gives each recipient the same fate, in whatever turn they arrive', () => {
  expect(fates(1, [...RECIPIENTS].reverse())).toEqual(fates(1, RECIPIENTS));
  expect(fates(2, RECIPIENTS)).not.toEqual(fates(1, RECIPIENTS));
});

test('chaos spares recipients that it was not given', async () => {
  await rig.control.startChaos({ seed: 1, faultRate: 1, recipients: RECIPIENTS });
  expect(await rig.vendor.deliver(anOrder({ recipient: '08031234567' }))).toMatchObject({ outcome: 'delivered' });
  expect(await rig.control.stopChaos()).toEqual({ orders: 0, faults: 0, byKind: {} });
});

test('the first definite answer about each of 200 orders at once is the truth', async () => {
  const vendor = httpVendor({ url: rig.url, key: rig.settings.VENDOR_KEY, timeoutMs: 2_000 });
  const meanings: Record<string, string> = { delivered: 'success', failed: 'failed', no_such_request: 'unrecorded' };
  await rig.control.startChaos({ seed: 7, faultRate: 0.5 });

  const believed = await Promise.all(
    RECIPIENTS.map(async (recipient) => {
      const order = anOrder({ recipient });
      let answer = await vendor.deliver(order);
      while (!meanings[answer.outcome]) answer = await vendor.requery(order.requestId);
      return [order.requestId, meanings[answer.outcome]];
    }),
  );

  const truth = (await rig.control.records()).map(({ requestId, outcome }) => [requestId, outcome]);
  expect(Object.fromEntries(believed)).toEqual(Object.fromEntries(truth));
  const { orders, faults, byKind } = await rig.control.chaosCounts();
  expect(Math.abs(faults / orders - 0.5)).toBeLessThan(0.1);
  expect(Object.keys(byKind)).toHaveLength(6);
});
