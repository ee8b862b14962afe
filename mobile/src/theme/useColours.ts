import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { lightColours, type Colours } from './colours';

export const ColoursContext = createContext<Colours>(lightColours);

export function useColours(): Colours {
  return use(ColoursContext);
}

/** Makes a hook that gives a component its styles, built once for light and once for dark. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colours: Colours) => Styles,
): () => Styles {
  const sheets: Partial<Record<Colours['scheme'], Styles>> = {};
  return function useStyles(): Styles {
    const colours = useColours();
    return (sheets[colours.scheme] ??= StyleSheet.create(describe(colours)));
  };
}
