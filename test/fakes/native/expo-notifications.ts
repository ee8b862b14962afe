import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

export function newPushState() {
  return { permission: 'undetermined', answer: 'granted', prompts: 0, token: randomUUID(), signal: true, opener: null };
}

/** A null `token` is a build with no google-services.json. */
export const pushState = newPushState();

const arrivalListeners = [];
const tapListeners = [];

const notificationOf = ({ title, body, link }) => ({ request: { content: { title, body, data: link } } });

export function receivePush(message): void {
  arrivalListeners.forEach((listener) => listener(notificationOf(message)));
}

export function tapPush(message): void {
  tapListeners.forEach((listener) => listener({ notification: notificationOf(message) }));
}

export const addNotificationReceivedListener = (listener) => arrivalListeners.push(listener);
export const addNotificationResponseReceivedListener = (listener) => tapListeners.push(listener);
export const getLastNotificationResponse = () => pushState.opener && { notification: notificationOf(pushState.opener) };
export const getPermissionsAsync = async () => ({ status: pushState.permission });

export async function requestPermissionsAsync() {
  if (pushState.permission !== 'granted') {
    pushState.prompts += 1;
    pushState.permission = pushState.answer;
  }
  return getPermissionsAsync();
}

export async function getDevicePushTokenAsync() {
  if (!pushState.token) throw new Error('Did you configure `googleServicesFile` path in app config?');
  return { type: Platform.OS, data: pushState.token };
}

export async function unregisterForNotificationsAsync() {
  if (!pushState.signal) throw new Error('Unregistering for notifications failed: SERVICE_NOT_AVAILABLE');
  pushState.token = randomUUID();
}
