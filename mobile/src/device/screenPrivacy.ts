import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

let holders = 0;

function hideScreen(): void {
  void preventScreenCaptureAsync();
  // On Android the one flag blanks the app switcher too.
  if (Platform.OS === 'ios') void enableAppSwitcherProtectionAsync(FULL_BLUR);
}

function showScreen(): void {
  void allowScreenCaptureAsync();
  if (Platform.OS === 'ios') void disableAppSwitcherProtectionAsync();
}

/** Keeps the app out of screenshots, recordings and the app switcher, until every caller has let go. */
export function holdScreenPrivate(): () => void {
  if (++holders === 1) hideScreen();
  return () => {
    if (--holders === 0) showScreen();
  };
}
