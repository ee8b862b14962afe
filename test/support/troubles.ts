import type { Category } from '@shikena/domain/catalogue';
import type { FundingSession } from '@shikena/domain/funding';
import type { FundingReceipt, OrderReceipt } from '@shikena/domain/receipt';
import type { CardPayment } from '../fakes/gateway/payments.ts';
import { randomDigits } from '../fakes/randomDigits.ts';
import { accepted } from './client.ts';
import type { Customer } from './customer.ts';
import { requeryAfter } from './orders.ts';
import { buySample } from './purchases.ts';
import { gateway } from './stack.ts';

type StrayTransfer = { reference: string; accountNumber: string; amountKobo: number };

/** An order that the vendor has left pending for over 30 minutes. */
export async function flaggedOrder(customer: Customer, category: Category = 'airtime'): Promise<OrderReceipt> {
  const order = await buySample(customer, category, { outcome: 'pending' });
  await requeryAfter(order, '31 minutes');
  return order;
}

/** ₦7,500 sent to an account that is nobody's. */
export async function strayTransfer(): Promise<StrayTransfer> {
  const transfer = { reference: `trf_${randomDigits(12)}`, accountNumber: randomDigits(10), amountKobo: 7_500_00 };
  await gateway().transfer(transfer);
  return transfer;
}

/** A card funding of ₦10,000, paid on other terms. */
export async function mismatchedFunding(customer: Customer, payment: CardPayment): Promise<FundingReceipt> {
  const { receipt } = accepted(await customer.call<FundingSession>('start-funding', { amountKobo: 10_000_00 }));
  await gateway().pay(receipt.reference, payment);
  return receipt;
}
