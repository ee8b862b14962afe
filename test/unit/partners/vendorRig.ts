import { randomUUID } from 'node:crypto';
import { httpVendor } from '../../../supabase/functions/_shared/partners/httpVendor.ts';
import type { Vendor, VendorOrder } from '../../../supabase/functions/_shared/partners/vendor.ts';
import { randomDigits } from '../../fakes/randomDigits.ts';
import { vendorControl, type VendorControl } from '../../fakes/vendor/control.ts';
import { startVendorFake, type VendorFake } from '../../fakes/vendor/server.ts';

/** `impatient` gives up soon enough for a test to wait out a stall. */
export type VendorRig = VendorFake & { vendor: Vendor; impatient: Vendor; control: VendorControl };

export async function startVendorRig(stateFile?: string): Promise<VendorRig> {
  const fake = await startVendorFake({ stateFile });
  const address = { url: fake.url, key: fake.settings.VENDOR_KEY };
  return {
    ...fake,
    vendor: httpVendor({ ...address, timeoutMs: 30_000 }),
    impatient: httpVendor({ ...address, timeoutMs: 300 }),
    control: vendorControl(fake.url),
  };
}

export function anOrder(differences: Partial<VendorOrder> = {}): VendorOrder {
  return {
    requestId: randomUUID(),
    category: 'airtime',
    provider: 'mtn',
    productCode: 'airtime',
    recipient: `0806${randomDigits(7)}`,
    quantity: 1,
    amountKobo: 500_00,
    ...differences,
  };
}
