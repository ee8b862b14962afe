import { setTimeout as sleep } from 'node:timers/promises';
import type { Dice } from './dice.ts';
import type { Purchase } from './purchase.ts';
import { sideBySide } from './sideBySide.ts';

type Habit = (purchase: Purchase, dice: Dice) => Promise<unknown>;

const AWKWARD_SHARE = 0.5;

/** From 1 ms to a second, so that on any machine some land before the debit, some after it and some after the reply. */
function anyMoment(dice: Dice): number {
  return 2 ** dice.between(0, 10);
}

const AWKWARD_HABITS: Record<string, Habit> = {
  doubleTap: (purchase, dice) => sideBySide(dice.between(2, 4), () => purchase.send()),
  replay: (purchase) => purchase.send().then(() => purchase.send()),
  hangUp: (purchase, dice) => purchase.send({ hangUpAfterMs: anyMoment(dice) }),
  lookUpInFlight: (purchase, dice) =>
    Promise.all([purchase.send(), sleep(anyMoment(dice)).then(() => purchase.lookUp())]),
  async copyArrivesLate(purchase, dice) {
    await purchase.send({ hangUpAfterMs: anyMoment(dice) });
    await purchase.lookUp();
    await purchase.send();
  },
  async mistakeFirst(purchase, dice) {
    const { customer, request } = purchase;
    await purchase.send(
      dice.chance(0.5) ? { pinDigest: customer.pinDigest('1357') } : { totalKobo: request.totalKobo - 1 },
    );
    if (dice.chance(0.5)) await purchase.send();
  },
};

export async function buy(purchase: Purchase, dice: Dice): Promise<void> {
  await (dice.chance(AWKWARD_SHARE) ? dice.pick(Object.values(AWKWARD_HABITS))(purchase, dice) : purchase.send());
  if (purchase.lostReplies > 0) await purchase.lookUp();
}
