import { randomDigits } from '../randomDigits.ts';

type SpecialNumber = { number: string; meaning: string };

export const FAILING_PHONE = '08030000001';
export const PENDING_THEN_SUCCESS_PHONE = '08030000002';
export const PENDING_THEN_FAILED_PHONE = '08030000003';
export const PENDING_FOR_EVER_PHONE = '08030000004';
export const SLOW_PHONE = '08030000005';
export const SLOW_PHONE_SECONDS = 8;

export const SPECIAL_PHONES: SpecialNumber[] = [
  { number: FAILING_PHONE, meaning: 'Phone: fails, and is refunded' },
  { number: PENDING_THEN_SUCCESS_PHONE, meaning: 'Phone: pending, then delivered at the first re-query' },
  { number: PENDING_THEN_FAILED_PHONE, meaning: 'Phone: pending, then fails at the first re-query' },
  { number: PENDING_FOR_EVER_PHONE, meaning: 'Phone: pending for ever' },
  { number: SLOW_PHONE, meaning: `Phone: delivered, but answers after ${SLOW_PHONE_SECONDS} seconds` },
];

/** A number's last digits choose its case, which leaves the rest free to make it unique. */
type Cases<Name extends string = string> = Record<Name, { ending: string; meaning: string }>;

const DECODER_CASES = {
  active: { ending: '9900', meaning: 'active, due in 20 days' },
  nearlyDue: { ending: '9901', meaning: 'due in 2 days' },
  expired: { ending: '9902', meaning: 'expired 10 days ago' },
  suspended: { ending: '9903', meaning: 'suspended' },
  nameless: { ending: '9904', meaning: 'has no customer name' },
  noRenewalAmount: { ending: '9905', meaning: 'has no renewal amount' },
  priceLocked: { ending: '9906', meaning: 'renews below the list price' },
  withAddOn: { ending: '9907', meaning: 'has an add-on' },
  unknown: { ending: '9908', meaning: 'not found' },
  providerDown: { ending: '9909', meaning: 'its provider is down' },
  paymentFails: { ending: '9910', meaning: 'verifies, but paying fails' },
  paymentPending: { ending: '9911', meaning: 'paying is pending until the first re-query' },
} satisfies Cases;

const METER_CASES = {
  ordinary: { ending: '9900', meaning: 'ordinary' },
  higherMinimum: { ending: '9901', meaning: 'has its own minimum of ₦5,000' },
  extraTokens: { ending: '9902', meaning: 'also gets a bonus token and two key-change tokens' },
  lateToken: { ending: '9903', meaning: 'its token comes at the first re-query' },
  leadingZero: { ending: '9904', meaning: 'its token always starts with 0' },
  unknown: { ending: '9908', meaning: 'not found' },
  providerDown: { ending: '9909', meaning: 'its company is down' },
} satisfies Cases;

const PROFILE_CASES = {
  ordinary: { ending: '9900', meaning: 'ordinary' },
  unknown: { ending: '9908', meaning: 'not found' },
} satisfies Cases;

export type DecoderCase = keyof typeof DECODER_CASES;
export type MeterCase = keyof typeof METER_CASES;
type ProfileCase = keyof typeof PROFILE_CASES;

export function decoderNumber(name: DecoderCase = 'active'): string {
  return randomDigits(7) + DECODER_CASES[name].ending;
}

export function meterNumber(name: MeterCase = 'ordinary'): string {
  return randomDigits(9) + METER_CASES[name].ending;
}

export function profileCode(name: ProfileCase = 'ordinary'): string {
  return randomDigits(6) + PROFILE_CASES[name].ending;
}

function caseOf<Name extends string>(cases: Cases<Name>, number: string): Name | undefined {
  return (Object.keys(cases) as Name[]).find((name) => number.endsWith(cases[name].ending));
}

export function decoderCase(number: string): DecoderCase {
  return caseOf(DECODER_CASES, number) ?? 'active';
}

export function meterCase(number: string): MeterCase {
  return caseOf(METER_CASES, number) ?? 'ordinary';
}

export function profileCase(code: string): ProfileCase {
  return caseOf(PROFILE_CASES, code) ?? 'ordinary';
}

function examples(thing: string, start: string, cases: Cases): SpecialNumber[] {
  return Object.values(cases).map(({ ending, meaning }) => ({
    number: start + ending,
    meaning: `${thing}: ${meaning}`,
  }));
}

export const SPECIAL_DECODERS: SpecialNumber[] = examples('Decoder', '700000', DECODER_CASES);
export const SPECIAL_METERS: SpecialNumber[] = examples('Meter', '0450000', METER_CASES);
export const SPECIAL_PROFILE_CODES: SpecialNumber[] = examples('JAMB profile', 'SAMPLE', PROFILE_CASES);

export const SPECIAL_NUMBERS: SpecialNumber[] = [
  ...SPECIAL_PHONES,
  ...SPECIAL_DECODERS,
  ...SPECIAL_METERS,
  ...SPECIAL_PROFILE_CODES,
];
