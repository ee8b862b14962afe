import { requeryAfter } from '../../support/orders.ts';
import { buySample, SAMPLE_PURCHASES, VERIFIED_CATEGORIES } from '../../support/purchases.ts';
import { ask, auditedCustomer, OPENING_KOBO } from '../audited.ts';

const recentNumbersOf = async (customer) => (await customer.home()).recentNumbers;

describe('home', () => {
  it('opens a new account with an empty wallet and no PIN', async () => {
    const { id, email, phone, home } = await auditedCustomer({ fullName: 'Ọlá Ṣàngó 🎉', balanceKobo: 0, pin: null });
    const pinSalt = expect.stringMatching(/^\$2b\$04\$.{22}$/);

    expect(await home()).toMatchObject({
      profile: { id, fullName: 'Ọlá Ṣàngó 🎉', email, phone, status: 'active', hasPin: false, pinSalt },
      balanceKobo: 0,
      unreadCount: 0,
      transactions: [],
      recentNumbers: [],
      feesKobo: { airtime: 0, data: 0, tv: 0, electricity: 0, exam: 0 },
    });
  });

  it('lists the latest five orders and fundings together, without exam PINs', async () => {
    const customer = await auditedCustomer();
    await buySample(customer, 'airtime');
    const [data, tv] = [await buySample(customer, 'data'), await buySample(customer, 'tv')];
    const { receipt: funding } = (await customer.call('start-funding', { amountKobo: 100_00 })).body;
    const [electricity, exam] = [await buySample(customer, 'electricity'), await buySample(customer, 'exam')];

    expect((await customer.home()).transactions).toEqual([
      { ...exam, pins: undefined },
      electricity,
      funding,
      tv,
      data,
    ]);
  });
});

it('gives a receipt whole, with the balance, and says when there is none', async () => {
  const customer = await auditedCustomer();
  const receipt = await buySample(customer, 'exam');

  expect(receipt.pins).toEqual([{ pin: expect.stringMatching(/^\d{16}$/) }]);
  expect(await ask(customer, 'receipt', { p_id: receipt.id })).toEqual({
    receipt,
    balanceKobo: OPENING_KOBO - receipt.amountKobo,
  });
  expect(await ask(customer, 'receipt', { p_id: crypto.randomUUID() })).toEqual({ error: { code: 'not_found' } });
});

describe('recent numbers', () => {
  it('are the last 10, newest first, each once and with the network last used', async () => {
    const customer = await auditedCustomer();
    const used = [];
    while (used.length < 11) {
      used.unshift({
        phone: (await buySample(customer, used.length % 2 ? 'data' : 'airtime')).recipient,
        network: 'mtn',
      });
    }
    expect(await recentNumbersOf(customer)).toEqual(used.slice(0, 10));

    const [{ phone }] = used.splice(4, 1);
    const { item, totalKobo } = SAMPLE_PURCHASES.airtime();
    await customer.order({ ...item, provider: 'glo', recipient: `+234 ${phone.slice(1)}` }, totalKobo);

    expect(await recentNumbersOf(customer)).toEqual([{ phone, network: 'glo' }, ...used.slice(0, 9)]);
  });

  it('grow only when airtime or data is delivered', async () => {
    const customer = await auditedCustomer();
    for (const category of VERIFIED_CATEGORIES) await buySample(customer, category);
    await buySample(customer, 'airtime', { outcome: 'failed' });
    const late = await buySample(customer, 'data', { outcome: 'pending', later: 'success' });
    expect(await recentNumbersOf(customer)).toEqual([]);

    await requeryAfter(late, '2 minutes');

    expect(await recentNumbersOf(customer)).toEqual([{ phone: late.recipient, network: 'mtn' }]);
  });
});
