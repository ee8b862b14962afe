import type { CheckoutRequest, Webhook } from '../../../supabase/functions/_shared/partners/gatewayContract.ts';
import { KeptTable } from '../keptTable.ts';
import { randomDigits } from '../randomDigits.ts';
import type { Sending, Webhooks } from './webhooks.ts';

/** Money that really reached the gateway. Its status leaves `success` only if it was taken back afterwards. */
export type Payment = Omit<Extract<Webhook, { type: 'payment' }>, 'type'> & { feeKobo: number };

type Terms = Partial<Pick<Payment, 'status' | 'currency' | 'feeKobo'>> & Sending;
export type CardPayment = Terms & { amountKobo?: number };
export type BankTransfer = Terms & { accountNumber: string; amountKobo: number; reference?: string };

export type Payments = {
  checkouts: KeptTable<CheckoutRequest>;
  made: KeptTable<Payment>;
  pay(reference: string, payment?: CardPayment): Promise<number[]>;
  transfer(transfer: BankTransfer): Promise<number[]>;
};

export function openPayments(webhooks: Webhooks, stateFile?: string): Payments {
  const checkouts = new KeptTable<CheckoutRequest>('checkouts', stateFile);
  const made = new KeptTable<Payment>('payments', stateFile);

  function announce(facts: Omit<Payment, keyof Terms>, terms: Terms): Promise<number[]> {
    const { status = 'success', currency = 'NGN', feeKobo = 0, ...sending } = terms;
    const payment: Payment = { ...facts, status, currency, feeKobo };
    const real = made.get(payment.reference) ?? (status === 'success' ? payment : undefined);
    if (real && !sending.signature) made.save(real.reference, { ...real, status });
    return webhooks.send(JSON.stringify({ type: 'payment', ...payment } satisfies Webhook), sending);
  }

  return {
    checkouts,
    made,
    pay(reference, { amountKobo = checkouts.get(reference)?.amountKobo, ...terms } = {}) {
      if (amountKobo === undefined) throw new Error(`No checkout was started for ${reference}, so give an amount.`);
      return announce({ reference, channel: 'card', amountKobo }, terms);
    },
    transfer({ accountNumber, amountKobo, reference = `TRF${randomDigits(16)}`, ...terms }) {
      return announce({ reference, channel: 'transfer', amountKobo, accountNumber }, terms);
    },
  };
}
