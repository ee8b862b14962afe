import type { TransactionFile } from '@shikena/domain/agentFiles';
import type { ReactNode } from 'react';
import { factsFrom, sharedFacts } from '../../fromPhone';
import { Section } from '../Common/PageFrame';

/** The customer's receipt, then what only agents are told. */
export function Particulars({ file }: { file: TransactionFile }): ReactNode {
  const { transaction, maskedPins, vendorRef, delivery } = file;
  const facts = [
    ...sharedFacts(transaction.kind === 'order' ? { ...transaction, pins: maskedPins } : transaction),
    ...factsFrom([
      ['Vendor’s reference', vendorRef],
      ['Our request id', delivery?.requestId],
      ['Vendor’s last fault', delivery?.vendorDetail],
    ]),
  ];
  return (
    <Section title="Details">
      <dl className="divide-y divide-edge">
        {facts.map(({ label, value }, place) => (
          <div key={place} className="flex flex-wrap justify-between gap-x-6 py-2 last:pb-0">
            <dt className="text-ink-muted">{label}</dt>
            <dd className="text-strong">{value}</dd>
          </div>
        ))}
      </dl>
    </Section>
  );
}
