import type { TicketStatus } from '@shikena/domain/ticket';
import { Inbox } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTicketQueue } from '../api/reads';
import { EmptyState } from '../components/Common/EmptyState';
import { PagedList } from '../components/Common/PagedList';
import { PageFrame } from '../components/Common/PageFrame';
import { QueueTabs } from '../components/Tickets/QueueTabs';
import { TicketRow } from '../components/Tickets/TicketRow';
import { TICKET_WORDS } from '../wording/tickets';

export function QueuePage({ status }: { status: TicketStatus }): ReactNode {
  const queue = useTicketQueue(status);
  const { word, whenEmpty } = TICKET_WORDS[status];
  return (
    <PageFrame title="Tickets" summary={status === 'open' ? 'Longest waiting first.' : 'Latest first.'}>
      <QueueTabs current={status} />
      <PagedList
        query={queue}
        whenEmpty={<EmptyState icon={Inbox} title={`No ${word.toLowerCase()} tickets`} advice={whenEmpty} />}
      >
        {(ticket) => <TicketRow ticket={ticket} />}
      </PagedList>
    </PageFrame>
  );
}
