import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { AppText } from './AppText';

/** The first letter of a name, whole: with its tone marks, or as an emoji. */
export function Initial({ name }: { name: string }): ReactNode {
  const [letter] = /^.[\u0300-\u036f\ufe0f]*/u.exec(name.trim()) ?? [];
  return (
    <View aria-hidden style={useStyles().tile}>
      <AppText variant="large" ink="onAction" allowFontScaling={false}>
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
