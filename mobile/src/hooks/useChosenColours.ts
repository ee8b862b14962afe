import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { colourPhoneParts } from '../device/colourScheme';
import { usePreferences } from '../stores/preferences';
import { darkColours, lightColours, type Colours } from '../theme/colours';

/** The colours that the user chose, or the phone's own if they left it to the phone. */
export function useChosenColours(): Colours {
  const phoneScheme = useColorScheme();
  const appearance = usePreferences((preferences) => preferences.appearance);
  useEffect(() => colourPhoneParts(appearance), [appearance]);
  return (appearance === 'system' ? phoneScheme : appearance) === 'dark' ? darkColours : lightColours;
}
