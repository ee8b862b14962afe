import { startVendorRig, type VendorRig } from './vendorRig.ts';

let rig: VendorRig;
beforeEach(async () => {
  rig = await startVendorRig();
});
afterEach(() => rig.close());

const mtnPlans = async () =>
  (await rig.vendor.catalogue()).find(({ category, code }) => category === 'data' && code === 'mtn')?.products;

test('a plan carries its size, validity and price', async () => {
  expect(await mtnPlans()).toContainEqual({
    code: '1.5gb-weekly',
    name: '1.5GB Weekly',
    pricing: 'fixed',
    priceKobo: 1_000_00,
    sizeMb: 1536,
    validityDays: 7,
  });
});

test('a test can add, reprice and withdraw a product, and leave the rest alone', async () => {
  const before = (await mtnPlans()) ?? [];
  const plan = { code: 'trial', name: 'Trial', pricing: 'fixed', priceKobo: 100_00 } as const;
  await rig.control.addProduct('data', 'mtn', plan);
  await rig.control.repriceProduct('data', 'mtn', 'trial', 150_00);
  expect(await mtnPlans()).toEqual([...before, { ...plan, priceKobo: 150_00 }]);
  await rig.control.withdrawProduct('data', 'mtn', 'trial');
  expect(await mtnPlans()).toEqual(before);
  await expect(rig.control.repriceProduct('data', 'mtn', 'trial', 1)).rejects.toThrow('mtn has no data product trial');
});
