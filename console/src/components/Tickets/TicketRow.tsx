import type { QueuedTicket } from '@shikena/domain/agentFiles';
import { MessageCircle } from 'lucide-react';
import type { ReactNode } from 'react';
import { formatRelativeDateTime } from '../../fromPhone';
import { customerName } from '../../wording/people';
import { RowLink } from '../Common/RowLink';
import { WaitTag } from '../Common/WaitTag';

export function TicketRow({ ticket }: { ticket: QueuedTicket }): ReactNode {
  const { id, subject, status, createdAt, customer, latest } = ticket;
  const excerpt = latest.author === 'agent' ? `Support: ${latest.excerpt}` : latest.excerpt;
  return (
    <RowLink href={`/tickets/${id}`} icon={MessageCircle} title={subject} details={[customerName(customer), excerpt]}>
      {status === 'open' && <WaitTag since={createdAt} />}
      <span className="text-caption text-ink-muted">{formatRelativeDateTime(createdAt)}</span>
    </RowLink>
  );
}
