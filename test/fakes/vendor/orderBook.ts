import type { Goods, VendorOrder } from '../../../supabase/functions/_shared/partners/vendor.ts';
import { KeptTable } from '../keptTable.ts';
import { randomDigits } from '../randomDigits.ts';
import { makeGoods, partOf } from './goods.ts';
import type { FailureReason, OrderScript, Reply, TrueOutcome } from './script.ts';

/** The truth about one request id, to hold our books against. */
export type VendorRecord = {
  requestId: string;
  vendorRef: string;
  timesSent: number;
  timesRequeried: number;
  /** Absent when the id was only ever re-queried. */
  order?: VendorOrder;
  outcome: TrueOutcome;
  reason?: FailureReason;
  /** What has been handed over so far, with tokens as bare digits. */
  goods: Goods;
};

/** An order as it stood when a call about it arrived, and how that call is to be answered. */
export type Call = { record: VendorRecord; reply: Reply; delayMs?: number };

export type OrderBook = {
  receive(order: VendorOrder): Call;
  requery(requestId: string): Call;
  rescript(recipient: string, changes: OrderScript): void;
  resolve(recipient: string, outcome: TrueOutcome, reason?: FailureReason): void;
  records(recipient?: string): VendorRecord[];
};

type Entry = Omit<VendorRecord, 'goods' | 'reason'> & { wholeGoods: Goods; script: OrderScript };

type Surroundings = {
  stateFile?: string;
  scriptFor(order: VendorOrder): OrderScript;
  onDelivered(order: VendorOrder): void;
};

export function openOrderBook({ stateFile, scriptFor, onDelivered }: Surroundings): OrderBook {
  const entries = new KeptTable<Entry>('orders', stateFile);

  function entriesFor(recipient?: string): Entry[] {
    return entries.all().filter(({ order }) => recipient === undefined || order?.recipient === recipient);
  }

  /** Success and failure are final, as the contract demands. */
  function moveTo(outcome: TrueOutcome, entry: Entry): void {
    if (entry.outcome === 'success' || entry.outcome === 'failed') return;
    entry.outcome = outcome;
    if (outcome === 'success' && entry.order) onDelivered(entry.order);
  }

  function keep(entry: Entry): VendorRecord {
    return recordOf(entries.save(entry.requestId, entry));
  }

  return {
    receive(order) {
      const entry = entries.get(order.requestId) ?? blankEntry(order.requestId);
      entry.timesSent += 1;
      if (entry.timesSent > 1) return { record: keep(entry), reply: 'duplicate_request' };

      const script = scriptFor(order);
      Object.assign(entry, { order, script, wholeGoods: makeGoods(order) });
      moveTo(script.outcome ?? 'success', entry);
      return { record: keep(entry), reply: script.reply ?? usualReply(entry.outcome), delayMs: script.delayMs };
    },

    requery(requestId) {
      const entry = entries.get(requestId) ?? blankEntry(requestId);
      const { later, atRequery = 1, requeries = [] } = entry.script;
      const [reply = 'truth', ...repliesToCome] = requeries;
      entry.timesRequeried += 1;
      if (later && entry.timesRequeried === atRequery) moveTo(later, entry);
      if (repliesToCome.length > 0) entry.script = { ...entry.script, requeries: repliesToCome };
      return { record: keep(entry), reply };
    },

    rescript(recipient, changes) {
      for (const entry of entriesFor(recipient)) keep({ ...entry, script: { ...entry.script, ...changes } });
    },

    resolve(recipient, outcome, reason) {
      for (const entry of entriesFor(recipient)) {
        if (reason && entry.outcome !== 'failed') entry.script = { ...entry.script, reason };
        moveTo(outcome, entry);
        keep(entry);
      }
    },

    records: (recipient) => entriesFor(recipient).map(recordOf),
  };
}

function blankEntry(requestId: string): Entry {
  const vendorRef = `V${randomDigits(14)}`;
  return { requestId, vendorRef, timesSent: 0, timesRequeried: 0, outcome: 'unrecorded', wholeGoods: {}, script: {} };
}

function usualReply(outcome: TrueOutcome): Reply {
  if (outcome === 'unrecorded') return 'reset';
  return outcome === 'forgotten' ? 'pending' : 'truth';
}

function recordOf({ wholeGoods, script, ...facts }: Entry): VendorRecord {
  if (facts.outcome === 'success') return { ...facts, goods: wholeGoods };
  if (facts.outcome === 'partial') return { ...facts, goods: partOf(wholeGoods) };
  if (facts.outcome === 'failed') return { ...facts, goods: {}, reason: script.reason ?? 'declined' };
  return { ...facts, goods: {} };
}
