import { randomUUID } from 'node:crypto';
import type { Category } from '@shikena/domain/catalogue';
import { AIRTIME_RANGE, ELECTRICITY_RANGE, orderItemSchema, type OrderRequest } from '@shikena/domain/order';
import type { Verification } from '@shikena/domain/verification';
import { meterNumber } from '../fakes/vendor/specialNumbers.ts';
import type { Customer } from '../support/customer.ts';
import { phoneFrom, type Dice } from './dice.ts';
import type { Aisle } from './market.ts';
import { ask, throughAnyOutage } from './phoneCalls.ts';

const ORDINARY_ENDING = meterNumber('ordinary').slice(-4);
const EXTRA_TOKENS_ENDING = meterNumber('extraTokens').slice(-4);

function recipientFor(category: Category, dice: Dice): string {
  if (category === 'airtime' || category === 'data') return phoneFrom(dice);
  const ending = category === 'electricity' && dice.chance(0.2) ? EXTRA_TOKENS_ENDING : ORDINARY_ENDING;
  return dice.between(100_000, 999_999) + ending;
}

function typedAmount(category: Category, dice: Dice): number {
  const { minKobo } = category === 'airtime' ? AIRTIME_RANGE : ELECTRICITY_RANGE;
  return dice.between(minKobo, 10 * minKobo);
}

/** Any product on sale, verified if it must be, as Confirm would send it. Nothing if Verify refused. */
export async function fillBasket(customer: Customer, aisles: Aisle[], dice: Dice): Promise<OrderRequest | undefined> {
  const { category, providers, feeKobo } = dice.pick(aisles);
  const provider = dice.pick(providers);
  const product = dice.pick(provider.products);
  const named = { category, provider: provider.code, productCode: product.code };
  const recipient = category === 'exam' && !product.needsVerification ? undefined : recipientFor(category, dice);

  let verification: Verification | undefined;
  if (product.needsVerification) {
    const request = { ...named, number: recipient };
    const word = await throughAnyOutage(() => ask<Verification>(customer, 'verify-number', request));
    if ('refused' in word) return undefined;
    verification = word.answer;
  }

  const quantity = dice.between(1, Math.min(product.maxQuantity ?? 1, 3));
  const listedKobo = product.pricing === 'renewal' ? verification?.renewalKobo : product.priceKobo;
  const amountKobo = quantity * (listedKobo ?? typedAmount(category, dice));
  return {
    idempotencyKey: randomUUID(),
    // The schema drops whatever this category does not send.
    item: orderItemSchema.parse({ ...named, recipient, quantity, amountKobo, verificationId: verification?.id }),
    totalKobo: amountKobo + feeKobo,
    pinDigest: customer.pinDigest(),
    repeatConfirmed: dice.chance(0.5),
  };
}
