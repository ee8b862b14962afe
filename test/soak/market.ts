import { CATEGORIES, type Category, type Provider } from '@shikena/domain/catalogue';
import type { ReadyAccount } from '../fakes/gateway/accounts.ts';
import { accepted } from '../support/client.ts';
import { newCustomer, type Customer } from '../support/customer.ts';
import { sql } from '../support/sql.ts';
import { diceFor, phoneFrom, type Dice } from './dice.ts';
import type { SoakSettings } from './settings.ts';
import { fewAtATime } from './sideBySide.ts';

export type Shopper = Customer & { accountNumber: string };
export type Aisle = { category: Category; providers: Provider[]; feeKobo: number };
export type Market = { shoppers: Shopper[]; aisles: Aisle[] };

// Enough wallets to stay mostly inside the rate limits, and few enough that clients meet in one.
const ORDERS_PER_WALLET = 40;
const FEWEST_WALLETS = 16;
const MOST_WALLETS = 250;

async function newShopper(dice: Dice): Promise<Shopper> {
  const customer = await newCustomer({ phone: phoneFrom(dice), balanceKobo: dice.between(1_000_00, 100_000_00) });
  const { accountNumber } = accepted(await customer.call<ReadyAccount>('transfer-account'));
  return { ...customer, accountNumber };
}

export async function openMarket({ seed, orders }: SoakSettings): Promise<Market> {
  // With no fee anywhere, a refund that forgot it would pass.
  await sql(`update fees set fee_kobo = $1 where category in ('tv', 'electricity')`, [107_50]);

  const wallets = Math.min(Math.max(Math.ceil(orders / ORDERS_PER_WALLET), FEWEST_WALLETS), MOST_WALLETS);
  const shoppers = await fewAtATime(wallets, (index) => newShopper(diceFor(`${seed} wallet ${index}`)));
  const [anyone] = shoppers as [Shopper];
  const { feesKobo } = await anyone.home();
  const aisles = CATEGORIES.map(async (category) => ({
    category,
    providers: await anyone.catalogue(category),
    feeKobo: feesKobo[category],
  }));
  return { shoppers, aisles: await Promise.all(aisles) };
}
