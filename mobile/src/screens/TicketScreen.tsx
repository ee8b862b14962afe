import type { TicketMessage } from '@shikena/domain/ticket';
import { useQuery } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { threadQuery } from '../api/tickets';
import { AppText } from '../components/Common/AppText';
import { Awaiting } from '../components/Common/Awaiting';
import { Column, Row } from '../components/Common/Layout';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { ScreenList } from '../components/Common/ScreenList';
import { Tag } from '../components/Common/Tag';
import { TransactionRow } from '../components/Services/TransactionRow';
import { Message } from '../components/Support/Message';
import { ReplyForm } from '../components/Support/ReplyForm';
import { TICKET_TAGS } from '../components/Support/TicketRow';
import type { ScreenProps } from '../navigation/routes';

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactNode {
  const query = useQuery(threadQuery(route.params.id));
  const thread = query.data;
  const list = useRef<FlatList<TicketMessage>>(null);
  return (
    <ScreenFrame title="Ticket" holdsList footer={thread && <ReplyForm thread={thread} />}>
      <ScreenList
        ref={list}
        data={thread?.messages}
        renderItem={({ item }) => <Message message={item} />}
        onRefresh={query.refetch}
        // The latest message is the one that the user came for.
        onContentSizeChange={(_, height) => list.current?.scrollToOffset({ offset: height, animated: false })}
        ListEmptyComponent={<Awaiting query={query} />}
        ListHeaderComponent={
          thread && (
            <Column gap="sm">
              <AppText role="heading" aria-level={2} variant="large">
                {thread.subject}
              </AppText>
              <Row>
                <Tag {...TICKET_TAGS[thread.status]} />
              </Row>
              {thread.transaction && <TransactionRow receipt={thread.transaction} />}
            </Column>
          )
        }
      />
    </ScreenFrame>
  );
}
