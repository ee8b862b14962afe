import type { TicketFile } from '@shikena/domain/agentFiles';
import type { ReactNode } from 'react';
import { formatRelativeDateTime } from '../../fromPhone';
import { customerName } from '../../wording/people';
import { TICKET_WORDS } from '../../wording/tickets';
import { ActionRecord } from '../Common/ActionRecord';
import { Tag } from '../Common/Tag';

export function Thread({ ticket }: { ticket: TicketFile }): ReactNode {
  const { word, tone } = TICKET_WORDS[ticket.status];
  return (
    <section aria-label="Thread" className="card grid gap-4">
      <div className="flex items-start justify-between gap-3">
        <h2 className="text-large">{ticket.subject}</h2>
        <Tag word={word} tone={tone} />
      </div>
      <ol className="grid gap-4">
        {ticket.messages.map(({ id, author, body, createdAt }) => {
          const isOurs = author === 'agent';
          return (
            <li
              key={id}
              className={`grid max-w-[88%] gap-1 ${isOurs ? 'ml-auto justify-items-end' : 'justify-items-start'}`}
            >
              <p className="text-caption text-ink-muted">
                <bdi>{isOurs ? (ticket.agentNames[id] ?? 'Support') : customerName(ticket.customer)}</bdi> ·{' '}
                {formatRelativeDateTime(createdAt)}
              </p>
              <p
                className={`rounded-control px-4 py-3 whitespace-pre-wrap ${isOurs ? 'bg-wash-brand' : 'border border-edge bg-wash-muted'}`}
              >
                {body}
              </p>
            </li>
          );
        })}
      </ol>
      <ActionRecord action={ticket.closing} />
    </section>
  );
}
