import { stockShelf, type Shelf } from './catalogue/shelf.ts';
import type { Chaos } from './chaos.ts';
import { openDecoders, type Decoders } from './decoders.ts';
import { Holds } from './holds.ts';
import { openOrderBook, type OrderBook } from './orderBook.ts';
import type { OrderScript, VerifyScript } from './script.ts';
import { specialScript } from './specialScripts.ts';

export type VendorState = {
  shelf: Shelf;
  decoders: Decoders;
  orders: OrderBook;
  holds: Holds;
  orderScripts: Map<string, OrderScript>;
  verifyScripts: Map<string, VerifyScript>;
  chaos?: Chaos;
};

/** Orders and decoders outlive a restart in `stateFile`. What a test scripted does not. */
export function openVendorState(stateFile?: string): VendorState {
  const shelf = stockShelf();
  const decoders = openDecoders(shelf, stateFile);
  const orders = openOrderBook({
    stateFile,
    scriptFor(order) {
      const special = specialScript(order);
      const scripted = state.orderScripts.get(order.recipient);
      if (special || scripted) return { ...special, ...scripted };
      return state.chaos?.nextScript(order.recipient) ?? {};
    },
    onDelivered(order) {
      if (order.category === 'tv') decoders.pay(order);
    },
  });
  const state: VendorState = {
    shelf,
    decoders,
    orders,
    holds: new Holds(),
    orderScripts: new Map(),
    verifyScripts: new Map(),
  };
  return state;
}
