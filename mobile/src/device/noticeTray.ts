import notifee, { AndroidImportance, AndroidStyle, EventType, type Event } from '@notifee/react-native';
import type { TrayNotice } from '@shikena/domain/notice';
import { Platform } from 'react-native';
import { palette } from '../theme/tokens';

// app.config.ts gives pushes the same channel, and has expo-notifications install the icon under this name.
const CHANNEL = { id: 'wallet', name: 'Orders and reminders', importance: AndroidImportance.HIGH, sound: 'default' };
const SMALL_ICON = 'notification_icon';

/** On Android, Notifee reads text as HTML, and a decoder's nickname may hold anything. */
function asWritten(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

export async function prepareTray(): Promise<void> {
  await notifee.createChannel(CHANNEL);
}

export async function showInTray({ title, body, link }: TrayNotice): Promise<void> {
  await prepareTray();
  await notifee.displayNotification({
    id: link.id,
    title: asWritten(title),
    body: asWritten(body),
    data: link,
    android: {
      channelId: CHANNEL.id,
      // Android 7 has no channels.
      importance: CHANNEL.importance,
      sound: CHANNEL.sound,
      smallIcon: SMALL_ICON,
      color: palette.emerald[700],
      style: { type: AndroidStyle.BIGTEXT, text: asWritten(body) },
      // Without this, a tap does not open the app.
      pressAction: { id: 'default' },
    },
  });
}

/** Also removes the pushes that the system showed. */
export function clearTray(): Promise<void> {
  return notifee.cancelDisplayedNotifications();
}

/** May tell of one tap twice. Notifee wants this called as the app's code loads, outside React. */
export function watchTrayTaps(tell: (link: unknown) => void): void {
  async function onEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) tell(detail.notification?.data);
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  void notifee.getInitialNotification().then((opener) => opener && tell(opener.notification.data));
}
