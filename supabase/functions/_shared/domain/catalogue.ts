import { z } from 'zod/v3';

export const CATEGORIES = ['airtime', 'data', 'tv', 'electricity', 'exam'] as const;
export type Category = (typeof CATEGORIES)[number];

/** Every network lists its airtime under this code, so Airtime opens with no catalogue. */
export const AIRTIME_CODE = 'airtime';

/** What sets one product apart from its neighbours. Screens filter and group by these alone. */
const productTraitsSchema = z.object({
  sizeMb: z.number().positive().optional(),
  restriction: z.enum(['night', 'social', 'router']).optional(),
  /** Products that differ only in add-ons, reception or period share a bouquet. */
  bouquet: z.string().optional(),
  addOns: z.array(z.string()).optional(),
  reception: z.enum(['antenna', 'dish']).optional(),
  period: z.enum(['week', 'month', 'quarter', 'year']).optional(),
});

export const productSchema = productTraitsSchema.extend({
  code: z.string().min(1),
  name: z.string().min(1),
  /** Where one unit's price comes from: `priceKobo`, the customer's amount, or the amount that Verify gave. */
  pricing: z.enum(['fixed', 'open', 'renewal']),
  priceKobo: z.number().int().positive().optional(),
  validityDays: z.number().int().positive().optional(),
  /** The most months or PINs in one order. Absent means one. */
  maxQuantity: z.number().int().positive().optional(),
  needsVerification: z.boolean().optional(),
  /** What must have arrived before an order counts as delivered. */
  delivers: z.enum(['token', 'pins']).optional(),
});
export type Product = z.infer<typeof productSchema>;

export const providerSchema = z.object({
  code: z.string().min(1),
  name: z.string().min(1),
  /** Where a customer finds their smartcard number, meter number or profile code. */
  numberHelp: z.string().optional(),
  products: z.array(productSchema),
});
export type Provider = z.infer<typeof providerSchema>;
