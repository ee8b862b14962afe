import { newClient } from './client.ts';
import { ageEmailedCodes } from './mail.ts';
import { randomEmail } from './random.ts';

/** An address that someone other than its owner has registered, and cannot confirm. Needs confirmations on. */
export async function registeredByStranger(): Promise<{ email: string; password: string }> {
  const login = { email: randomEmail(), password: crypto.randomUUID() };
  const data = { full_name: 'A Stranger', phone: '08099999999' };
  const { error } = await newClient().auth.signUp({ ...login, options: { data } });
  if (error) throw error;
  await ageEmailedCodes(login.email, '2 minutes');
  return login;
}
