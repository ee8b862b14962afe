import { FUNDING_RANGE, type FundingSession } from '@shikena/domain/funding';
import type { Sending } from '../fakes/gateway/webhooks.ts';
import { gateway } from '../support/stack.ts';
import type { Dice } from './dice.ts';
import type { Shopper } from './market.ts';
import { ask, throughAnyOutage } from './phoneCalls.ts';

// On average a little less than is spent between two fundings, so that wallets keep running short.
const LARGEST_FUNDING_KOBO = 90_000_00;

async function payByCard(shopper: Shopper, amountKobo: number, sending: Sending, dice: Dice): Promise<void> {
  const word = await throughAnyOutage(() => ask<FundingSession>(shopper, 'start-funding', { amountKobo }));
  if ('refused' in word) return;
  const { reference } = word.answer.receipt;
  const [declinedFirst, givesUp] = [dice.chance(0.2), dice.chance(0.1)];
  if (declinedFirst) await gateway().pay(reference, { status: 'failed' });
  if (!givesUp) await gateway().pay(reference, sending);
}

export async function addMoney(shopper: Shopper, dice: Dice): Promise<void> {
  const amountKobo = dice.between(FUNDING_RANGE.minKobo, LARGEST_FUNDING_KOBO);
  const sending: Sending = {
    copies: dice.between(1, 4),
    atOnce: dice.chance(0.5),
    signature: dice.chance(0.05) ? 'bad' : undefined,
  };
  if (dice.chance(0.5)) await payByCard(shopper, amountKobo, sending, dice);
  else await gateway().transfer({ accountNumber: shopper.accountNumber, amountKobo, ...sending });
}
