import { orderItemSchema, REPEAT_WINDOW_SECONDS, type OrderItem, type Price } from './order.ts';
import { isOpen, type OrderReceipt, type Receipt } from './receipt.ts';

type Names = Pick<OrderReceipt, 'providerName' | 'productName' | 'customerName' | 'validityDays'>;

/** What a service's form hands to Confirm: the item to send, and what to show of it. */
export type Draft = Names & { item: OrderItem; price: Price };

/** A draft before its fee is added. */
export type Choice = Names & { item: OrderItem; amountKobo: number };

/** What a draft and a receipt have in common, so that both are described by the same code. */
export type Purchase = Names &
  Price &
  Pick<OrderReceipt, 'category' | 'provider' | 'productCode' | 'quantity'> & { recipient?: string };

export function purchaseOf({ item, price, ...names }: Draft): Purchase {
  return { quantity: 1, ...names, ...item, ...price };
}

/** The same airtime or data again at today's price, if it is still on sale. */
export function repeatOf(receipt: Receipt): Draft | null {
  if (receipt.kind !== 'order' || !receipt.priceToday) return null;
  const { providerName, productName, validityDays, priceToday } = receipt;
  const item = orderItemSchema.safeParse(receipt).data;
  return item ? { item, price: priceToday, providerName, productName, validityDays } : null;
}

function sharesRecipient(item: OrderItem, receipt: Receipt): receipt is OrderReceipt {
  return (
    receipt.kind === 'order' &&
    receipt.category === item.category &&
    receipt.provider === item.provider &&
    receipt.recipient === (item.recipient ?? receipt.recipient)
  );
}

function isOrderFor(item: OrderItem, receipt: Receipt): boolean {
  return (
    sharesRecipient(item, receipt) &&
    receipt.productCode === item.productCode &&
    (!('amountKobo' in item) || receipt.amountKobo === item.amountKobo)
  );
}

/** Each delivered top-up among these transactions, once, ready to buy again. */
export function repeatsAmong(transactions: Receipt[]): Draft[] {
  const delivered = transactions.filter(({ status }) => status === 'success');
  return delivered.flatMap((receipt) => {
    const draft = repeatOf(receipt);
    return draft && delivered.find((other) => isOrderFor(draft.item, other)) === receipt ? [draft] : [];
  });
}

/** Lets Confirm ask before the PIN is typed. The server, which sees every order, has the last word. */
export function earlierOrderFor(item: OrderItem, transactions: Receipt[], now: number): Receipt | undefined {
  const isRecent = ({ createdAt }: Receipt): boolean => now - Date.parse(createdAt) < REPEAT_WINDOW_SECONDS * 1000;
  // A decoder's pending payment counts whatever bouquet it was for.
  const clashesWhileOpen = item.category === 'tv' ? sharesRecipient : isOrderFor;
  return transactions.find((receipt) =>
    isOpen(receipt)
      ? clashesWhileOpen(item, receipt)
      : receipt.status === 'success' && isRecent(receipt) && isOrderFor(item, receipt),
  );
}
