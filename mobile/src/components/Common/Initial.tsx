import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/colours';
import { radius, size } from '../../theme/tokens';
import { themedStyles, useColours } from '../../theme/useColours';
import { AppText } from './AppText';

// A flag is two characters. Anything else is one, with its marks, its skin tone and whatever is joined to it.
const FIRST_LETTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^\s"'(.[_~*-](?:[\u0300-\u036f]|\ufe0f|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/u;

/** The first letter of a name, whole: with its tone marks, or as an emoji. A `tone` quietens it, for long lists. */
export function Initial({ name, tone }: { name: string; tone?: Tone }): ReactNode {
  const { wash } = useColours();
  const [letter] = FIRST_LETTER.exec(name) ?? [];
  return (
    <View aria-hidden style={[useStyles().tile, tone && { backgroundColor: wash[tone] }]}>
      <AppText variant="large" ink={tone ?? 'onAction'} allowFontScaling={false}>
        {letter?.toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.action,
    borderRadius: radius.control,
  },
}));
