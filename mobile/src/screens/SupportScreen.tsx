import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { rowsOf } from '../api/pages';
import { ticketsQuery } from '../api/tickets';
import { Button } from '../components/Common/Button';
import { EmptyState } from '../components/Common/EmptyState';
import { PagedList } from '../components/Common/PagedList';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { SERVICE_LOOKS } from '../components/Services/serviceLooks';
import { TicketRow } from '../components/Support/TicketRow';

export function SupportScreen(): ReactNode {
  const navigation = useNavigation();
  const pages = useInfiniteQuery({ ...ticketsQuery, subscribed: useIsFocused() });
  return (
    <ScreenFrame
      title="Support"
      holdsList
      footer={<Button icon={Plus} label="New ticket" onPress={() => navigation.navigate('NewTicket')} />}
    >
      <PagedList
        pages={pages}
        data={rowsOf(pages.data)}
        renderItem={({ item }) => <TicketRow ticket={item} />}
        empty={
          <EmptyState
            icon={SERVICE_LOOKS.support.icon}
            title="How can we help?"
            message="Write to us at any hour. Your tickets and our replies stay here."
          />
        }
      />
    </ScreenFrame>
  );
}
