import type { TransactionFile } from '@shikena/domain/agentFiles';
import type { ReactNode } from 'react';
import { formatRelativeDateTime, type Tone } from '../../fromPhone';
import { happeningsIn } from '../../wording/transactions';
import { Section } from '../Common/PageFrame';

const DOTS: Record<Tone, string> = {
  brand: 'bg-fill-brand',
  success: 'bg-fill-success',
  warning: 'bg-fill-warning',
  danger: 'bg-fill-danger',
  muted: 'bg-fill-muted',
};

export function Timeline({ file }: { file: TransactionFile }): ReactNode {
  return (
    <Section title="Timeline">
      <ol className="grid gap-3">
        {happeningsIn(file).map(({ at, title, detail, tone }) => (
          <li key={at + title} className="flex gap-3">
            <span className={`mt-1.5 size-2.5 shrink-0 rounded-pill ${DOTS[tone]}`} />
            <div>
              <p className="text-strong">{title}</p>
              {detail && <p className="whitespace-pre-wrap">{detail}</p>}
              <p className="text-caption text-ink-muted">{formatRelativeDateTime(at)}</p>
            </div>
          </li>
        ))}
      </ol>
    </Section>
  );
}
