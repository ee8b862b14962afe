import type { Category, Provider } from '../domain/catalogue.ts';
import type { ExamPin, LabelledToken } from '../domain/receipt.ts';
import type { AccountDetails, VerifyRequest } from '../domain/verification.ts';

export type VendorOrder = {
  requestId: string;
  category: Category;
  provider: string;
  productCode: string;
  recipient: string;
  quantity: number;
  amountKobo: number;
};

/** What a vendor has handed over so far. Tokens are bare digits. */
export type Goods = { token?: string; units?: string; extraTokens?: LabelledToken[]; pins?: ExamPin[] };

export type VendorAnswer =
  | ({ outcome: 'delivered'; vendorRef?: string } & Goods)
  /** The vendor has the order and is still working on it. */
  | ({ outcome: 'accepted'; vendorRef?: string } & Goods)
  /** `low_float` is our own balance with the vendor, never the customer's. `detail` is for agents alone. */
  | { outcome: 'failed'; reason: 'bad_recipient' | 'low_float' | 'declined'; vendorRef?: string; detail?: string }
  | { outcome: 'no_such_request' }
  /** A timeout, a broken connection or an answer outside the contract: the order may yet be delivered. */
  | { outcome: 'unknown'; detail: string };

export type VerifyAnswer = { outcome: 'found'; details: AccountDetails } | { outcome: 'not_found' | 'unavailable' };

export interface Vendor {
  /** Made once for each order, and stored with its debit. */
  newRequestId(): string;
  /** Called at most once for an order, since sending an id twice is not always safe. Never throws. */
  deliver(order: VendorOrder): Promise<VendorAnswer>;
  /** Never throws. */
  requery(requestId: string): Promise<VendorAnswer>;
  /** Never throws. */
  verify(request: VerifyRequest): Promise<VerifyAnswer>;
  catalogue(): Promise<(Provider & { category: Category })[]>;
}
