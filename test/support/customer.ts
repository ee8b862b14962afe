import { randomUUID } from 'node:crypto';
import type { Category, Provider } from '@shikena/domain/catalogue';
import type { SignUpDetails } from '@shikena/domain/credentials';
import { FUNDING_RANGE, type FundingSession } from '@shikena/domain/funding';
import type { HomeSummary } from '@shikena/domain/home';
import type { OrderItem, OrderRequest } from '@shikena/domain/order';
import type { OrderReceipt, ReceiptReply } from '@shikena/domain/receipt';
import type { SupabaseClient } from '@supabase/supabase-js';
import { hashSync } from 'bcryptjs';
import { accepted, callFunction, newClient, type FunctionReply } from './client.ts';
import { lastEmailedCode } from './mail.ts';
import { randomEmail, randomPhone } from './random.ts';
import { gateway } from './stack.ts';

export const DEFAULT_PIN = '2580';

type Login = { email: string; password: string; pin: string };
export type OrderReply = FunctionReply<ReceiptReply<OrderReceipt>>;

export type Customer = Login & {
  /** The id in `users`, not Auth's. */
  id: string;
  fullName: string;
  phone: string;
  client: SupabaseClient;
  call<Body = Record<string, unknown>>(functionName: string, body?: unknown): Promise<FunctionReply<Body>>;
  home(): Promise<HomeSummary>;
  catalogue(category: Category): Promise<Provider[]>;
  /** What the app would send for a PIN: the customer's own, unless another is given. */
  pinDigest(pin?: string): string;
  /** Sends a new idempotency key and the right PIN, unless overridden. */
  order(item: OrderItem, totalKobo: number, overrides?: Partial<OrderRequest>): Promise<OrderReply>;
  /** Pays by card, and returns once the gateway's webhook has credited the wallet. */
  fund(amountKobo: number): Promise<void>;
};

export type CustomerOptions = Partial<Pick<Customer, 'fullName' | 'email' | 'phone' | 'password'>> & {
  balanceKobo?: number;
  /** Null leaves the PIN unset. The customer's `pin` is then the default one, ready to be set. */
  pin?: string | null;
};

/** A signed-in customer, made by the same calls that the app makes. */
export async function newCustomer(options: CustomerOptions = {}): Promise<Customer> {
  const { fullName = 'Tunde Bakare', email = randomEmail(), phone = randomPhone(), password = randomUUID() } = options;
  const client = newClient();
  const signUp = await client.auth.signUp({ email, password, options: { data: { full_name: fullName, phone } } });
  if (signUp.error) throw signUp.error;
  if (!signUp.data.session) await confirmAndClaim(client, { fullName, email, phone, password });

  const customer = await customerOn(client, { email, password, pin: options.pin ?? DEFAULT_PIN });
  if (options.pin !== null) accepted(await customer.call('set-pin', { pinDigest: customer.pinDigest() }));
  if (options.balanceKobo) await customer.fund(options.balanceKobo);
  return customer;
}

/** An existing customer in a session of its own, as on a second phone. */
export async function signInCustomer({ email, password, pin }: Login): Promise<Customer> {
  const client = newClient();
  const { error } = await client.auth.signInWithPassword({ email, password });
  if (error) throw error;
  return customerOn(client, { email, password, pin });
}

async function confirmAndClaim(client: SupabaseClient, details: SignUpDetails): Promise<void> {
  const { fullName, email, phone, password } = details;
  const confirmed = await client.auth.verifyOtp({ email, token: await lastEmailedCode(email), type: 'email' });
  const error = confirmed.error ?? (await client.auth.updateUser({ password })).error;
  if (error) throw error;
  await client.rpc('claim_account', { p_full_name: fullName, p_phone: phone }).throwOnError();
}

async function customerOn(client: SupabaseClient, login: Login): Promise<Customer> {
  const home = async (): Promise<HomeSummary> => (await client.rpc('home').throwOnError()).data;
  const { id, fullName, phone, pinSalt } = (await home()).profile;
  // Hashed once, so that a load test does not time its own bcrypt.
  const ownDigest = hashSync(login.pin, pinSalt);
  return {
    ...login,
    id,
    fullName,
    phone,
    client,
    home,
    call: (functionName, body) => callFunction(client, functionName, body),
    catalogue: async (category) => (await client.rpc('catalogue', { p_category: category }).throwOnError()).data,
    pinDigest: (pin) => (pin === undefined ? ownDigest : hashSync(pin, pinSalt)),
    order(item, totalKobo, overrides) {
      const request: OrderRequest = { idempotencyKey: randomUUID(), item, totalKobo, pinDigest: ownDigest };
      return callFunction(client, 'create-order', { ...request, ...overrides });
    },
    fund: (amountKobo) => fundByCard(client, amountKobo),
  };
}

/** An amount above the limit of one funding is paid in nearly equal parts. */
async function fundByCard(client: SupabaseClient, totalKobo: number): Promise<void> {
  const amountKobo = Math.ceil(totalKobo / Math.ceil(totalKobo / FUNDING_RANGE.maxKobo));
  const { receipt } = accepted(await callFunction<FundingSession>(client, 'start-funding', { amountKobo }));
  const [status] = await gateway().pay(receipt.reference);
  if (status !== 200) throw new Error(`The funding webhook answered ${status}.`);
  if (amountKobo < totalKobo) await fundByCard(client, totalKobo - amountKobo);
}
