import { Chaos, type ChaosCounts } from './chaos.ts';
import type { VendorCommands } from './control.ts';
import type { OrderScript } from './script.ts';
import type { VendorState } from './state.ts';

export function vendorCommands(state: VendorState): VendorCommands {
  const { shelf, decoders, orders, holds, orderScripts, verifyScripts } = state;

  function script(recipient: string, orderScript: OrderScript): void {
    orderScripts.set(recipient, orderScript);
    holds.begin(recipient);
  }

  function chaosCounts(): ChaosCounts {
    if (!state.chaos) throw new Error('Chaos is not running.');
    return state.chaos.counts;
  }

  return {
    script,
    scriptRequeries(recipient, requeries) {
      script(recipient, { ...orderScripts.get(recipient), requeries });
      orders.rescript(recipient, { requeries });
    },
    resolve: orders.resolve,
    untilHeld: (recipient, calls = 1) => holds.untilHeld(recipient, calls),
    release: (recipient) => holds.release(recipient),
    records: orders.records,

    scriptVerify(number, verifyScript) {
      verifyScripts.set(number, verifyScript);
    },
    changeDecoder: decoders.change,

    addProduct: shelf.add,
    repriceProduct: shelf.reprice,
    withdrawProduct: shelf.withdraw,

    startChaos(settings) {
      state.chaos = new Chaos(settings);
    },
    chaosCounts,
    stopChaos() {
      const counts = chaosCounts();
      state.chaos = undefined;
      return counts;
    },
  };
}
