import { AIRTIME_CODE } from '@shikena/domain/catalogue';
import { AIRTIME_RANGE, type OrderItem } from '@shikena/domain/order';
import { accepted } from './client.ts';
import { newCustomer, type Customer, type OrderReply } from './customer.ts';
import { randomPhone } from './random.ts';

export const TOP_UP_KOBO = AIRTIME_RANGE.minKobo;
// Fills both Home's list and the recent numbers, so that Home is as heavy as it gets.
const EARLIER_TOP_UPS = 10;

export function topUpItem(): OrderItem {
  const airtime = { category: 'airtime', provider: 'mtn', productCode: AIRTIME_CODE } as const;
  return { ...airtime, recipient: randomPhone(), amountKobo: TOP_UP_KOBO };
}

export function topUp(customer: Customer): Promise<OrderReply> {
  return customer.order(topUpItem(), TOP_UP_KOBO);
}

export async function regularCustomer(): Promise<Customer> {
  const customer = await newCustomer({ balanceKobo: 50_000_00 });
  for (let bought = 0; bought < EARLIER_TOP_UPS; bought += 1) accepted(await topUp(customer));
  return customer;
}
