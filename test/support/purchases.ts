import type { Category } from '@shikena/domain/catalogue';
import type { OrderItem, OrderRequest } from '@shikena/domain/order';
import type { OrderReceipt } from '@shikena/domain/receipt';
import type { Verification } from '@shikena/domain/verification';
import type { OrderScript } from '../fakes/vendor/control.ts';
import { decoderNumber, meterNumber, profileCode } from '../fakes/vendor/specialNumbers.ts';
import { accepted } from './client.ts';
import type { Customer, OrderReply } from './customer.ts';
import { randomPhone } from './random.ts';
import { vendor } from './stack.ts';

type Sample = { item: OrderItem & { recipient: string }; totalKobo: number };

/** One ordinary purchase of each category from the vendor fake's catalogue, for a new recipient each time. */
export const SAMPLE_PURCHASES: Record<Category, () => Sample> = {
  airtime: () => ({
    item: {
      category: 'airtime',
      provider: 'mtn',
      productCode: 'airtime',
      recipient: randomPhone(),
      amountKobo: 800_00,
    },
    totalKobo: 800_00,
  }),
  data: () => ({
    item: { category: 'data', provider: 'mtn', productCode: '1.5gb-weekly', recipient: randomPhone() },
    totalKobo: 1_000_00,
  }),
  tv: () => ({
    item: { category: 'tv', provider: 'dstv', productCode: 'padi', recipient: decoderNumber(), quantity: 1 },
    totalKobo: 4_400_00,
  }),
  electricity: () => ({
    item: {
      category: 'electricity',
      provider: 'ikeja',
      productCode: 'prepaid',
      recipient: meterNumber(),
      amountKobo: 2_000_00,
    },
    totalKobo: 2_000_00,
  }),
  exam: () => ({
    item: { category: 'exam', provider: 'jamb', productCode: 'utme', recipient: profileCode(), quantity: 1 },
    totalKobo: 7_200_00,
  }),
};

export const VERIFIED_CATEGORIES: Category[] = ['tv', 'electricity', 'exam'];

/** A purchase as it stands when Confirm opens: verified, priced, and with its key made. */
type ReadyPurchase = Sample & {
  key: string;
  /** Sends the same request each time, but for what is overridden. */
  send(overrides?: Partial<OrderRequest>): Promise<OrderReply>;
};

export async function verified<Item extends OrderItem>(customer: Customer, item: Item): Promise<Item> {
  if (!VERIFIED_CATEGORIES.includes(item.category)) return item;
  const { id } = accepted(await customer.call<Verification>('verify-number', { ...item, number: item.recipient }));
  return { ...item, verificationId: id };
}

/** `script` decides what the vendor will do with this purchase's recipient. */
export async function readyPurchase(
  customer: Customer,
  category: Category,
  script?: OrderScript,
): Promise<ReadyPurchase> {
  const { item: unverified, totalKobo } = SAMPLE_PURCHASES[category]();
  const item = await verified(customer, unverified);
  const key = crypto.randomUUID();
  if (script) await vendor().script(item.recipient, script);
  return {
    item,
    totalKobo,
    key,
    send: (overrides) => customer.order(item, totalKobo, { idempotencyKey: key, ...overrides }),
  };
}

export async function buySample(customer: Customer, category: Category, script?: OrderScript): Promise<OrderReceipt> {
  const purchase = await readyPurchase(customer, category, script);
  return accepted(await purchase.send()).receipt;
}
