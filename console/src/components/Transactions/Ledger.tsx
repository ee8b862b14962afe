import type { LedgerEntry } from '@shikena/domain/agentFiles';
import { formatNaira } from '@shikena/domain/money';
import type { ReactNode } from 'react';
import { formatRelativeDateTime } from '../../fromPhone';
import { Section } from '../Common/PageFrame';

const KINDS: Record<LedgerEntry['kind'], string> = { funding: 'Funding', purchase: 'Purchase', refund: 'Refund' };

export function Ledger({ entries }: { entries: LedgerEntry[] }): ReactNode {
  return (
    <Section title="Ledger entries">
      {entries.length === 0 && <p className="text-ink-muted">No money has moved.</p>}
      {entries.map(({ id, kind, amountKobo, createdAt }) => (
        <div key={id} className="flex items-center justify-between gap-3">
          <div>
            <p className="text-strong">{KINDS[kind]}</p>
            <p className="text-caption text-ink-muted">{formatRelativeDateTime(createdAt)}</p>
          </div>
          <p className={`text-strong tabular-nums ${amountKobo > 0 ? 'text-ink-success' : ''}`}>
            {(amountKobo > 0 ? '+' : '−') + formatNaira(Math.abs(amountKobo))}
          </p>
        </div>
      ))}
    </Section>
  );
}
