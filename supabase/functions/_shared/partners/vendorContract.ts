import { z } from 'zod/v3';
import { CATEGORIES, providerSchema } from '../domain/catalogue.ts';
import { accountDetailsSchema } from '../domain/verification.ts';
import { lagosDate } from './lagosClock.ts';

export const VENDOR_PATHS = { orders: '/orders', verifications: '/verifications', catalogue: '/catalogue' } as const;

/** A null, blank or misshapen detail counts as absent, and spoils nothing around it. */
function detail<Schema extends z.ZodTypeAny>(schema: Schema): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

// Postgres refuses a NUL or half a surrogate pair, which would leave a delivered order unsettled.
const text = z
  .string()
  .transform((written) => written.replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ').trim())
  .pipe(z.string().min(1));

export const vendorOrderSchema = z.object({
  requestId: z.string().min(1),
  category: z.enum(CATEGORIES),
  provider: z.string().min(1),
  productCode: z.string().min(1),
  recipient: z.string().min(1),
  quantity: z.number().int().positive(),
  amountKobo: z.number().int().positive(),
});

const aboutAnOrder = { requestId: z.string(), reference: detail(text) };

export const orderReportSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.enum(['delivered', 'pending']),
    ...aboutAnOrder,
    token: detail(text),
    units: detail(text.or(z.number().transform(String))),
    extraTokens: detail(z.array(detail(z.object({ label: detail(text), token: text })))),
    pins: detail(z.array(detail(z.object({ pin: text, serial: detail(text) })))),
  }),
  z.object({
    status: z.literal('failed'),
    ...aboutAnOrder,
    reason: z.enum(['bad_recipient', 'low_float', 'declined']).catch('declined'),
    message: detail(text),
  }),
  z.object({ status: z.literal('duplicate_request'), requestId: z.string() }),
  z.object({ status: z.literal('no_such_request'), requestId: z.string() }),
]);
export type OrderReport = z.infer<typeof orderReportSchema>;

/** A day, with or without a time. With no zone it is already Lagos time; with one it is converted. */
const dueDate = z.union([
  z
    .string()
    .datetime({ offset: true })
    .pipe(z.coerce.date())
    .transform((instant) => lagosDate(instant.getTime())),
  text.transform((written) => written.replace(/[T ][\d:.]+$/, '')).pipe(z.string().date()),
]);

// Billing systems write "no date" as the first day of the year 1, 1900 or 1970.
const EARLIEST_REAL_DAY = '2000-01-01';

const { shape: known } = accountDetailsSchema;

export const verifyReportSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('found'),
    customerName: detail(text),
    address: detail(text),
    accountStatus: detail(z.string().trim().toLowerCase().pipe(known.status)),
    bouquet: detail(text),
    productCode: detail(text),
    dueDate: detail(dueDate.refine((day) => day >= EARLIEST_REAL_DAY)),
    renewalKobo: detail(known.renewalKobo),
    minimumKobo: detail(known.minimumKobo),
  }),
  z.object({ status: z.enum(['not_found', 'unavailable']) }),
]);
export type VerifyReport = z.infer<typeof verifyReportSchema>;

function areDistinct(codes: string[]): boolean {
  return new Set(codes).size === codes.length;
}

const listedProviderSchema = providerSchema
  .extend({ category: z.enum(CATEGORIES) })
  .refine(({ products }) => products.every(({ pricing, priceKobo }) => pricing !== 'fixed' || priceKobo !== undefined))
  .refine(({ products }) => areDistinct(products.map(({ code }) => code)));
export type ListedProvider = z.infer<typeof listedProviderSchema>;

/** All or nothing: whatever a catalogue leaves out is taken off sale. */
export const catalogueReportSchema = z.object({
  providers: z
    .array(listedProviderSchema)
    .min(1)
    .refine((providers) => areDistinct(providers.map(({ category, code }) => `${category} ${code}`))),
});
