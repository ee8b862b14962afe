import { decodersToRenew, nameChangeIn, nicknameSchema, withPayment } from '@shikena/domain/decoders';
import { earlierOrderFor } from '@shikena/domain/draft';
import { freshnessText, standingStatus } from '../../../mobile/src/wording/decoders';

// Still the 6th in UTC.
const NOW = Date.parse('2027-01-07T00:30+01:00');
const decoder = {
  provider: 'gotv',
  number: '7012345678',
  customerName: 'Ọlá Ṣàngó',
  reminders: true,
  status: 'active',
  dueDate: '2027-01-08',
};
const item = { category: 'tv', provider: 'gotv', productCode: 'renew', recipient: decoder.number };
const receipt = (status, more = {}) => ({ kind: 'order', ...item, status, settledAt: '2027-01-06T23:20Z', ...more });

it.each([
  [{ dueDate: '2027-01-06', status: 'active' }, 'Expired', 'danger'],
  [{ dueDate: '2027-01-07' }, 'Due today', 'warning'],
  [{ dueDate: '2027-01-08' }, 'Due tomorrow', 'warning'],
  [{ dueDate: '2027-01-10' }, 'Due in 3 days', 'warning'],
  [{ dueDate: '2027-01-11' }, 'Due in 4 days', 'brand'],
  [{ dueDate: '2027-02-01', status: 'suspended' }, 'Suspended', 'danger'],
  [{ status: 'expired' }, 'Expired', 'danger'],
  [{ status: 'active' }, 'Active', 'brand'],
  [{ status: 'expired', paymentPending: true }, 'Payment pending', 'warning'],
])('words %j in Lagos days', (standing, word, tone) => {
  expect(standingStatus(standing, NOW)).toEqual({ word, tone });
});

it('says nothing where the vendor did not, and when an old date was checked', () => {
  expect(standingStatus({}, NOW)).toBeUndefined();
  expect(freshnessText({ checkedAt: '2027-01-06T23:01Z' }, NOW)).toBeUndefined();
  expect(freshnessText({ checkedAt: '2027-01-06T22:59Z' }, NOW)).toBe('Checked 6 Jan');
});

it.each([
  [{ dueDate: '2027-01-11' }, 0],
  [{ dueDate: '2027-01-10' }, 1],
  [{ dueDate: '2026-12-31' }, 1],
  [{ dueDate: '2026-12-30' }, 0],
  [{ dueDate: undefined }, 0],
  [{ reminders: false }, 0],
  [{ paymentPending: true }, 0],
])('gives a decoder with %j %i card on Home', (changes, cards) => {
  expect(decodersToRenew([{ ...decoder, ...changes }], NOW)).toHaveLength(cards);
});

it.each([
  [receipt('success'), 'Paid 7 Jan', 0],
  [receipt('pending'), 'Payment pending', 0],
  [receipt('refunded'), 'Due tomorrow', 1],
  [receipt('success', { provider: 'dstv' }), 'Due tomorrow', 1],
])('shows a payment at once, without guessing a date (%#)', (paid, word, cards) => {
  const decoders = withPayment([decoder], paid);
  expect(standingStatus(decoders[0], NOW).word).toBe(word);
  expect(decodersToRenew(decoders, NOW)).toHaveLength(cards);
});

it('asks about a new or vanished name, and not about one that is only written differently', () => {
  const change = (customerName, saved = [decoder]) => nameChangeIn({ item, customerName }, saved);
  expect(change('ỌLÁ,  ṢÀNGÓ'.normalize('NFD'))).toBeNull();
  expect(change('Ada Obi')).toEqual({ was: 'Ọlá Ṣàngó', now: 'Ada Obi' });
  expect(change(undefined)).toEqual({ was: 'Ọlá Ṣàngó' });
  expect(change(undefined, [{ ...decoder, customerName: undefined }])).toBeNull();
  expect(change('Ada Obi', [])).toBeNull();
});

it('asks before a second payment while one for any bouquet is pending', () => {
  const other = { productCode: 'max', createdAt: new Date(NOW).toISOString() };
  expect(earlierOrderFor(item, [receipt('pending', other)], NOW)).toBeDefined();
  expect(earlierOrderFor(item, [receipt('success', other)], NOW)).toBeUndefined();
});

it('counts a nickname in characters, as the database does', () => {
  expect(nicknameSchema.parse({ nickname: ` ${'📺'.repeat(30)} ` })).toEqual({ nickname: '📺'.repeat(30) });
  expect(nicknameSchema.safeParse({ nickname: 'x'.repeat(31) }).success).toBe(false);
});
