import { useNavigation } from '@react-navigation/native';
import { earlierOrderFor, type Draft } from '@shikena/domain/draft';
import type { HomeSummary } from '@shikena/domain/home';
import { totalOf } from '@shikena/domain/order';
import { isOpen } from '@shikena/domain/receipt';
import { Refused, type Refusal, type RefusalCode } from '@shikena/domain/refusal';
import { useIsFetching, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { reloadHome } from '../api/home';
import { outcomeQuery } from '../api/orders';
import { pinDigestOf } from '../api/pin';
import { randomId } from '../device/randomId';
import type { Navigation } from '../navigation/routes';
import { usePinAttempts } from '../stores/pinAttempts';
import { forgetUnfinished } from '../stores/unfinishedPurchases';
import { sendPurchase } from './sendPurchase';
import { useNow } from './useNow';

/** After these, typing the PIN again cannot help. */
const DEAD_ENDS: RefusalCode[] = [
  'account_closing',
  'spending_paused',
  'spending_capped',
  'product_unavailable',
  'verification_required',
  'invalid_request',
  'key_closed',
  'key_conflict',
];

export type Checkout = {
  /** At the server's latest price. */
  draft: Draft;
  progress: 'sending' | 'checking' | null;
  /** What stands in the keypad's place: a refusal that the server gave, or would give. */
  obstacle: Refusal | null;
  /** Why the last attempt came to nothing. */
  setback: Error | 'not_charged' | null;
  confirmRepeat(): void;
  pay(pin: string): void;
};

/** Spares the user typing a PIN only to be refused. */
function foreseenRefusal(draft: Draft, home: HomeSummary, lockedUntil: string | null, now: number): Refused | null {
  const { profile, balanceKobo, transactions } = home;
  if (profile.status !== 'active') return new Refused({ code: 'account_closing' });
  if (lockedUntil && Date.parse(lockedUntil) > now)
    return new Refused({ code: 'pin_locked', details: { lockedUntil } });
  const cap = profile.spendingCap;
  if (cap && Date.parse(cap.until) > now && cap.leftKobo < totalOf(draft.price))
    return new Refused({ code: 'spending_capped', details: cap });
  if (balanceKobo < totalOf(draft.price))
    return new Refused({ code: 'insufficient_balance', details: { balanceKobo } });
  const earlier = earlierOrderFor(draft.item, transactions, now);
  return earlier
    ? new Refused({ code: 'repeat_purchase', details: { boughtAt: earlier.createdAt, pending: isOpen(earlier) } })
    : null;
}

export function useCheckout(opened: Draft, home: HomeSummary): Checkout {
  const navigation = useNavigation<Navigation>();
  const [key, setKey] = useState(randomId);
  const [draft, setDraft] = useState(opened);
  const [repeatConfirmed, setRepeatConfirmed] = useState(false);
  const payment = useMutation({
    mutationFn: sendPurchase,
    onSuccess() {
      // An order's reply does not say how much of a cap is left.
      if (home.profile.spendingCap) void reloadHome();
    },
  });
  const checking = useIsFetching({ queryKey: outcomeQuery(key).queryKey }) > 0;

  const lockedUntil = usePinAttempts((attempts) => attempts.lockedUntil);
  const foreseen = foreseenRefusal(draft, home, lockedUntil, useNow(10_000))?.refusal;
  const refused = payment.error instanceof Refused ? payment.error.refusal : undefined;
  const refusal = refused && [...DEAD_ENDS, 'repeat_purchase'].includes(refused.code) ? refused : foreseen;

  // A kept balance, lock or cap may be out of date, and must not be what stops a purchase.
  const stoppedByMemory = !!foreseen && foreseen.code !== 'repeat_purchase' && payment.isIdle;
  useEffect(() => {
    if (stoppedByMemory) void reloadHome();
  }, [stoppedByMemory]);

  function pay(pin: string): void {
    payment.mutate(
      { key, draft, pinDigest: pinDigestOf(pin, home.profile.pinSalt), repeatConfirmed },
      {
        // These run only while Confirm is still open. Otherwise Home shows the outcome.
        onSuccess(outcome) {
          forgetUnfinished(key);
          if (outcome === 'not_charged') return setKey(randomId());
          // The forms and this Confirm leave the stack, so Back cannot return to a paid order.
          const tabs = navigation
            .getState()
            .routes.slice(0, 1)
            .map(({ key: routeKey, name }) => ({ key: routeKey, name }));
          navigation.reset({
            index: 1,
            routes: [...tabs, { name: 'Receipt', params: { id: outcome.id, justPaid: true } }],
          });
        },
        onError(error) {
          if (error instanceof Refused && error.refusal.code === 'price_changed') {
            setDraft({ ...draft, price: error.refusal.details });
          }
        },
      },
    );
  }

  const underWay = payment.isPending || (payment.isSuccess && payment.data !== 'not_charged');
  return {
    draft,
    progress: underWay ? (checking ? 'checking' : 'sending') : null,
    obstacle: refusal && !(refusal.code === 'repeat_purchase' && repeatConfirmed) ? refusal : null,
    setback: payment.data === 'not_charged' ? payment.data : payment.error,
    confirmRepeat() {
      setRepeatConfirmed(true);
      payment.reset();
    },
    pay,
  };
}
