import type { Product } from '@shikena/domain/catalogue';
import type { AccountDetails } from '@shikena/domain/verification';
import { lagosDate } from '../../../supabase/functions/_shared/partners/lagosClock.ts';
import type { VendorOrder } from '../../../supabase/functions/_shared/partners/vendor.ts';
import { KeptTable } from '../keptTable.ts';
import type { Shelf } from './catalogue/shelf.ts';
import { PERIOD_DAYS, USUAL_TV_CODES } from './catalogue/tv.ts';
import { sampleName } from './sampleCustomers.ts';
import { decoderCase, type DecoderCase } from './specialNumbers.ts';

/** Null takes a detail away. */
export type DecoderChanges = { [Detail in keyof AccountDetails]?: AccountDetails[Detail] | null };

export type Decoders = {
  find(provider: string, number: string): AccountDetails;
  change(provider: string, number: string, changes: DecoderChanges): void;
  pay(order: VendorOrder): void;
};

const DAY_MS = 24 * 60 * 60 * 1000;
const PRICE_LOCK_SAVING_KOBO = 650_00;

function daysAfter(day: string, days: number): string {
  return lagosDate(Date.parse(day) + days * DAY_MS);
}

function subscribedTo(product: Product | undefined): AccountDetails {
  return { bouquet: product?.name, productCode: product?.code, renewalKobo: product?.priceKobo };
}

export function openDecoders(shelf: Shelf, stateFile?: string): Decoders {
  const decoders = new KeptTable<AccountDetails>('decoders', stateFile);

  function firstSeen(provider: string, number: string): AccountDetails {
    const name = decoderCase(number);
    const today = lagosDate(Date.now());
    const productCode = USUAL_TV_CODES[provider]?.[name === 'withAddOn' ? 'withAddOn' : 'plain'];
    const subscription = subscribedTo(shelf.find('tv', provider, productCode));
    const peculiarities: Partial<Record<DecoderCase, AccountDetails>> = {
      nearlyDue: { dueDate: daysAfter(today, 2) },
      expired: { status: 'expired', dueDate: daysAfter(today, -10) },
      suspended: { status: 'suspended', dueDate: daysAfter(today, -90) },
      nameless: { customerName: undefined },
      noRenewalAmount: { renewalKobo: undefined },
      priceLocked: { renewalKobo: subscription.renewalKobo && subscription.renewalKobo - PRICE_LOCK_SAVING_KOBO },
    };
    const ordinary: AccountDetails = {
      customerName: sampleName(number),
      status: 'active',
      dueDate: daysAfter(today, 20),
    };
    return { ...ordinary, ...subscription, ...peculiarities[name] };
  }

  // Kept from the first sight of it, so that its due date draws nearer as days pass.
  function find(provider: string, number: string): AccountDetails {
    const key = `${provider} ${number}`;
    return decoders.get(key) ?? decoders.save(key, firstSeen(provider, number));
  }

  function change(provider: string, number: string, changes: DecoderChanges): void {
    const details = Object.entries({ ...find(provider, number), ...changes }).filter(([, value]) => value !== null);
    decoders.save(`${provider} ${number}`, Object.fromEntries(details));
  }

  function pay({ provider, recipient, productCode, quantity, amountKobo }: VendorOrder): void {
    const decoder = find(provider, recipient);
    const bought = shelf.find('tv', provider, productCode);
    const paidFor = bought?.pricing === 'fixed' ? { ...decoder, ...subscribedTo(bought) } : decoder;
    // Providers take an underpayment, and leave the decoder as it was.
    if (amountKobo < (paidFor.renewalKobo ?? 0) * quantity) return;

    const today = lagosDate(Date.now());
    const start = decoder.dueDate && decoder.dueDate > today ? decoder.dueDate : today;
    const days = shelf.find('tv', provider, paidFor.productCode)?.validityDays ?? PERIOD_DAYS.month;
    change(provider, recipient, { ...paidFor, status: 'active', dueDate: daysAfter(start, days * quantity) });
  }

  return { find, change, pay };
}
