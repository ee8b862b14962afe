import { pushTokenSchema, type PushToken } from '@shikena/domain/notice';
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  unregisterForNotificationsAsync,
  type NotificationResponse,
} from 'expo-notifications';

/** Never shows a prompt. */
export async function areAllowed(): Promise<boolean> {
  // On Android 13, `granted` speaks for the permission alone, and `status` for the switch in Settings too.
  return (await getPermissionsAsync()).status === 'granted';
}

export async function askPermission(): Promise<void> {
  await requestPermissionsAsync();
}

/** Null on Android without a `googleServicesFile` or Google's services, or with no signal to fetch a first one. */
export function pushToken(): Promise<PushToken | null> {
  return getDevicePushTokenAsync().then(
    ({ type, data }) => pushTokenSchema.parse({ platform: type, value: data }),
    () => null,
  );
}

/** Makes the token useless to whoever still holds it. Android needs a signal for this. */
export function withdrawPushToken(): Promise<void> {
  return unregisterForNotificationsAsync();
}

/** The pushes that come while the app is in front. With no handler set, the system does not show these. */
export function watchPushes(tell: (notice: unknown) => void): void {
  addNotificationReceivedListener(({ request: { content } }) => tell({ ...content, link: content.data }));
}

/** Includes the tap that started the app. */
export function watchPushTaps(tell: (link: unknown) => void): void {
  function onTap(response: NotificationResponse | null): void {
    if (response) tell(response.notification.request.content.data);
  }
  addNotificationResponseReceivedListener(onTap);
  onTap(getLastNotificationResponse());
}
