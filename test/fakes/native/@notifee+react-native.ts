import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Only the native half is faked, so that Notifee's own JavaScript checks all that it is given.
const EVENT = 'app.notifee.notification-event';
const PRESS = 1;

export const tray = { showing: [], everShown: [], channels: new Map(), opener: null };

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 33,
  addListener() {},
  removeListeners() {},
  createChannel: async (channel) => void tray.channels.set(channel.id, channel),
  async displayNotification(notification) {
    if (Platform.OS === 'android' && !tray.channels.has(notification.android.channelId)) return;
    tray.showing.push(notification);
    tray.everShown.push(notification);
  },
  cancelDisplayedNotifications: async () => void (tray.showing = []),
  getInitialNotification: async () => tray.opener && { notification: tray.opener },
};

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const notifee = jest.requireActual('@notifee/react-native');
const headlessTasks = new Map(registerHeadlessTask.mock.calls);

export function tapInTray(notification, { inFront = true } = {}): void {
  const event = { type: PRESS, detail: { notification } };
  if (inFront) DeviceEventEmitter.emit(EVENT, event);
  else if (Platform.OS === 'ios') DeviceEventEmitter.emit(`${EVENT}-background`, event);
  else void headlessTasks.get(EVENT)()(event);
}

export const { AndroidImportance, AndroidStyle, EventType } = notifee;
export default notifee.default;
