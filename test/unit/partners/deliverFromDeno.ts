import process from 'node:process';
import { configuredVendor } from '../../../supabase/functions/_shared/partners/httpVendor.ts';
import { vendorOrderSchema } from '../../../supabase/functions/_shared/partners/vendorContract.ts';

const vendor = configuredVendor();
// Leaves an idle connection behind, since a reset on a reused one is what tempts a client to send again.
await vendor.catalogue();
const answer = await vendor.deliver(vendorOrderSchema.parse(JSON.parse(String(process.argv[2]))));
console.log(JSON.stringify(answer));
