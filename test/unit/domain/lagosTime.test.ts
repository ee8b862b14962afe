import { daysBetween, lagosClock, lagosDay } from '@shikena/domain/lagosTime';
import fc from 'fast-check';
import { forAll } from './generated.ts';

it.each([
  ['2027-01-31T22:59:59.999Z', '2027-01-31'],
  ['2027-01-31T23:00:00Z', '2027-02-01'],
  ['2026-12-31T18:00:00-05:00', '2027-01-01'],
  ['2027-01-31T23:30:00.123456+00:00', '2027-02-01'],
])('puts %s on %s in Lagos', (instant, day) => {
  expect(lagosDay(instant)).toBe(day);
});

it('agrees with the time zone database on the day of any instant', () => {
  const inLagos = new Intl.DateTimeFormat('sv', { timeZone: 'Africa/Lagos' });
  forAll(fc.integer({ min: Date.UTC(2020), max: Date.UTC(2060) }), (instant) => {
    expect(lagosDay(instant)).toBe(inLagos.format(instant));
  });
});

it('gives a date whose local fields read as a clock in Lagos', () => {
  expect(lagosClock('2027-01-31T23:05:00Z')).toEqual(new Date(2027, 1, 1, 0, 5));
});

it.each([
  ['2027-01-31', '2027-01-31', 0],
  ['2028-02-28', '2028-03-01', 2],
  ['2027-03-01', '2027-04-01', 31],
  ['2027-01-01', '2026-12-22', -10],
])('counts from %s to %s as %d days', (earlier, later, days) => {
  expect(daysBetween(earlier, later)).toBe(days);
});
