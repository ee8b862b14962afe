import { z } from 'zod/v3';
import { parseAccountNumber, parseProfileCode } from './accountNumber.ts';
import { codeSchema } from './order.ts';
import { parsedBy } from './parsed.ts';

export const verifyRequestSchema = z.discriminatedUnion('category', [
  z.object({ category: z.literal('tv'), provider: codeSchema, number: parsedBy(parseAccountNumber) }),
  z.object({
    category: z.literal('electricity'),
    provider: codeSchema,
    /** The meter's type, which is its product: a meter verified as prepaid cannot be paid as postpaid. */
    productCode: codeSchema,
    number: parsedBy(parseAccountNumber),
  }),
  z.object({ category: z.literal('exam'), provider: codeSchema, number: parsedBy(parseProfileCode) }),
]);
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

/** What a vendor knows of a decoder, meter or JAMB profile. Any detail may be missing, even the name. */
export const accountDetailsSchema = z.object({
  customerName: z.string().optional(),
  address: z.string().optional(),
  status: z.enum(['active', 'expired', 'suspended']).optional(),
  bouquet: z.string().optional(),
  productCode: z.string().optional(),
  /** A Lagos day, as `2027-01-31`. */
  dueDate: z.string().date().optional(),
  renewalKobo: z.number().int().positive().optional(),
  minimumKobo: z.number().int().positive().optional(),
});
export type AccountDetails = z.infer<typeof accountDetailsSchema>;

export type Verification = AccountDetails & { id: string };
