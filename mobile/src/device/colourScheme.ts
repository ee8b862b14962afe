import { Appearance } from 'react-native';

/** For what the phone draws by itself inside the app: date pickers, text menus and the navigation bar. */
export function colourPhoneParts(scheme: 'system' | 'light' | 'dark'): void {
  Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
}
