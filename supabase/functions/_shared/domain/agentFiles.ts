import type { ExamPin, Receipt } from './receipt.ts';
import type { Ticket, TicketThread } from './ticket.ts';

export type AgentAction = {
  deed: 'paused' | 'resumed' | 'credited' | 'closed' | 'refunded';
  /** Absent once the agent's own account has been removed. */
  agentName?: string;
  note?: string;
  at: string;
};

/** A removed customer has no name, email or phone. */
export type CustomerFile = {
  id: string;
  fullName?: string;
  email?: string;
  phone?: string;
  status: 'active' | 'deletion_requested' | 'deleted';
  balanceKobo: number;
  spendingPaused: boolean;
  /** The latest pause or resumption. */
  lastAction?: AgentAction;
};

/** Here `createdAt` is when the ticket joined its queue, which is what the queue is ordered by. */
export type QueuedTicket = Ticket & { customer: CustomerFile };

export type TicketFile = TicketThread & {
  customer: CustomerFile;
  /** Who wrote each reply, by message id. Customers are not told. */
  agentNames: Partial<Record<string, string>>;
  closing?: AgentAction;
};

export type ReportedPayment = { amountKobo: number; currency: string; accountNumber?: string };

type Trouble =
  | { kind: 'order_unanswered' | 'delivered_after_refund' | 'failed_after_delivery' | 'low_float' | 'account_reused' }
  | { kind: 'payment_mismatch' | 'payment_unknown' | 'payment_reversed'; details: ReportedPayment }
  | { kind: 'webhook_unreadable'; details: { body: string } }
  | { kind: 'balance_at_deletion'; details: { balanceKobo: number } };

export type AttentionItem = Trouble & {
  id: string;
  /** A reference, as a rule. The day for `low_float`, and the account number for `account_reused`. */
  subject: string;
  createdAt: string;
  creditable: boolean;
  customer?: CustomerFile;
  transaction?: Receipt;
  closedAt?: string;
  /** Absent where settling the order closed the item. */
  closing?: AgentAction;
};

export type OwnedTransaction = Receipt & { customer: CustomerFile };

export type LedgerEntry = {
  id: number;
  kind: 'funding' | 'purchase' | 'refund';
  amountKobo: number;
  createdAt: string;
};

export type TransactionFile = {
  transaction: OwnedTransaction;
  ledger: LedgerEntry[];
  attention: AttentionItem[];
  vendorRef?: string;
  delivery?: { requestId: string; vendorDetail?: string };
  maskedPins?: ExamPin[];
  refund?: AgentAction;
};
