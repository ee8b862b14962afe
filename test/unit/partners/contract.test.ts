import process from 'node:process';
import { AIRTIME_CODE } from '@shikena/domain/catalogue';
import { AIRTIME_RANGE } from '@shikena/domain/order';
import { NETWORKS } from '@shikena/domain/phone';
import { httpGateway } from '../../../supabase/functions/_shared/partners/httpGateway.ts';
import { httpVendor } from '../../../supabase/functions/_shared/partners/httpVendor.ts';
import { setting } from '../../../supabase/functions/_shared/settings.ts';
import { decoderNumber, FAILING_PHONE } from '../../fakes/vendor/specialNumbers.ts';
import { aCustomer, aFunding, startGatewayRig } from './gatewayRig.ts';
import { anOrder, startVendorRig } from './vendorRig.ts';

type Fake = { settings: Record<string, string>; close(): Promise<void> };

/** The prefix keeps a shell that holds the live `VENDOR_URL` from buying real airtime during `npm test`. */
function settingsOf(partner: string, startFake: () => Promise<Fake>, samples: Record<string, string> = {}) {
  if (process.env[`CONTRACT_${partner}_URL`]) return (name: string) => setting(`CONTRACT_${name}`);
  let fake: Fake;
  beforeAll(async () => {
    fake = await startFake();
  });
  afterAll(() => fake.close());
  return (name: string) => String({ ...samples, ...fake.settings }[name]);
}

describe('a vendor', () => {
  const given = settingsOf('VENDOR', startVendorRig, {
    GOOD_PHONE: '08031234567',
    FAILING_PHONE,
    GOOD_DECODER: decoderNumber(),
    UNKNOWN_DECODER: decoderNumber('unknown'),
  });
  const vendor = (key = given('VENDOR_KEY')) => httpVendor({ url: given('VENDOR_URL'), key, timeoutMs: 20_000 });
  const airtimeFor = (phone: string) =>
    anOrder({ requestId: vendor().newRequestId(), recipient: given(phone), amountKobo: AIRTIME_RANGE.minKobo });

  test('lists open-priced airtime for every network, and a size and validity for every data plan', async () => {
    const providers = await vendor().catalogue();
    for (const network of NETWORKS) {
      const listed = (wanted: string) =>
        providers.find(({ category, code }) => category === wanted && code === network)?.products ?? [];
      expect(listed('airtime')).toContainEqual(expect.objectContaining({ code: AIRTIME_CODE, pricing: 'open' }));
      expect(listed('data')).not.toEqual([]);
      expect(listed('data').filter((plan) => !plan.sizeMb || !plan.validityDays || plan.pricing !== 'fixed')).toEqual(
        [],
      );
    }
  });

  test('marks what must be verified, and what must arrive', async () => {
    for (const { category, code, products } of await vendor().catalogue()) {
      for (const product of products) {
        if (category === 'tv' || category === 'electricity' || code === 'jamb')
          expect(product).toMatchObject({ needsVerification: true });
        if (category === 'electricity' && product.code === 'prepaid')
          expect(product).toMatchObject({ delivers: 'token' });
        if (category === 'exam') expect(product).toMatchObject({ delivers: 'pins' });
      }
    }
  });

  test.each([
    ['GOOD_PHONE', 'delivered'],
    ['FAILING_PHONE', 'failed'],
  ])('answers an order for %s as %s, and says the same when asked again', async (phone, outcome) => {
    const order = airtimeFor(phone);
    expect(await vendor().deliver(order)).toMatchObject({ outcome });
    expect(await vendor().requery(order.requestId)).toMatchObject({ outcome });
  });

  test('denies, by its id, a request that it was never sent', async () => {
    expect(await vendor().requery(vendor().newRequestId())).toEqual({ outcome: 'no_such_request' });
  });

  test.each([
    ['GOOD_DECODER', 'found'],
    ['UNKNOWN_DECODER', 'not_found'],
  ])('verifies %s as %s', async (decoder, outcome) => {
    expect(await vendor().verify({ category: 'tv', provider: 'dstv', number: given(decoder) })).toMatchObject({
      outcome,
    });
  });

  test('takes no order under a wrong key', async () => {
    const order = airtimeFor('GOOD_PHONE');
    expect(await vendor('wrong-key').deliver(order)).toEqual({
      outcome: 'unknown',
      detail: 'The answer was HTTP 401.',
    });
    expect(await vendor().requery(order.requestId)).toEqual({ outcome: 'no_such_request' });
  });
});

describe('a gateway', () => {
  const given = settingsOf('GATEWAY', startGatewayRig);
  const gateway = (key = given('GATEWAY_KEY')) =>
    httpGateway({ url: given('GATEWAY_URL'), key, webhookSecret: 'unused', timeoutMs: 10_000 });

  test('gives each funding its own checkout', async () => {
    expect(await gateway().startCheckout(aFunding())).not.toEqual(await gateway().startCheckout(aFunding()));
  });

  test('gives a customer the same answer about their account when asked twice', async () => {
    const customer = aCustomer();
    expect(await gateway().transferAccount(customer)).toEqual(await gateway().transferAccount(customer));
  });

  test('refuses a wrong key', async () => {
    await expect(gateway('wrong-key').startCheckout(aFunding())).rejects.toThrow('HTTP 401');
    await expect(gateway('wrong-key').transferAccount(aCustomer())).rejects.toThrow('HTTP 401');
  });
});
