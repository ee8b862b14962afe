import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { anOrder, startVendorRig, type VendorRig } from './vendorRig.ts';

let rig: VendorRig;
beforeAll(async () => {
  rig = await startVendorRig();
});
afterAll(() => rig.close());

const DENO_RUN = ['deno', 'run', '--allow-env', '--allow-net=127.0.0.1', '--config=supabase/functions/deno.json'];

test.each(['reset', 'reset_mid_body', 'redirect'] as const)(
  'in Deno too, an order met by a %s is sent once',
  async (reply) => {
    const order = anOrder();
    await rig.control.script(order.recipient, { reply });
    const { stdout } = await promisify(execFile)(
      'npx',
      [...DENO_RUN, 'test/unit/partners/deliverFromDeno.ts', JSON.stringify(order)],
      {
        env: { ...process.env, ...rig.settings, DENO_NO_UPDATE_CHECK: '1' },
      },
    );
    expect(JSON.parse(stdout)).toMatchObject({ outcome: 'unknown' });
    expect(await rig.control.records(order.recipient)).toMatchObject([{ timesSent: 1 }]);
  },
);
