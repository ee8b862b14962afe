import { z } from 'zod/v3';
import { identitySchema } from '../domain/funding.ts';

export const GATEWAY_PATHS = { checkouts: '/checkouts', accounts: '/accounts' } as const;

/** Holds the HMAC-SHA-512 of a webhook's raw body, in hex. */
export const SIGNATURE_HEADER = 'x-gateway-signature';

// Postgres refuses a NUL or half a surrogate pair, which would have the webhook fail for ever.
const text = z
  .string()
  .trim()
  .regex(/^[^\p{Cc}\p{Cs}]+$/u);
const amountKobo = z.number().int().positive().safe();

export const checkoutRequestSchema = z.object({ reference: text, amountKobo, currency: z.literal('NGN'), email: text });
export type CheckoutRequest = z.infer<typeof checkoutRequestSchema>;

/** The phone opens this address, so no other scheme gets through. */
export const checkoutReportSchema = z.object({
  checkoutUrl: z
    .string()
    .url()
    .regex(/^https?:\/\//i),
});

export const accountRequestSchema = z.object({
  customer: z.object({ id: text, fullName: text, email: text, phone: text }),
  identity: identitySchema.optional(),
});
export type AccountRequest = z.infer<typeof accountRequestSchema>;

export const accountReportSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('ready'),
    bankName: text,
    accountName: text,
    accountNumber: z.string().regex(/^\d{10}$/),
  }),
  z.object({ status: z.enum(['needs_identity', 'issuing', 'refused']) }),
]);

/** What every webhook has, whether or not we act on its type. */
export const anyWebhookSchema = z.object({ type: text });

export const webhookSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('payment'),
    reference: text,
    status: z.enum(['success', 'failed', 'charged_back']),
    channel: z.enum(['card', 'transfer']),
    amountKobo,
    currency: text.toUpperCase(),
    accountNumber: text.optional().catch(undefined),
  }),
  z.object({ type: z.literal('account'), customerId: z.string().uuid(), account: accountReportSchema }),
]);
export type Webhook = z.infer<typeof webhookSchema>;
