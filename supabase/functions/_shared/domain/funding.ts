import { z } from 'zod/v3';
import { KOBO_PER_NAIRA, koboWithin, type AmountRange } from './money.ts';
import { accept, parsedBy, refuse, type Parsed } from './parsed.ts';
import type { FundingReceipt } from './receipt.ts';
import { ungrouped } from './typedText.ts';

export const FUNDING_RANGE: AmountRange = { minKobo: 100_00, maxKobo: 500_000_00 };

export const fundingRequestSchema = z.object({ amountKobo: koboWithin(FUNDING_RANGE) });
export type FundingRequest = z.infer<typeof fundingRequestSchema>;

export type FundingSession = { checkoutUrl: string; receipt: FundingReceipt };

function parseIdentityNumber(text: string): Parsed<string> {
  const digits = ungrouped(text);
  return /^\d{11}$/.test(digits) ? accept(digits) : refuse('A BVN or NIN has 11 digits.');
}

/** Passed on to the gateway, and never stored or logged. */
export const identitySchema = z.object({ kind: z.enum(['bvn', 'nin']), number: parsedBy(parseIdentityNumber) });
export type Identity = z.infer<typeof identitySchema>;

export const transferAccountRequestSchema = z.object({ identity: identitySchema.optional() });

export type TransferAccount =
  | { status: 'ready'; bankName: string; accountName: string; accountNumber: string }
  | { status: 'needs_identity' | 'issuing' | 'refused' };

/** The least whole-naira funding that covers a shortfall, as far as one funding can. */
export function fundingToCover(shortfallKobo: number): number {
  const wholeNaira = Math.ceil(shortfallKobo / KOBO_PER_NAIRA) * KOBO_PER_NAIRA;
  return Math.min(Math.max(wholeNaira, FUNDING_RANGE.minKobo), FUNDING_RANGE.maxKobo);
}
