import Constants, { ExecutionEnvironment } from 'expo-constants';
import { NO_NOTICES } from './noNotices';
import type * as Tray from './noticeTray';
import type * as Push from './push';

export type Notices = typeof Tray & typeof Push;

export const notices: Notices =
  Constants.executionEnvironment === ExecutionEnvironment.StoreClient
    ? NO_NOTICES
    : // eslint-disable-next-line @typescript-eslint/no-require-imports -- In Expo Go, importing Notifee is fatal.
      { ...require('./noticeTray'), ...require('./push') };
