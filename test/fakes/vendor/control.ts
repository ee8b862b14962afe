import type { Category, Product } from '@shikena/domain/catalogue';
import { remoteControl, type Remote } from '../remoteControl.ts';
import type { ChaosCounts, ChaosSettings } from './chaos.ts';
import type { DecoderChanges } from './decoders.ts';
import type { VendorRecord } from './orderBook.ts';
import type { FailureReason, OrderScript, Reply, TrueOutcome, VerifyScript } from './script.ts';

export type { ChaosCounts, OrderScript, Reply, VendorRecord };

export type VendorCommands = {
  /** Decides what happens to this recipient's orders from now on. It outranks special numbers and chaos. */
  script(recipient: string, script: OrderScript): void;
  /** Sets the answers to re-queries of this recipient's orders, sent or not yet. The last one repeats. */
  scriptRequeries(recipient: string, replies: Reply[]): void;
  /** Gives a new true outcome to each of this recipient's orders that has not yet succeeded or failed. */
  resolve(recipient: string, outcome: TrueOutcome, reason?: FailureReason): void;
  /** Waits until that many calls (one, unless given) have met a `hold`. */
  untilHeld(recipient: string, calls?: number): Promise<void>;
  /** Lets held answers go, and holds no more until the recipient is scripted again. */
  release(recipient: string): void;
  /** Oldest first. */
  records(recipient?: string): VendorRecord[];

  /** An empty script puts Verify right again. */
  scriptVerify(number: string, script: VerifyScript): void;
  changeDecoder(provider: string, number: string, changes: DecoderChanges): void;

  addProduct(category: Category, provider: string, product: Product): void;
  repriceProduct(category: Category, provider: string, code: string, priceKobo: number): void;
  withdrawProduct(category: Category, provider: string, code: string): void;

  startChaos(settings: ChaosSettings): void;
  chaosCounts(): ChaosCounts;
  /** Orders already faulted run their course. */
  stopChaos(): ChaosCounts;
};

export type VendorControl = Remote<VendorCommands>;

export function vendorControl(url: string): VendorControl {
  return remoteControl<VendorCommands>(url);
}
