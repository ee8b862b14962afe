import type { AgentAction } from '@shikena/domain/agentFiles';
import type { ReactNode } from 'react';
import { formatRelativeDateTime } from '../../fromPhone';
import { deedText } from '../../wording/people';

export function ActionRecord({ action }: { action?: AgentAction }): ReactNode {
  if (!action) return null;
  return (
    <div className="rounded-control bg-wash-muted px-4 py-3">
      <p className="text-caption text-ink-muted">{`${deedText(action)} · ${formatRelativeDateTime(action.at)}`}</p>
      {action.note && <p className="whitespace-pre-wrap">{action.note}</p>}
    </div>
  );
}
