import { useFocusEffect } from '@react-navigation/native';
import { holdScreenPrivate } from '../device/screenPrivacy';

/** Keeps this screen out of screenshots and the app switcher, but not the screens that open over it. */
export function usePrivateScreen(): void {
  useFocusEffect(holdScreenPrivate);
}
