import { fillBasket } from './baskets.ts';
import { buy } from './buyingHabits.ts';
import { diceFor, type Dice } from './dice.ts';
import { addMoney } from './fundingHabits.ts';
import type { Market } from './market.ts';
import { Purchase } from './purchase.ts';
import type { SoakSettings } from './settings.ts';
import { sideBySide } from './sideBySide.ts';

const FUNDING_SHARE = 0.15;
// A healthy run needs under two steps an order, and a small part of this time.
const MOST_STEPS_PER_ORDER = 20;
const MOST_MS_PER_ORDER = 1_000;
const MOST_MS_OF_OUTAGES = 600_000;

/** Clients that buy and fund side by side until the wanted number of orders exists. */
export class Crowd {
  readonly purchases: Purchase[] = [];
  ordersPlaced = 0;
  dispersed = false;
  private ordersUnderWay = 0;
  private readonly market: Market;

  constructor(market: Market) {
    this.market = market;
  }

  async shop({ seed, orders, clients }: SoakSettings): Promise<void> {
    const deadline = Date.now() + MOST_MS_OF_OUTAGES + orders * MOST_MS_PER_ORDER;
    let steps = 0;
    await sideBySide(clients, async () => {
      while (!this.dispersed && this.ordersPlaced + this.ordersUnderWay < orders) {
        steps += 1;
        if (steps > orders * MOST_STEPS_PER_ORDER || Date.now() > deadline) {
          throw new Error(`Gave up after ${steps} steps, with ${this.ordersPlaced} of ${orders} orders placed.`);
        }
        await this.takeStep(diceFor(`${seed} step ${steps}`));
      }
    }).finally(() => (this.dispersed = true));
  }

  private async takeStep(dice: Dice): Promise<void> {
    const shopper = dice.pick(this.market.shoppers);
    if (dice.chance(FUNDING_SHARE)) return addMoney(shopper, dice);

    this.ordersUnderWay += 1;
    const request = await fillBasket(shopper, this.market.aisles, dice);
    if (request) {
      const purchase = new Purchase(shopper, request);
      this.purchases.push(purchase);
      await buy(purchase, dice);
      if (purchase.hasOrder) this.ordersPlaced += 1;
    }
    this.ordersUnderWay -= 1;
  }
}
