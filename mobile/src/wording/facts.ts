import type { Purchase } from '@shikena/domain/draft';
import { formatMeterToken } from '@shikena/domain/meterToken';
import { formatNaira } from '@shikena/domain/money';
import { totalOf } from '@shikena/domain/order';
import type { Receipt } from '@shikena/domain/receipt';
import { dateText, timeText } from './dates';
import { purchaseTitle, SERVICE_WORDS } from './purchases';
import { statusOf } from './statuses';

/** `sum` marks the line that adds up those above it. */
export type Fact = { label: string; value: string; sum?: true };

/** Facts with no value are left out. */
export function factsFrom(rows: [label: string, value: string | undefined][]): Fact[] {
  return rows.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** `savedName` is what the user's own contacts call the recipient, who is always the first detail. */
export function purchaseFacts(purchase: Purchase, savedName?: string): Fact[] {
  const details = SERVICE_WORDS[purchase.category].details(purchase);
  return [
    ...factsFrom([...details.slice(0, 1), ['Saved as', savedName], ...details.slice(1)]),
    { label: 'Amount', value: formatNaira(purchase.amountKobo) },
    { label: 'Fee', value: formatNaira(purchase.feeKobo) },
    { label: 'Total', value: formatNaira(totalOf(purchase)), sum: true },
  ];
}

export function receiptFacts(receipt: Receipt, savedName?: string): Fact[] {
  return [
    { label: 'Status', value: statusOf(receipt).word },
    { label: 'Reference', value: receipt.reference },
    { label: 'Date', value: `${dateText(receipt.createdAt)}, ${timeText(receipt.createdAt)}` },
    ...(receipt.kind === 'order'
      ? [{ label: 'Item', value: purchaseTitle(receipt) }, ...purchaseFacts(receipt, savedName)]
      : [
          { label: 'Item', value: 'Wallet funding' },
          { label: 'Paid by', value: receipt.channel === 'card' ? 'Card' : 'Bank transfer' },
          { label: 'Amount', value: formatNaira(receipt.amountKobo), sum: true as const },
        ]),
  ];
}

/** What a shared receipt says. It is built from the server's receipt alone: no balance, and no saved name. */
export function sharedFacts(receipt: Receipt): Fact[] {
  if (receipt.kind === 'funding') return receiptFacts(receipt);
  const { token, units, extraTokens = [], pins = [] } = receipt;
  return [
    ...factsFrom([
      ['Token', token && formatMeterToken(token)],
      ['Units', units],
    ]),
    ...extraTokens.map((extra) => ({ label: extra.label, value: formatMeterToken(extra.token) })),
    ...pins.flatMap(({ pin, serial }, index) =>
      factsFrom([
        [`PIN ${index + 1}`, pin],
        [`Serial ${index + 1}`, serial],
      ]),
    ),
    ...receiptFacts(receipt),
  ];
}

export function sharedText(receipt: Receipt): string {
  return ['Shikena receipt', ...sharedFacts(receipt).map(({ label, value }) => `${label}: ${value}`)].join('\n');
}
