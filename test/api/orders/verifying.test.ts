import { sampleName } from '../../fakes/vendor/sampleCustomers.ts';
import { decoderNumber, meterNumber, profileCode } from '../../fakes/vendor/specialNumbers.ts';
import { readyPurchase, SAMPLE_PURCHASES, verified, VERIFIED_CATEGORIES } from '../../support/purchases.ts';
import { sql } from '../../support/sql.ts';
import { vendor } from '../../support/stack.ts';
import { atOnce, auditedCustomer, ordersOf, refusedWith } from '../audited.ts';

const NUMBER_MAKERS = { tv: decoderNumber, electricity: meterNumber, exam: profileCode };
const UNVERIFIED = refusedWith('verification_required');

function renewalOf(customer, decoder) {
  return verified(customer, { ...SAMPLE_PURCHASES.tv().item, productCode: 'renew', recipient: decoderNumber(decoder) });
}

describe.each(VERIFIED_CATEGORIES)('Verify for %s', (category) => {
  const newNumber = NUMBER_MAKERS[category];
  const verify = (customer, number) => customer.call('verify-number', { ...SAMPLE_PURCHASES[category]().item, number });

  it('tells found, not found and unavailable apart', async () => {
    const customer = await auditedCustomer();
    const number = newNumber();

    expect((await verify(customer, number)).body).toMatchObject({
      id: expect.any(String),
      customerName: sampleName(number),
    });
    expect(await verify(customer, newNumber('unknown'))).toMatchObject(
      refusedWith('number_not_found', { message: 'Could not verify number' }),
    );
    expect(await verify(customer, '123')).toMatchObject(refusedWith('invalid_request'));
    for (const trouble of [{ down: true }, { fault: 'html' }, { fault: 'reset' }, { fault: 'bare_404' }]) {
      await vendor().scriptVerify(number, trouble);
      expect(await verify(customer, number)).toMatchObject(refusedWith('provider_unavailable'));
    }
  });

  it('cannot be skipped, made up, borrowed, used for another number or kept past its time', async () => {
    const [customer, neighbour] = await atOnce(2, () => auditedCustomer());
    const { item, send } = await readyPurchase(customer, category);
    const changes = [
      { verificationId: undefined },
      { verificationId: crypto.randomUUID() },
      await verified(neighbour, item),
      { recipient: newNumber() },
    ];

    for (const change of changes) expect(await send({ item: { ...item, ...change } })).toMatchObject(UNVERIFIED);
    await sql(`update private.verifications set expires_at = expires_at - interval '30 minutes' where user_id = $1`, [
      customer.id,
    ]);
    expect(await send()).toMatchObject(UNVERIFIED);
    expect(await ordersOf(customer)).toEqual([]);
  });

  it('gives a receipt its name, whatever the phone sends', async () => {
    const { item, send } = await readyPurchase(await auditedCustomer(), category);

    const { body } = await send({ item: { ...item, customerName: 'Someone Else' } });

    expect(body.receipt.customerName).toBe(sampleName(item.recipient));
  });
});

it.each([
  ['tv', { provider: 'gotv', productCode: 'jolli' }],
  ['electricity', { provider: 'eko' }],
  ['electricity', { productCode: 'postpaid' }],
  ['exam', { recipient: undefined }],
])('refuses %s that is changed to %p after Verify', async (category, change) => {
  const { item, send } = await readyPurchase(await auditedCustomer(), category);

  expect(await send({ item: { ...item, ...change } })).toMatchObject(UNVERIFIED);
});

it('verifies nothing for a provider that we do not sell', async () => {
  const customer = await auditedCustomer();

  expect(
    await customer.call('verify-number', { category: 'tv', provider: 'nowhere', number: decoderNumber() }),
  ).toMatchObject(refusedWith('product_unavailable'));
});

it('holds a meter to its own minimum', async () => {
  const customer = await auditedCustomer();
  const { item, totalKobo } = SAMPLE_PURCHASES.electricity();
  const forMeter = await verified(customer, { ...item, recipient: meterNumber('higherMinimum') });

  expect(await customer.order(forMeter, totalKobo)).toMatchObject(
    refusedWith('invalid_request', { message: 'The minimum for this meter is ₦5,000.' }),
  );
});

describe('a renewal', () => {
  it('costs what Verify said and not the list price, one period at a time', async () => {
    const customer = await auditedCustomer();
    const renewal = await renewalOf(customer, 'priceLocked');

    expect(await customer.order(renewal, 19_000_00)).toMatchObject(refusedWith('price_changed'));
    expect(await customer.order({ ...renewal, quantity: 2 }, 36_700_00)).toMatchObject(refusedWith('invalid_request'));
    for (const repeatConfirmed of [false, true]) {
      const { body } = await customer.order(renewal, 18_350_00, { repeatConfirmed });
      expect(body.receipt).toMatchObject({ status: 'success', productName: 'Compact' });
    }
  });

  it('is refused when Verify gave no amount', async () => {
    const customer = await auditedCustomer();

    expect(await customer.order(await renewalOf(customer, 'noRenewalAmount'), 19_000_00)).toMatchObject(UNVERIFIED);
  });

  it('needs a new Verify after a change of bouquet, since the old amount would underpay', async () => {
    const customer = await auditedCustomer();
    const renewal = await renewalOf(customer, 'active');
    await customer.order({ ...renewal, productCode: 'premium' }, 44_500_00);

    expect(await customer.order(renewal, 19_000_00)).toMatchObject(UNVERIFIED);
    expect((await customer.order(await verified(customer, renewal), 44_500_00)).body.receipt.status).toBe('success');
  });
});
