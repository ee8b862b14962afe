import type { ReactNode } from 'react';
import { useTicketFile } from '../api/reads';
import { Awaiting } from '../components/Common/Awaiting';
import { PageFrame, WithAside } from '../components/Common/PageFrame';
import { CustomerCard } from '../components/Customers/CustomerCard';
import { ReplyForm } from '../components/Tickets/ReplyForm';
import { Thread } from '../components/Tickets/Thread';
import { TransactionRow } from '../components/Transactions/TransactionRow';

export function TicketPage({ id }: { id: string }): ReactNode {
  return (
    <PageFrame title="Ticket" goesBack>
      <Awaiting query={useTicketFile(id)}>
        {(ticket) => (
          <WithAside
            aside={
              <>
                {ticket.transaction && <TransactionRow receipt={ticket.transaction} />}
                <CustomerCard customer={ticket.customer} />
              </>
            }
          >
            <Thread ticket={ticket} />
            <ReplyForm ticket={ticket} />
          </WithAside>
        )}
      </Awaiting>
    </PageFrame>
  );
}
