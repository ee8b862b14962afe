import { z } from 'zod/v3';
import { parseAccountNumber, parseProfileCode } from './accountNumber.ts';
import { koboWithin, type AmountRange } from './money.ts';
import { parsedBy } from './parsed.ts';
import { NETWORKS, parsePhone } from './phone.ts';
import { pinDigestSchema } from './pin.ts';

export const AIRTIME_RANGE: AmountRange = { minKobo: 50_00, maxKobo: 50_000_00 };
export const ELECTRICITY_RANGE: AmountRange = { minKobo: 1_000_00, maxKobo: 200_000_00 };
export const MOST_TV_MONTHS = 12;
export const MOST_EXAM_PINS = 5;

/** Buying the same item for the same recipient again this soon takes an explicit yes. */
export const REPEAT_WINDOW_SECONDS = 5 * 60;

/** A meter may have a higher minimum of its own. */
export function electricityRangeFor(meterMinimumKobo: number = 0): AmountRange {
  return { ...ELECTRICITY_RANGE, minKobo: Math.max(ELECTRICITY_RANGE.minKobo, meterMinimumKobo) };
}

export const codeSchema = z.string().min(1).max(80);
const verificationId = z.string().uuid();

function countUpTo(most: number, things: string): z.ZodNumber {
  const message = `Choose 1 to ${most} ${things}.`;
  return z.number({ message }).int(message).min(1, message).max(most, message);
}

const forPhone = { provider: z.enum(NETWORKS), productCode: codeSchema, recipient: parsedBy(parsePhone) };
const forAccount = {
  provider: codeSchema,
  productCode: codeSchema,
  recipient: parsedBy(parseAccountNumber),
  verificationId: verificationId.optional(),
};

/** What is bought, and for whom. It holds no price: an amount appears only where the customer chooses one. */
export const orderItemSchema = z.discriminatedUnion('category', [
  z.object({ category: z.literal('airtime'), ...forPhone, amountKobo: koboWithin(AIRTIME_RANGE) }),
  z.object({ category: z.literal('data'), ...forPhone }),
  z.object({ category: z.literal('tv'), ...forAccount, quantity: countUpTo(MOST_TV_MONTHS, 'months') }),
  z.object({ category: z.literal('electricity'), ...forAccount, amountKobo: koboWithin(ELECTRICITY_RANGE) }),
  z.object({
    category: z.literal('exam'),
    ...forAccount,
    /** JAMB's profile code. Other PINs belong to no one, and are recorded under the buyer's phone number. */
    recipient: parsedBy(parseProfileCode).optional(),
    quantity: countUpTo(MOST_EXAM_PINS, 'PINs'),
  }),
]);
export type OrderItem = z.infer<typeof orderItemSchema>;

export const orderRequestSchema = z.object({
  idempotencyKey: z.string().uuid(),
  item: orderItemSchema,
  /** The total that Confirm showed. The server charges it only if its own price agrees. */
  totalKobo: z.number().int().positive().safe(),
  pinDigest: pinDigestSchema,
  repeatConfirmed: z.boolean().optional(),
});
export type OrderRequest = z.infer<typeof orderRequestSchema>;

export type Price = { amountKobo: number; feeKobo: number };

export function totalOf({ amountKobo, feeKobo }: Price): number {
  return amountKobo + feeKobo;
}
