import type { VendorAnswer } from '../../../supabase/functions/_shared/partners/vendor.ts';
import type { WireFault } from '../wireFaults.ts';

export type FailureReason = Extract<VendorAnswer, { outcome: 'failed' }>['reason'];

/** What has really become of an order, whatever the vendor says about it. */
export type TrueOutcome =
  | 'success'
  /** Called delivered, but with no meter token yet, or one exam PIN short. */
  | 'partial'
  | 'pending'
  | 'failed'
  /** Never reached the vendor's books, so a re-query says that there is no such request. */
  | 'unrecorded'
  /** Acknowledged as pending, and denied at every re-query. */
  | 'forgotten';

/** What the vendor says about an order. None of these changes its true outcome. */
export type Reply =
  | 'truth'
  /** The truth as it stood when the call arrived, kept back until `release`. */
  | 'hold'
  | 'pending'
  | 'no_such_request'
  | 'duplicate_request'
  | 'unknown_status'
  /** A well-formed failure, but of some other order. */
  | 'wrong_request'
  | WireFault;

export type OrderScript = {
  /** `success` unless given. */
  outcome?: TrueOutcome;
  /** Why it fails, now or later. `declined` unless given. */
  reason?: FailureReason;
  /** The answer to the order itself: `truth` unless given, or `reset` for an unrecorded order. */
  reply?: Reply;
  delayMs?: number;
  /** What it becomes at re-query number `atRequery`, which is 1 unless given. */
  later?: TrueOutcome;
  atRequery?: number;
  /** The answers to each order's re-queries, in turn. The last one repeats. Deno asks again at once after a `reset`. */
  requeries?: Reply[];
};

export type VerifyScript = { delayMs?: number; down?: boolean; fault?: WireFault };
