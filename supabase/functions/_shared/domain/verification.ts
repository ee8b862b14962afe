import { z } from 'zod/v3';
import { parseAccountNumber, parseProfileCode } from './accountNumber.ts';
import type { Decoder, SavedDecoder } from './decoders.ts';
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

type Numberless<Request> = Request extends VerifyRequest ? Omit<Request, 'number'> : never;

/** Where a number is looked up. */
export type VerifyScope = Numberless<VerifyRequest>;

export function decoderRequest({ provider, number }: Decoder): VerifyRequest {
  return { category: 'tv', provider, number };
}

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

export type ProductTerms = { productCode: string; productName: string; validityDays?: number };

export type Verification = AccountDetails & {
  id: string;
  /** What to order to renew a decoder for `renewalKobo`. */
  renewal?: ProductTerms;
  /** Where the decoder is a saved one. Show its standing, which allows for a payment that the vendor has yet to show. */
  saved?: SavedDecoder;
};
