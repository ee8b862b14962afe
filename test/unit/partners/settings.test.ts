import process from 'node:process';
import { configuredGateway } from '../../../supabase/functions/_shared/partners/httpGateway.ts';
import { configuredVendor } from '../../../supabase/functions/_shared/partners/httpVendor.ts';
import { SLOW_PHONE } from '../../fakes/vendor/specialNumbers.ts';
import { aFunding, startGatewayRig, type GatewayRig } from './gatewayRig.ts';
import { anOrder, startVendorRig, type VendorRig } from './vendorRig.ts';

let vendorRig: VendorRig;
let gatewayRig: GatewayRig;
beforeAll(async () => {
  [vendorRig, gatewayRig] = await Promise.all([startVendorRig(), startGatewayRig()]);
});
afterAll(() => Promise.all([vendorRig.close(), gatewayRig.close()]));
afterEach(() => jest.restoreAllMocks());

const configure = (changes = {}) =>
  jest.replaceProperty(process, 'env', { ...vendorRig.settings, ...gatewayRig.settings, ...changes });

test('the settings of the fakes are all that the adapters need', async () => {
  configure({ VENDOR_URL: `${vendorRig.url}/` });
  expect(await configuredVendor().deliver(anOrder())).toMatchObject({ outcome: 'delivered' });
  expect((await configuredGateway().startCheckout(aFunding())).checkoutUrl).toMatch(/^http:\/\/127\.0\.0\.1:/);
});

test.each([
  ['VENDOR_URL', '', configuredVendor],
  ['VENDOR_KEY', '', configuredVendor],
  ['VENDOR_TIMEOUT_MS', '20s', configuredVendor],
  ['GATEWAY_URL', '', configuredGateway],
  ['GATEWAY_KEY', '', configuredGateway],
  ['GATEWAY_WEBHOOK_SECRET', '', configuredGateway],
  ['GATEWAY_TIMEOUT_MS', '0', configuredGateway],
])('%s set to %p is refused by name, before any call', (name, value, configured) => {
  configure({ [name]: value });
  expect(configured).toThrow(name);
});

test('the deadline comes from settings', async () => {
  configure({ VENDOR_TIMEOUT_MS: '50' });
  expect(await configuredVendor().deliver(anOrder({ recipient: SLOW_PHONE }))).toMatchObject({
    detail: 'No answer within 50 ms.',
  });
});
