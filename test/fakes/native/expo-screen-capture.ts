import type * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const state = { capturePrevented: false, switcherBlurred: false };

export function picturesBlocked() {
  const { capturePrevented, switcherBlurred } = state;
  return { screenshots: capturePrevented, appSwitcher: Platform.OS === 'ios' ? switcherBlurred : capturePrevented };
}

async function blurSwitcher(blurred: boolean): Promise<void> {
  if (Platform.OS !== 'ios') throw new Error('App switcher protection is not available on Android.');
  state.switcherBlurred = blurred;
}

export const preventScreenCaptureAsync: typeof ScreenCapture.preventScreenCaptureAsync = async () => {
  state.capturePrevented = true;
};

export const allowScreenCaptureAsync: typeof ScreenCapture.allowScreenCaptureAsync = async () => {
  state.capturePrevented = false;
};

export const enableAppSwitcherProtectionAsync = () => blurSwitcher(true);
export const disableAppSwitcherProtectionAsync = () => blurSwitcher(false);
