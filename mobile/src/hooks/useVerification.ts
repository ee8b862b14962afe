import type { Verification, VerifyRequest } from '@shikena/domain/verification';
import { useQuery } from '@tanstack/react-query';
import { verificationQuery } from '../api/verification';

/** At most one of `busy`, `found` and `failure` holds at a time. */
export type VerifyState = { busy: boolean; found?: Verification; failure: Error | null; retry: () => void };

/** Verifies a number as soon as it is given one. */
export function useVerification(request: VerifyRequest | null): VerifyState {
  const { data, error, isFetching, refetch } = useQuery(verificationQuery(request));
  return {
    busy: isFetching,
    found: isFetching || error ? undefined : data,
    failure: isFetching ? null : error,
    retry: () => void refetch(),
  };
}
