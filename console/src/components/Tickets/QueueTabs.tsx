import { TICKET_STATUSES, type TicketStatus } from '@shikena/domain/ticket';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { TICKET_WORDS } from '../../wording/tickets';

export function QueueTabs({ current }: { current: TicketStatus }): ReactNode {
  return (
    <nav aria-label="Queues" className="flex rounded-pill border border-edge bg-surface p-1 sm:justify-self-start">
      {TICKET_STATUSES.map((status) => (
        <Link
          key={status}
          href={`/tickets/${status}`}
          aria-current={status === current && 'page'}
          className="pressable grid min-h-target grow place-items-center rounded-pill text-strong text-ink-muted aria-[current=page]:bg-action aria-[current=page]:text-ink-onAction sm:px-6"
        >
          {TICKET_WORDS[status].word}
        </Link>
      ))}
    </nav>
  );
}
