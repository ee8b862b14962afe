import type { Identity, TransferAccount } from '../domain/funding.ts';

export type GatewayCustomer = { id: string; fullName: string; email: string; phone: string };

export type GatewayEvent =
  | {
      type: 'payment';
      /** Our funding's reference for a card; the gateway's own for a transfer. */
      reference: string;
      status: 'success' | 'failed' | 'charged_back';
      channel: 'card' | 'transfer';
      /** What the customer paid, before any fee that the gateway keeps. */
      amountKobo: number;
      currency: string;
      /** The dedicated account that a transfer reached. */
      accountNumber?: string;
    }
  | { type: 'account'; customerId: string; account: TransferAccount }
  /** Signed, but about something that we do not act on. */
  | { type: 'other' }
  /** Signed, but outside the contract. It may be money, so it is kept for an agent. */
  | { type: 'unreadable'; body: string };

export interface Gateway {
  /** Throws if the gateway is slow or refuses. */
  startCheckout(funding: { reference: string; amountKobo: number; email: string }): Promise<{ checkoutUrl: string }>;
  /** Issues the customer's dedicated account, or reports on the one already asked for. Throws as above. */
  transferAccount(customer: GatewayCustomer, identity?: Identity): Promise<TransferAccount>;
  /** Null unless the signature matches the raw body. */
  readWebhook(rawBody: Uint8Array<ArrayBuffer>, headers: Headers): Promise<GatewayEvent | null>;
}
