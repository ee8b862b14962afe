import { noticeLinkSchema, trayNoticeSchema, type NoticeLink, type TrayNotice } from '@shikena/domain/notice';
import { create } from 'zustand';
import { notices } from '../device/notices';

type NoticeInbox = { toShow: TrayNotice[]; tapped: NoticeLink | null };

/** What waits until the app can act on it: it may be starting, locked, or in the middle of a payment. */
export const useNoticeInbox = create<NoticeInbox>(() => ({ toShow: [], tapped: null }));

export function queueForTray(notice: unknown): void {
  const { data } = trayNoticeSchema.safeParse(notice);
  if (data) useNoticeInbox.setState(({ toShow }) => ({ toShow: [...toShow, data] }));
}

function queueTap(link: unknown): void {
  const { data } = noticeLinkSchema.safeParse(link);
  if (data) useNoticeInbox.setState({ tapped: data });
}

export function openNoticeInbox(): void {
  notices.watchPushes(queueForTray);
  notices.watchPushTaps(queueTap);
  notices.watchTrayTaps(queueTap);
}
