import { randomInt, randomUUID } from 'node:crypto';

export function randomEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** An MTN number unless another prefix is given. Its fifth digit is never 0, which the vendor fake's special ones have. */
export function randomPhone(prefix: string = '0803'): string {
  return `${prefix}${randomInt(1_000_000, 10_000_000)}`;
}
