import { randomInt, randomUUID } from 'node:crypto';

export function randomEmail(): string {
  return `${randomUUID()}@example.com`;
}

const issuedPhones = new Set<string>();

/**
 * Returns a number under `prefix` that this process has not returned before: the server refuses a repeated recipient
 * with `repeat_purchase`. The fifth digit is never 0, which is reserved for the vendor fake's special numbers.
 */
export function randomPhone(prefix: string = '0803'): string {
  const phone = `${prefix}${randomInt(1_000_000, 10_000_000)}`;
  if (issuedPhones.has(phone)) return randomPhone(prefix);
  issuedPhones.add(phone);
  return phone;
}
