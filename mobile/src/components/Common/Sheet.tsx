import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

type Props = { title: string; onClose: () => void; children: ReactNode };

/** A question or a short form over the screen. It shows for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} style={styles.sheet}>
          <Column style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}>
            <Row>
              <Column fill>
                <AppText role="heading" aria-level={2} variant="large">
                  {title}
                </AppText>
              </Column>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </Row>
            {children}
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colours.scrim },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: size.column,
    backgroundColor: colours.solid,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  content: { paddingHorizontal: space.gutter, paddingTop: space.md },
}));
