import type { Identity } from '@shikena/domain/funding';
import { remoteControl, type Remote } from '../remoteControl.ts';
import type { WireFault } from '../wireFaults.ts';
import type { AccountStatus } from './accounts.ts';
import type { BankTransfer, CardPayment, Payment } from './payments.ts';
import type { Sending } from './webhooks.ts';

export type { Payment };

export type CustomerScript = {
  /** How the call that starts a checkout goes wrong. `webhook_first` pays it before answering. */
  start?: WireFault | 'webhook_first';
  /** `needs_identity` gives way to any BVN or NIN, and `issuing` to `finishIssuing`. Ready and refused are final. */
  account?: AccountStatus;
  accountFault?: WireFault;
};

/** A list of numbers holds the HTTP status that our webhook gave to each first attempt, or 0 if it gave none. */
export type GatewayCommands = {
  pay(reference: string, payment?: CardPayment): Promise<number[]>;
  transfer(transfer: BankTransfer): Promise<number[]>;
  /** Signs and sends any body at all. */
  sendRaw(body: string, sending?: Sending): Promise<number[]>;
  /** One more attempt at every webhook that was never answered 200. */
  resendUnanswered(): Promise<number[]>;
  /** Replaces this customer's script. An empty one puts everything right again. */
  script(email: string, script: CustomerScript): void;
  finishIssuing(email: string, status?: 'ready' | 'refused'): Promise<number[]>;
  /** By reference. Declined cards and forged webhooks are not among them. */
  payments(): Record<string, Payment>;
  identities(email: string): Identity[];
};

export type GatewayControl = Remote<GatewayCommands>;

export function gatewayControl(url: string): GatewayControl {
  return remoteControl<GatewayCommands>(url);
}
