import type { SignInDetails } from '@shikena/domain/credentials';
import { Explained, Refused } from '@shikena/domain/refusal';
import { isAuthRetryableFetchError, type AuthError } from '@supabase/supabase-js';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { Unreachable } from '../fromPhone';
import { callDatabase, storedSession } from './calls';
import { supabase, TOKENS_KEY } from './client';

const TOO_MANY_REQUESTS = 429;

/** Who is signed in, or why nobody is. It decides only what is drawn: the server checks every request. */
type Access = { email?: string; turnedAway?: string };

export const accessQuery = queryOptions({
  queryKey: ['access'],
  queryFn: async (): Promise<Access> => ({ email: (await storedSession())?.user.email }),
  staleTime: 'static',
});

function signInProblem(error: AuthError): Error {
  if (error.code === 'invalid_credentials') return new Explained('Wrong email or password');
  if (error.status === TOO_MANY_REQUESTS) return new Refused({ code: 'too_many_requests' });
  return isAuthRetryableFetchError(error) ? new Unreachable() : error;
}

export async function signIn(cache: QueryClient, details: SignInDetails): Promise<void> {
  const { error } = await supabase().auth.signInWithPassword(details);
  if (error) throw signInProblem(error);
  await callDatabase('admit_agent', {});
  cache.setQueryData(accessQuery.queryKey, { email: details.email });
}

/** Leaves no token, customer's data or unsent reply in this browser. */
export async function signOut(cache: QueryClient, turnedAway?: string): Promise<void> {
  await supabase().auth.signOut({ scope: 'local' });
  // The SDK keeps its tokens when it cannot reach the server.
  localStorage.removeItem(TOKENS_KEY);
  sessionStorage.clear();
  cache.setQueryData(accessQuery.queryKey, { turnedAway });
  cache.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== accessQuery.queryKey[0] });
}
