import { useNavigationState } from '@react-navigation/native';
import type { HomeSummary } from '@shikena/domain/home';
import type { TrayNotice } from '@shikena/domain/notice';
import { isOpen } from '@shikena/domain/receipt';
import { focusManager, useIsMutating } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { reloadHome } from '../api/home';
import { newestUnreadNotices } from '../api/notices';
import { notices } from '../device/notices';
import type { Routes } from '../navigation/routes';
import { queueForTray, useNoticeInbox } from '../stores/noticeInbox';
import { noteFirstTime, useNoticeMemory } from '../stores/noticeMemory';
import { askForNoticesOnce } from './pushToken';
import { sendPurchase } from './sendPurchase';

function getsPushes(): boolean {
  return useNoticeMemory.getState().registeredToken !== null;
}

function isSettledOn(home: HomeSummary, id: string | undefined): boolean {
  return home.transactions.some((receipt) => receipt.id === id && !isOpen(receipt));
}

async function fetchForTray(count: number, userId: string): Promise<void> {
  if (!(await notices.areAllowed()) || !focusManager.isFocused()) return;
  // If this fails, the bell has counted them all the same.
  const newest = await newestUnreadNotices(count).catch(() => []);
  for (const notice of newest.reverse()) queueForTray({ ...notice, link: { ...notice, userId } });
}

/** A phone hears of a notice by push or from Home, never both: the app cannot tell what the system has shown. */
function useNewsFromHome(home: HomeSummary, justPaidId: string | undefined): void {
  const known = useRef<{ unreadCount: number; paidId?: string }>({ unreadCount: home.unreadCount });
  useEffect(() => {
    const rise = home.unreadCount - known.current.unreadCount;
    known.current.unreadCount = home.unreadCount;
    if (rise <= 0 || getsPushes()) return;
    // The payment in sight explains one notice, and spares every purchase a request.
    const explained = justPaidId !== known.current.paidId && isSettledOn(home, justPaidId);
    if (explained) known.current.paidId = justPaidId;
    if (rise > 1 || !explained) void fetchForTray(rise, home.profile.id);
  }, [home, justPaidId]);
}

async function showIfAllowed(notice: TrayNotice): Promise<void> {
  if (await notices.areAllowed()) await notices.showInTray(notice);
}

function useShowing(home: HomeSummary, receiptInSight: string | undefined): void {
  const toShow = useNoticeInbox((inbox) => inbox.toShow);
  // A push can outrun the reply that will open its receipt.
  const paying = useIsMutating({ predicate: ({ options }) => options.mutationFn === sendPurchase }) > 0;
  useEffect(() => {
    if (paying || toShow.length === 0) return;
    useNoticeInbox.setState((inbox) => ({ toShow: inbox.toShow.filter((notice) => !toShow.includes(notice)) }));
    const news = toShow
      .filter(({ link }) => link.userId === home.profile.id && noteFirstTime('shown', link.id))
      .filter(({ link }) => !receiptInSight || link.subjectId !== receiptInSight);
    for (const notice of news) void showIfAllowed(notice);
    const homeIsBehind = getsPushes() && news.some(({ link }) => !isSettledOn(home, link.subjectId));
    if (homeIsBehind && focusManager.isFocused()) void reloadHome();
  }, [home, paying, receiptInSight, toShow]);
}

/** Puts each new notice in the phone's tray, having asked to once the first purchase has its receipt. */
export function useNoticeTray(home: HomeSummary): void {
  const top = useNavigationState((stack) => stack.routes[stack.index]);
  const receipt = top?.name === 'Receipt' ? (top.params as Routes['Receipt']) : undefined;
  const justPaidId = receipt?.justPaid ? receipt.id : undefined;
  const justBought = home.transactions.some(({ id, kind }) => id === justPaidId && kind === 'order');

  useEffect(() => {
    if (justBought) void askForNoticesOnce();
  }, [justBought]);
  useNewsFromHome(home, justPaidId);
  useShowing(home, receipt?.id);
}
