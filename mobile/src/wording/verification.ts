import { formatNairaShort } from '@shikena/domain/money';
import type { Verification } from '@shikena/domain/verification';
import { subscriptionFacts } from './decoders';
import { factsFrom, type Fact } from './facts';

export function verifiedFacts(verification: Verification): Fact[] {
  const { address, minimumKobo, saved } = verification;
  const ofMeter = factsFrom([
    ['Address', address],
    ['Least payment', minimumKobo ? formatNairaShort(minimumKobo) : undefined],
  ]);
  return [...ofMeter, ...subscriptionFacts(saved ?? verification)];
}
