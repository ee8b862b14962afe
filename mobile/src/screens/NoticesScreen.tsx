import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { noticesQuery, readNotices } from '../api/notices';
import { rowsOf } from '../api/pages';
import { EmptyState } from '../components/Common/EmptyState';
import { IconButton } from '../components/Common/IconButton';
import { PagedList } from '../components/Common/PagedList';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { toast } from '../components/Common/Toasts';
import { NoticeRow } from '../components/Notices/NoticeRow';
import { useOpenNotice } from '../hooks/useOpenNotice';
import { problemText } from '../wording/problems';

export function NoticesScreen(): ReactNode {
  const pages = useInfiniteQuery(noticesQuery);
  const notices = rowsOf(pages.data);
  const openNotice = useOpenNotice();
  const readingAll = useMutation({
    mutationFn: () => readNotices(),
    onError: (error) => toast(problemText(error), 'danger'),
  });
  return (
    <ScreenFrame
      title="Notifications"
      holdsList
      headerAction={
        notices.some(({ read }) => !read) && (
          <IconButton raised icon={CheckCheck} label="Mark all as read" onPress={readingAll.mutate} />
        )
      }
    >
      <PagedList
        pages={pages}
        data={notices}
        renderItem={({ item }) => <NoticeRow notice={item} onPress={() => openNotice(item)} />}
        empty={
          <EmptyState
            icon={Bell}
            title="No notifications yet"
            message="We will tell you here when an order is delivered or refunded."
          />
        }
      />
    </ScreenFrame>
  );
}
