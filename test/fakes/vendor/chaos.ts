import type { OrderScript, Reply } from './script.ts';
import { seededChoice, seededFraction } from './seeded.ts';

export type ChaosSettings = {
  seed: number;
  /** The share of orders that go wrong, from 0 to 1. */
  faultRate: number;
  /** Spares every other recipient, for a fake that other tests are using too. */
  recipients?: string[];
};

/** `faults` counts the orders that were made to go wrong, and `byKind` splits that count. */
export type ChaosCounts = { orders: number; faults: number; byKind: Record<string, number> };

const GARBAGE: Reply[] = [
  'server_error',
  'html',
  'bare_404',
  'redirect',
  'unknown_status',
  'duplicate_request',
  'wrong_request',
];
const BAD_REQUERIES: Reply[] = [...GARBAGE, 'stall', 'reset', 'reset_mid_body', 'pending'];
const BAD_REQUERY_COUNTS = [0, 0, 0, 1, 1, 2];

function everyPairing(outcomes: OrderScript['outcome'][], replies: Reply[]): OrderScript[] {
  return outcomes.flatMap((outcome) => replies.map((reply) => ({ outcome, reply })));
}

const FAULTS: Record<string, OrderScript[]> = {
  stalled: everyPairing(['unrecorded', 'failed'], ['stall']),
  dropped: everyPairing(['unrecorded', 'failed', 'success'], ['reset', 'reset_mid_body']),
  garbage: everyPairing(['unrecorded', 'failed', 'success'], GARBAGE),
  failed: (['declined', 'bad_recipient', 'low_float'] as const).map((reason) => ({ outcome: 'failed', reason })),
  pending: [1, 2, 3].flatMap((atRequery): OrderScript[] => [
    { outcome: 'pending', later: 'success', atRequery },
    { outcome: 'pending', later: 'failed', atRequery },
  ]),
  deliveredThenTimedOut: everyPairing(['success'], ['stall', 'stall_mid_body']),
};

/**
 * Decides an order's fate from the seed, its recipient and how many orders that recipient has had, so the turn in
 * which clients arrive does not matter. Every order's third re-query tells a final truth.
 */
export class Chaos {
  readonly counts: ChaosCounts = { orders: 0, faults: 0, byKind: {} };
  private readonly ordersByRecipient = new Map<string, number>();
  private readonly settings: ChaosSettings;
  private readonly only: Set<string> | undefined;

  constructor(settings: ChaosSettings) {
    this.settings = settings;
    this.only = settings.recipients && new Set(settings.recipients);
  }

  nextScript(recipient: string): OrderScript | undefined {
    if (this.only && !this.only.has(recipient)) return undefined;
    const turn = (this.ordersByRecipient.get(recipient) ?? 0) + 1;
    this.ordersByRecipient.set(recipient, turn);
    this.counts.orders += 1;

    const seed = `${this.settings.seed} ${recipient} ${turn}`;
    if (seededFraction(seed) >= this.settings.faultRate) return undefined;
    const [kind, scripts] = seededChoice(`${seed} kind`, Object.entries(FAULTS));
    this.counts.faults += 1;
    this.counts.byKind[kind] = (this.counts.byKind[kind] ?? 0) + 1;

    const length = seededChoice(`${seed} re-queries`, BAD_REQUERY_COUNTS);
    const badRequeries = Array.from({ length }, (_, index) => seededChoice(`${seed} ${index}`, BAD_REQUERIES));
    return { ...seededChoice(`${seed} script`, scripts), requeries: [...badRequeries, 'truth'] };
  }
}
