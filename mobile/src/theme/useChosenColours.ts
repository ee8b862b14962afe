import { useColorScheme } from 'react-native';
import { usePreferences } from '../stores/preferences';
import { darkColours, lightColours, type Colours } from './colours';

/** The colours that the user chose, or the phone's own if they left it to the phone. */
export function useChosenColours(): Colours {
  const phoneScheme = useColorScheme();
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (appearance === 'system' ? phoneScheme : appearance) === 'dark' ? darkColours : lightColours;
}
