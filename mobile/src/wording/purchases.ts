import type { Category } from '@shikena/domain/catalogue';
import type { Purchase } from '@shikena/domain/draft';
import { formatPhone, parsePhone } from '@shikena/domain/phone';
import type { Receipt } from '@shikena/domain/receipt';
import { counted } from './counted';

type Row = [label: string, value: string | undefined];

type ServiceWords = {
  title(purchase: Purchase): string;
  /** What sets this service's purchases apart, on Confirm and on the receipt. */
  details(purchase: Purchase): Row[];
  delivered: string;
  /** What to do once it is delivered. */
  advice?(purchase: Purchase): string;
};

function withProvider({ providerName, productName }: Purchase): string {
  return productName.startsWith(providerName) ? productName : `${providerName} ${productName}`;
}

function periodText({ validityDays, quantity }: Purchase): string {
  if (!validityDays) return counted(quantity, 'billing period');
  if (validityDays < 28) return counted(validityDays * quantity, 'day');
  return counted(Math.round(validityDays / 30) * quantity, 'month');
}

export const SERVICE_WORDS: Record<Category, ServiceWords> = {
  airtime: {
    title: ({ providerName }) => `${providerName} airtime`,
    details: (purchase) => [['Phone number', recipientText(purchase)]],
    delivered: 'Airtime delivered',
  },
  data: {
    title: withProvider,
    details: (purchase) => [
      ['Phone number', recipientText(purchase)],
      ['Valid for', purchase.validityDays ? counted(purchase.validityDays, 'day') : undefined],
    ],
    delivered: 'Data delivered',
  },
  tv: {
    title: withProvider,
    details: (purchase) => [
      ['Smartcard', purchase.recipient],
      ['Name', purchase.customerName],
      ['Period', periodText(purchase)],
    ],
    delivered: 'Subscription paid',
    advice: ({ providerName }) =>
      `Keep the decoder on until the picture returns. No picture after 15 minutes? Unplug it for a minute, then ask ${providerName} to reset your smartcard. Do not pay again.`,
  },
  electricity: {
    title: ({ providerName, productName }) => `${providerName} ${productName.toLowerCase()}`,
    details: ({ recipient, customerName }) => [
      ['Meter', recipient],
      ['Name', customerName],
    ],
    delivered: 'Electricity paid',
  },
  exam: {
    title: withProvider,
    details: (purchase) => [
      ['Profile code', recipientText(purchase)],
      ['Name', purchase.customerName],
      ['Quantity', counted(purchase.quantity, 'PIN')],
    ],
    delivered: 'Exam PINs ready',
  },
};

export function purchaseTitle(purchase: Purchase): string {
  return SERVICE_WORDS[purchase.category].title(purchase);
}

export function transactionTitle(receipt: Receipt): string {
  return receipt.kind === 'order' ? purchaseTitle(receipt) : 'Wallet funding';
}

/** Who or what it is for. An exam PIN filed under its buyer's phone number is for no one in particular. */
export function recipientText({ category, recipient }: Purchase): string | undefined {
  if (!recipient || (category === 'exam' && recipient.length === 11 && parsePhone(recipient).ok)) return undefined;
  return category === 'airtime' || category === 'data' ? formatPhone(recipient) : recipient;
}
