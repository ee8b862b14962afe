import { REFUSALS, type RefusalCode } from '@shikena/domain/refusal';
import { faultsInBooks } from '../support/books.ts';
import { newCustomer, type Customer, type CustomerOptions } from '../support/customer.ts';
import { sql } from '../support/sql.ts';

export const OPENING_KOBO = 200_000_00;

const customerIds: string[] = [];

afterEach(async () => {
  if (customerIds.length > 0) expect(await faultsInBooks(customerIds.splice(0))).toEqual([]);
});

/** A funded customer whose books are checked when the test ends. */
export async function auditedCustomer(options: CustomerOptions = {}): Promise<Customer> {
  const customer = await newCustomer({ balanceKobo: OPENING_KOBO, ...options });
  customerIds.push(customer.id);
  return customer;
}

export async function balanceOf(customer: Customer): Promise<number> {
  return (await customer.home()).balanceKobo;
}

export function ordersOf(customer: Customer): Promise<{ id: string; status: string }[]> {
  return sql('select id, status from orders where user_id = $1 order by created_at', [customer.id]);
}

/** A function's refusal, for `toMatchObject`. */
export function refusedWith(code: RefusalCode, more: { message?: unknown; details?: unknown } = {}): object {
  return { status: REFUSALS[code][0], body: { error: { code, ...more } } };
}

/** What a database function answers this customer. */
export async function ask(customer: Customer, name: string, args?: object) {
  return (await customer.client.rpc(name, args).throwOnError()).data;
}

export function atOnce<Result>(times: number, call: (index: number) => Promise<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: times }, (_, index) => call(index)));
}
