import type { VendorOrder } from '../../../supabase/functions/_shared/partners/vendor.ts';
import type { OrderScript } from './script.ts';
import * as special from './specialNumbers.ts';

const FAILS: OrderScript = { outcome: 'failed' };
const NOBODY_THERE: OrderScript = { outcome: 'failed', reason: 'bad_recipient' };
const PENDING_THEN_SUCCESS: OrderScript = { outcome: 'pending', later: 'success' };

const BY_PHONE: Partial<Record<string, OrderScript>> = {
  [special.FAILING_PHONE]: FAILS,
  [special.PENDING_THEN_SUCCESS_PHONE]: PENDING_THEN_SUCCESS,
  [special.PENDING_THEN_FAILED_PHONE]: { outcome: 'pending', later: 'failed' },
  [special.PENDING_FOR_EVER_PHONE]: { outcome: 'pending' },
  [special.SLOW_PHONE]: { delayMs: special.SLOW_PHONE_SECONDS * 1000 },
};

const BY_DECODER: Partial<Record<special.DecoderCase, OrderScript>> = {
  unknown: NOBODY_THERE,
  providerDown: FAILS,
  paymentFails: FAILS,
  paymentPending: PENDING_THEN_SUCCESS,
};

const BY_METER: Partial<Record<special.MeterCase, OrderScript>> = {
  unknown: NOBODY_THERE,
  providerDown: FAILS,
  lateToken: { outcome: 'partial', later: 'success' },
};

/** What a special number does to an order, with no test steering it. */
export function specialScript({ category, provider, recipient }: VendorOrder): OrderScript | undefined {
  if (category === 'tv') return BY_DECODER[special.decoderCase(recipient)];
  if (category === 'electricity') return BY_METER[special.meterCase(recipient)];
  if (provider === 'jamb' && special.profileCase(recipient) === 'unknown') return NOBODY_THERE;
  return BY_PHONE[recipient];
}
