import { httpGateway } from '../../../supabase/functions/_shared/partners/httpGateway.ts';
import { PartnerFault } from '../../../supabase/functions/_shared/partners/partnerCall.ts';
import { WIRE_FAULTS, type WireFault } from '../../fakes/wireFaults.ts';
import { withCannedAnswer } from './cannedPartner.ts';
import { aCustomer, aFunding, startGatewayRig, type GatewayRig } from './gatewayRig.ts';

let rig: GatewayRig;
beforeEach(async () => {
  rig = await startGatewayRig();
});
afterEach(() => rig.close());

const BVN = { kind: 'bvn', number: '22212345678' } as const;

test.each(Object.keys(WIRE_FAULTS) as WireFault[])('both calls throw on %s', async (fault) => {
  const customer = aCustomer();
  await rig.control.script(customer.email, { start: fault, accountFault: fault });
  await expect(rig.impatient.startCheckout({ ...aFunding(), email: customer.email })).rejects.toThrow(PartnerFault);
  await expect(rig.impatient.transferAccount(customer)).rejects.toThrow(PartnerFault);
});

test.each(['javascript:void(0)', 'tel:123', 'data:,https://', '/pay/1', 'https://', '', null])(
  '%p is no checkout URL',
  async (checkoutUrl) => {
    const starting = withCannedAnswer(Response.json({ checkoutUrl }), (at) =>
      httpGateway({ ...at, webhookSecret: 'unused' }).startCheckout(aFunding()),
    );
    await expect(starting).rejects.toThrow('breaks the contract at checkoutUrl');
  },
);

test.each([
  [400, 'The answer was HTTP 400.'],
  [200, 'The answer breaks the contract at status.'],
])('a BVN echoed under HTTP %i stays out of the error', async (status, message) => {
  const asking = withCannedAnswer(Response.json({ status: `Bad BVN ${BVN.number}` }, { status }), (at) =>
    httpGateway({ ...at, webhookSecret: 'unused' }).transferAccount(aCustomer(), BVN),
  );
  await expect(asking).rejects.toThrow(new PartnerFault(message));
});

test('the success webhook can come before the start call is answered', async () => {
  const funding = aFunding();
  await rig.control.script(funding.email, { start: 'webhook_first' });
  await rig.gateway.startCheckout(funding);
  expect(rig.inbox.events).toMatchObject([{ reference: funding.reference, status: 'success' }]);
});

test('an account that needs an identity is issued once one is passed on', async () => {
  const customer = aCustomer('+bvn@example.com');
  expect(await rig.gateway.transferAccount(customer)).toEqual({ status: 'needs_identity' });
  expect(await rig.gateway.transferAccount(customer, BVN)).toMatchObject({ status: 'ready' });
  expect(await rig.gateway.transferAccount(customer)).toMatchObject({ status: 'ready' });
  expect(await rig.control.identities(customer.email)).toEqual([BVN]);
});

test.each(['issuing', 'refused'])('an email with +%s gets that answer', async (status) => {
  expect(await rig.gateway.transferAccount(aCustomer(`+${status}@example.com`))).toEqual({ status });
});

test.each(['ready', 'refused'] as const)(
  'an account that was still being issued is announced as %s',
  async (status) => {
    const customer = aCustomer();
    await rig.control.script(customer.email, { account: 'issuing' });
    await rig.gateway.transferAccount(customer);
    expect(await rig.control.finishIssuing(customer.email, status)).toEqual([200]);
    const account = await rig.gateway.transferAccount(customer);
    expect(account.status).toBe(status);
    expect(rig.inbox.events).toEqual([{ type: 'account', customerId: customer.id, account }]);
  },
);
