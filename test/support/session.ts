import type { Customer } from './customer.ts';

export async function accessTokenOf({ client }: Customer): Promise<string> {
  const { session } = (await client.auth.getSession()).data;
  if (!session) throw new Error('This customer is signed out.');
  return session.access_token;
}

/** What a function hands to the database to say who is calling. */
export async function sessionIdOf({ client }: Customer): Promise<string> {
  const { data, error } = await client.auth.getClaims();
  if (!data) throw error ?? new Error('This customer is signed out.');
  return data.claims.session_id;
}
