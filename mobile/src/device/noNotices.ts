import type { Notices } from './notices';

const nothing = async (): Promise<void> => {};

/** Where notices cannot leave the app. Its own list of them works all the same. */
export const NO_NOTICES: Notices = {
  prepareTray: nothing,
  showInTray: nothing,
  clearTray: nothing,
  watchTrayTaps: nothing,
  areAllowed: async () => false,
  askPermission: nothing,
  pushToken: async () => null,
  withdrawPushToken: nothing,
  watchPushes: nothing,
  watchPushTaps: nothing,
};
