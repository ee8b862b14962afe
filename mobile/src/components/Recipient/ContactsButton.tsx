import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { radius, size, space } from '../../theme/tokens';
import { themedStyles, useColours } from '../../theme/useColours';
import { AppText } from '../Common/AppText';
import { Tappable } from '../Common/Tappable';

// With less room the word gives way, because all 11 digits must stay in sight.
const LEAST_WIDTH_FOR_WORD = 320;

export function ContactsButton({ onPress }: { onPress: () => void }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Tappable aria-label="Contacts" onPress={onPress} style={useStyles().button}>
      <BookUser color={useColours().ink.brand} size={size.icon} />
      {width / fontScale >= LEAST_WIDTH_FOR_WORD && (
        <AppText variant="label" ink="brand">
          Contacts
        </AppText>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    backgroundColor: colours.wash.brand,
    borderRadius: radius.small,
  },
}));
