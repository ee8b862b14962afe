import { brokenAmong, type Evidence } from './evidence.ts';

/** Holds our credits against the money that really reached the gateway. */
export function paymentViolations({ credits, payments, payers }: Evidence): string[] {
  const paid = new Set<string | null>(payments.map(({ reference }) => reference));

  const ofPayments = payments.flatMap(({ reference, amountKobo, accountNumber }) => {
    const own = credits.filter((credit) => credit.reference === reference);
    const payer = payers.get(accountNumber ?? reference);
    return brokenAmong(reference, {
      'a payment is credited exactly once': own.length === 1,
      'a payment is credited at its amount': own.every((credit) => credit.amountKobo === amountKobo),
      'a payment is credited to its payer': own.every(({ userId }) => userId === payer),
    });
  });
  const ofCredits = credits.flatMap(({ id, reference }) =>
    brokenAmong(`ledger entry ${id}`, { 'nothing but a payment is credited': paid.has(reference) }),
  );
  return [...ofPayments, ...ofCredits];
}
