import { useEffect } from 'react';
import { useNoticeInbox } from '../stores/noticeInbox';
import { noteFirstTime } from '../stores/noticeMemory';
import { useLocked } from './appLock';
import { useOpenNotice } from './useOpenNotice';

/** Opens the notice that was tapped outside the app, once the app is unlocked, and only if it is this user's. */
export function useTappedNotice(userId: string): void {
  const tapped = useNoticeInbox((inbox) => inbox.tapped);
  const locked = useLocked();
  const open = useOpenNotice();
  useEffect(() => {
    if (!tapped || locked) return;
    useNoticeInbox.setState({ tapped: null });
    if (tapped.userId === userId && noteFirstTime('opened', tapped.id)) open({ ...tapped, read: false });
  }, [tapped, locked, open, userId]);
}
