import type { Verification, VerifyRequest } from '@shikena/domain/verification';
import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { callFunction } from './calls';
import { amendHome } from './home';
import { queryClient } from './queryClient';

const VERIFICATIONS = ['verification'];
// Longer than the server waits for the vendor, so that a slow provider is not taken for a lost signal.
const VERIFY_DEADLINE_MS = 25_000;
// The server honours one for 30 minutes, which leaves time to pay.
const FRESH_FOR_MS = 20 * 60_000;
const HANDOVER_MS = 2_000;

async function verifyNumber(request: VerifyRequest): Promise<Verification> {
  const verification = await callFunction<Verification>('verify-number', request, VERIFY_DEADLINE_MS);
  const { saved } = verification;
  if (saved) amendHome(({ decoders }) => ({ decoders: decoders.map((kept) => (kept.id === saved.id ? saved : kept)) }));
  return verification;
}

/** Each request has a key of its own, so a late answer can never be shown for another number. */
export function verificationQuery(request: VerifyRequest | null): UseQueryOptions<Verification> {
  return {
    queryKey: [...VERIFICATIONS, request],
    queryFn: request ? () => verifyNumber(request) : skipToken,
    staleTime: FRESH_FOR_MS,
    // Once no screen shows it, it lasts only long enough for the next screen to take it over.
    gcTime: HANDOVER_MS,
  };
}

/** A payment changes what Verify would say, so the next screen to want an answer asks again. */
export function outdateVerifications(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: VERIFICATIONS, refetchType: 'none' });
}

/** The screens under Confirm verify again, so that going back to them leads on. */
export function verifyAfresh(): Promise<void> {
  return queryClient.resetQueries({ queryKey: VERIFICATIONS });
}
