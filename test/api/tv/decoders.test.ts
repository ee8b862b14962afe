import { decoderNumber } from '../../fakes/vendor/specialNumbers.ts';
import {
  checkDecoderNow,
  dayFromToday,
  renewDecoder,
  savedDecoder,
  settleByRequery,
  verifyDecoder,
} from '../../support/decoders.ts';
import { sql } from '../../support/sql.ts';
import { vendor } from '../../support/stack.ts';
import { ask, auditedCustomer } from '../audited.ts';

const decodersOf = async (customer) => (await customer.home()).decoders;
const gotv = (kind?) => ({ provider: 'gotv', number: decoderNumber(kind) });

function expectNoDueDate(decoder) {
  expect(decoder.paidAt).toEqual(expect.any(String));
  expect([decoder.dueDate, decoder.status, decoder.renewalKobo]).toEqual([undefined, undefined, undefined]);
}

it('saves a decoder at its first successful payment, and takes its new due date from the vendor', async () => {
  const customer = await auditedCustomer();
  const card = gotv('expired');
  await renewDecoder(customer, gotv('paymentFails'));
  const { customerName } = await verifyDecoder(customer, card);
  expect(await decodersOf(customer)).toEqual([]);

  await renewDecoder(customer, card);
  const [paid] = await decodersOf(customer);
  expect(paid).toMatchObject({ ...card, providerName: 'GOtv', customerName, bouquet: 'Jolli', reminders: true });
  expectNoDueDate(paid);

  await checkDecoderNow(paid);
  const [checked] = await decodersOf(customer);
  expect(checked).toMatchObject({ status: 'active', dueDate: dayFromToday(30), renewalKobo: 5_800_00 });
  expect(checked.paidAt).toBeUndefined();
});

describe('while the vendor has yet to show a payment', () => {
  it.each(['active', 'nearlyDue', 'expired', 'suspended'])(
    'the old date of a %s decoder stays hidden',
    async (kind) => {
      const customer = await auditedCustomer();
      const card = gotv(kind);
      const { dueDate, status } = await verifyDecoder(customer, card);
      await renewDecoder(customer, card);
      await vendor().changeDecoder('gotv', card.number, { dueDate, status });

      const { saved } = await verifyDecoder(customer, card);
      expectNoDueDate(saved);
      await checkDecoderNow(saved);
      expectNoDueDate((await decodersOf(customer))[0]);

      await sql(`update decoders set paid_at = paid_at - interval '3 days' where id = $1`, [saved.id]);
      await checkDecoderNow(saved);
      expect(await decodersOf(customer)).toMatchObject([{ dueDate, status }]);
    },
  );

  it('the same holds when the re-query settles it, long after its Verify', async () => {
    const customer = await auditedCustomer();
    const card = gotv('paymentPending');
    const order = await renewDecoder(customer, card);
    await sql('update private.verifications set expires_at = now() where user_id = $1', [customer.id]);
    await verifyDecoder(customer, gotv());
    expect(await decodersOf(customer)).toEqual([]);

    await settleByRequery(order);
    await vendor().changeDecoder('gotv', card.number, { dueDate: dayFromToday(20) });
    expectNoDueDate((await verifyDecoder(customer, card)).saved);
    await vendor().changeDecoder('gotv', card.number, { dueDate: dayFromToday(50) });
    expect((await verifyDecoder(customer, card)).saved.dueDate).toBe(dayFromToday(50));
  });
});

it('marks a pending payment, and keeps the due date if it fails', async () => {
  const customer = await auditedCustomer();
  const decoder = await savedDecoder(customer, { dueInDays: 2 });
  await vendor().script(decoder.number, { outcome: 'pending', later: 'failed' });
  const order = await renewDecoder(customer, decoder);
  expect(await decodersOf(customer)).toMatchObject([{ paymentPending: true }]);

  await settleByRequery(order);
  expect(await decodersOf(customer)).toEqual([{ ...decoder, checkedAt: expect.any(String) }]);
});

it('changes the saved name at a payment, and at no Verify or check', async () => {
  const customer = await auditedCustomer();
  const decoder = await savedDecoder(customer, { dueInDays: 2, nickname: 'Mum' });
  await vendor().changeDecoder('gotv', decoder.number, { customerName: 'New Owner' });

  await checkDecoderNow(decoder);
  expect(await verifyDecoder(customer, decoder)).toMatchObject({
    customerName: 'New Owner',
    saved: { customerName: decoder.customerName },
  });
  await renewDecoder(customer, decoder);
  expect(await decodersOf(customer)).toMatchObject([{ id: decoder.id, customerName: 'New Owner', nickname: 'Mum' }]);
});

it("gives a renewal its bouquet's period, and none where the bouquet is not listed", async () => {
  const customer = await auditedCustomer();
  const card = { provider: 'startimes', number: decoderNumber() };
  await vendor().changeDecoder('startimes', card.number, { productCode: 'nova-dish-weekly', bouquet: 'Nova' });
  expect(await renewDecoder(customer, card)).toMatchObject({ productName: 'Nova', validityDays: 7 });

  await vendor().changeDecoder('startimes', card.number, { productCode: 'retired', bouquet: null });
  const receipt = await renewDecoder(customer, card);
  expect([receipt.productName, receipt.validityDays]).toEqual(['Renewal', undefined]);
});

it('lets only its owner rename, silence and remove a decoder', async () => {
  const [owner, other] = [await auditedCustomer(), await auditedCustomer()];
  const decoder = await savedDecoder(owner, { dueInDays: 9 });
  const edit = (customer, changes) => ask(customer, 'edit_decoder', { p_id: decoder.id, ...changes });

  expect(await edit(other, { p_nickname: 'Mine', p_reminders: false })).toEqual([]);
  expect(await ask(other, 'remove_decoder', { p_id: decoder.id })).toEqual([]);
  expect((await verifyDecoder(other, decoder)).saved).toBeUndefined();

  expect(await edit(owner, { p_nickname: ' Ɗaki 📺 ' })).toEqual([{ ...decoder, nickname: 'Ɗaki 📺' }]);
  expect(await edit(owner, { p_reminders: false })).toMatchObject([{ nickname: 'Ɗaki 📺', reminders: false }]);
  expect(await edit(owner, { p_nickname: 'x'.repeat(31) })).toEqual({ error: { code: 'invalid_request' } });
  expect(await edit(owner, { p_nickname: '' })).toEqual([{ ...decoder, reminders: false }]);
  expect(await ask(owner, 'remove_decoder', { p_id: decoder.id })).toEqual([]);
});

it('keeps ten decoders, and lets the oldest without a nickname go first', async () => {
  const customer = await auditedCustomer();
  const named = await savedDecoder(customer, { dueInDays: 9, nickname: 'Mum' });
  const cards = Array.from({ length: 10 }, () => gotv());
  for (const card of cards) await renewDecoder(customer, card);

  expect(await decodersOf(customer)).toMatchObject([named, ...cards.slice(1)]);
});
