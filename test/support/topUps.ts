import { randomInt } from 'node:crypto';
import { AIRTIME_CODE } from '@shikena/domain/catalogue';
import { AIRTIME_RANGE, type OrderItem } from '@shikena/domain/order';
import { accepted } from './client.ts';
import { newCustomer, type Customer, type OrderReply } from './customer.ts';

export const TOP_UP_KOBO = AIRTIME_RANGE.minKobo;
// Fills both Home's list and the recent numbers, so that Home is as heavy as it gets.
const EARLIER_TOP_UPS = 10;

// The upper bound leaves room for a million increments within seven digits.
let subscriberNumber = randomInt(1_000_000, 9_000_000);

/** Returns consecutive numbers. Random ones collide under load, and the server then refuses with `repeat_purchase`. */
function getNextRecipient(): string {
  subscriberNumber += 1;
  return `0803${subscriberNumber}`;
}

export function topUpItem(): OrderItem {
  const airtime = { category: 'airtime', provider: 'mtn', productCode: AIRTIME_CODE } as const;
  return { ...airtime, recipient: getNextRecipient(), amountKobo: TOP_UP_KOBO };
}

export function topUp(customer: Customer): Promise<OrderReply> {
  return customer.order(topUpItem(), TOP_UP_KOBO);
}

export async function regularCustomer(): Promise<Customer> {
  const customer = await newCustomer({ balanceKobo: 50_000_00 });
  for (let bought = 0; bought < EARLIER_TOP_UPS; bought += 1) accepted(await topUp(customer));
  return customer;
}
