import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { decoderNumber, meterNumber, PENDING_THEN_SUCCESS_PHONE } from '../../fakes/vendor/specialNumbers.ts';
import { aCustomer, aFunding, startGatewayRig } from './gatewayRig.ts';
import { anOrder, startVendorRig } from './vendorRig.ts';

const folder = mkdtempSync(join(tmpdir(), 'shikena-fakes-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function during<Rig extends { close(): Promise<void> }, Result>(
  starting: Promise<Rig>,
  work: (rig: Rig) => Promise<Result>,
) {
  const rig = await starting;
  return work(rig).finally(rig.close);
}

test('the vendor fake remembers goods, open orders and decoders', async () => {
  const stateFile = join(folder, 'new', 'vendor.jsonl');
  const meter = anOrder({ category: 'electricity', productCode: 'prepaid', recipient: meterNumber() });
  const pending = anOrder({ recipient: PENDING_THEN_SUCCESS_PHONE });
  const decoder = { category: 'tv', provider: 'dstv', number: decoderNumber() } as const;

  const delivery = await during(startVendorRig(stateFile), async ({ vendor, control }) => {
    await control.changeDecoder('dstv', decoder.number, { bouquet: 'Padi' });
    await vendor.deliver(pending);
    return vendor.deliver(meter);
  });

  await during(startVendorRig(stateFile), async ({ vendor }) => {
    expect(await vendor.requery(meter.requestId)).toEqual({ ...delivery, outcome: 'delivered' });
    expect(await vendor.requery(pending.requestId)).toMatchObject({ outcome: 'delivered' });
    expect(await vendor.verify(decoder)).toMatchObject({ details: { bouquet: 'Padi' } });
  });
});

test('the gateway fake remembers accounts and checkouts, but writes down no identity', async () => {
  const stateFile = join(folder, 'gateway.jsonl');
  const [customer, funding] = [aCustomer(), aFunding()];

  const account = await during(startGatewayRig({ stateFile }), async ({ gateway }) => {
    await gateway.startCheckout(funding);
    return gateway.transferAccount(customer, { kind: 'nin', number: '22212345678' });
  });

  await during(startGatewayRig({ stateFile }), async ({ gateway, control }) => {
    expect(await gateway.transferAccount(customer)).toEqual(account);
    expect(await control.pay(funding.reference)).toEqual([200]);
  });
  expect(readFileSync(stateFile, 'utf8')).not.toContain('22212345678');
});
