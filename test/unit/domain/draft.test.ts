import { earlierOrderFor, purchaseOf, repeatOf, repeatsAmong } from '@shikena/domain/draft';
import { withLatest } from '@shikena/domain/home';
import { sumOf } from '@shikena/domain/receipt';

const NOW = Date.parse('2027-01-31T12:00:00Z');
const NAMES = { providerName: 'MTN', productName: 'Top-up' };
const PRICE = { amountKobo: 500_00, feeKobo: 10_00 };
const DATA = { category: 'data', provider: 'mtn', productCode: '1gb', recipient: '08031234567' };
const AIRTIME = { ...DATA, category: 'airtime', productCode: 'airtime', amountKobo: 500_00 };
const FUNDING = { kind: 'funding', id: 'funding', status: 'success', amountKobo: 500_00, createdAt: secondsAgo(0) };

function secondsAgo(seconds) {
  return new Date(NOW - seconds * 1000).toISOString();
}

function receiptFor(item, changes = {}) {
  const facts = { kind: 'order', id: crypto.randomUUID(), status: 'success', quantity: 1, createdAt: secondsAgo(120) };
  return { ...facts, ...NAMES, ...PRICE, priceToday: PRICE, ...item, ...changes };
}

it('describes a draft as its receipt will be', () => {
  expect(purchaseOf({ ...NAMES, item: DATA, price: PRICE })).toEqual({ ...NAMES, ...DATA, ...PRICE, quantity: 1 });
  expect(purchaseOf({ ...NAMES, item: { ...DATA, category: 'tv', quantity: 3 }, price: PRICE }).quantity).toBe(3);
});

describe('buying again', () => {
  it.each([AIRTIME, DATA])("repeats $category at today's price, with nothing else of the receipt", (item) => {
    const priceToday = { ...PRICE, feeKobo: 20_00 };

    expect(repeatOf(receiptFor(item, { priceToday }))).toEqual({ ...NAMES, item, price: priceToday });
  });

  it('is not offered for a funding or a withdrawn plan', () => {
    expect([FUNDING, receiptFor(DATA, { priceToday: undefined })].map(repeatOf)).toEqual([null, null]);
  });

  it('lists each delivered top-up once', () => {
    const larger = { ...AIRTIME, amountKobo: 900_00 };
    const undelivered = ['pending', 'refunded'].map((status) =>
      receiptFor({ ...DATA, productCode: status }, { status }),
    );
    const transactions = [FUNDING, ...undelivered, ...[AIRTIME, DATA, AIRTIME, larger].map((item) => receiptFor(item))];

    expect(repeatsAmong(transactions).map(({ item }) => item)).toEqual([AIRTIME, DATA, larger]);
  });
});

it.each([
  [true, AIRTIME, { createdAt: secondsAgo(299) }],
  [false, AIRTIME, { createdAt: secondsAgo(300) }],
  [true, AIRTIME, { status: 'pending', createdAt: secondsAgo(9000) }],
  [true, AIRTIME, { status: 'processing' }],
  [false, AIRTIME, { status: 'refunded' }],
  [false, AIRTIME, { amountKobo: 600_00 }],
  [true, DATA, { amountKobo: 600_00 }],
  [false, DATA, { productCode: '2gb' }],
  [false, DATA, { provider: 'glo' }],
  [false, DATA, { recipient: '08051234567' }],
])('warning of an earlier order is %s for %j after one with %j', (warns, item, changes) => {
  const earlier = receiptFor(item, changes);

  expect(earlierOrderFor(item, [FUNDING, earlier], NOW)).toBe(warns ? earlier : undefined);
});

it('sums an order with its fee, and a funding as it is', () => {
  expect([receiptFor(DATA), FUNDING].map(sumOf)).toEqual([510_00, 500_00]);
});

it("adds a receipt to Home's five, or updates it in place, and never with its exam PINs", () => {
  const five = [1, 2, 3, 4, 5].map((seconds) =>
    receiptFor(DATA, { status: 'pending', createdAt: secondsAgo(seconds) }),
  );
  const settled = { ...five[2], status: 'success' };

  expect(withLatest(five, FUNDING)).toEqual([FUNDING, ...five.slice(0, 4)]);
  expect(withLatest(five, { ...settled, pins: [{ pin: '123456789012' }] })).toEqual(five.with(2, settled));
  expect(withLatest(five, receiptFor(DATA))).toEqual(five);
});
