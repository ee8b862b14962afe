import type { Draft } from '@shikena/domain/draft';
import { totalOf } from '@shikena/domain/order';
import { Explained, Refused, type Refusal } from '@shikena/domain/refusal';
import { catalogueQuery } from '../api/catalogue';
import { amendHome, reloadHome } from '../api/home';
import { createOrder, outcomeQuery, type Outcome } from '../api/orders';
import { queryClient } from '../api/queryClient';
import { verifyAfresh } from '../api/verification';
import { notePinLock, notePinTriesLeft } from '../stores/pinAttempts';
import { forgetUnfinished, keepUnfinished } from '../stores/unfinishedPurchases';

type Attempt = { key: string; draft: Draft; pinDigest: string; repeatConfirmed: boolean };

/** A refusal often shows that something the phone had kept is out of date. */
function learnFrom(refusal: Refusal, draft: Draft): void {
  switch (refusal.code) {
    case 'wrong_pin':
      return notePinTriesLeft(refusal.details.triesLeft);
    case 'pin_locked':
      return notePinLock(refusal.details.lockedUntil);
    case 'insufficient_balance':
      notePinTriesLeft(null);
      return amendHome(() => refusal.details);
    case 'repeat_purchase':
      return notePinTriesLeft(null);
    case 'verification_required':
      notePinTriesLeft(null);
      return void verifyAfresh();
    case 'price_changed':
    case 'product_unavailable':
      notePinTriesLeft(null);
      void queryClient.invalidateQueries({ queryKey: catalogueQuery(draft.item.category).queryKey });
      return void reloadHome();
  }
}

/** Ends only on the server's word: an order, a refusal, or "not charged". A lost reply is never taken for any of them. */
export async function sendPurchase({ key, draft, pinDigest, repeatConfirmed }: Attempt): Promise<Outcome> {
  // First, so that the next launch can find the order if the app dies from here on.
  await keepUnfinished({ key, draft }).catch(() => {
    throw new Explained('This phone could not save this order. Free some space, then try again. You were not charged.');
  });
  try {
    const { item, price } = draft;
    const receipt = await createOrder({
      idempotencyKey: key,
      item,
      totalKobo: totalOf(price),
      pinDigest,
      repeatConfirmed,
    });
    notePinTriesLeft(null);
    return receipt;
  } catch (error) {
    if (!(error instanceof Refused)) return queryClient.fetchQuery(outcomeQuery(key));
    forgetUnfinished(key);
    learnFrom(error.refusal, draft);
    throw error;
  }
}
