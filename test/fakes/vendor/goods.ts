import type { ExamPin } from '@shikena/domain/receipt';
import type { Goods, VendorOrder } from '../../../supabase/functions/_shared/partners/vendor.ts';
import { randomDigits } from '../randomDigits.ts';
import { seededChoice } from './seeded.ts';
import { meterCase } from './specialNumbers.ts';

const TOKEN_DIGITS = 20;
const KOBO_PER_KWH = 209_50;
const EXTRA_TOKEN_LABELS = ['Key change token 1', 'Key change token 2', 'Bonus token'];

export function makeGoods(order: VendorOrder): Goods {
  if (order.category === 'exam') return { pins: Array.from({ length: order.quantity }, () => examPin(order.provider)) };
  return order.category === 'electricity' && order.productCode !== 'postpaid' ? meterTokens(order) : {};
}

function examPin(provider: string): ExamPin {
  if (provider === 'waec') return { pin: randomDigits(12), serial: `WRN${randomDigits(9)}` };
  return { pin: randomDigits(provider === 'jamb' ? 16 : 12) };
}

function meterTokens({ recipient, amountKobo }: VendorOrder): Goods {
  const meter = meterCase(recipient);
  const credit: Goods = {
    token: meter === 'leadingZero' ? `0${randomDigits(TOKEN_DIGITS - 1)}` : randomDigits(TOKEN_DIGITS),
    units: `${(amountKobo / KOBO_PER_KWH).toFixed(1)} kWh`,
  };
  if (meter !== 'extraTokens') return credit;
  return { ...credit, extraTokens: EXTRA_TOKEN_LABELS.map((label) => ({ label, token: randomDigits(TOKEN_DIGITS) })) };
}

/** No token, and one PIN too few. */
export function partOf({ units, pins }: Goods): Goods {
  return { units, pins: pins?.slice(0, -1) };
}

export function asVendorsSpell(goods: Goods): Goods {
  return {
    ...goods,
    token: goods.token && spell(goods.token),
    extraTokens: goods.extraTokens?.map(({ label, token }) => ({ label, token: spell(token) })),
  };
}

function spell(token: string): string {
  return seededChoice(token, [`Token : ${token}`, token.replace(/\d{4}(?=\d)/g, '$&-')]);
}
