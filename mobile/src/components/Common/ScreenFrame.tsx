import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { Backdrop } from './Backdrop';
import { Column } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { Rise } from './Rise';
import { ScreenHeader } from './ScreenHeader';
import { useScrolling } from './useScrolling';

type Props = {
  title?: string;
  headerAction?: ReactNode;
  /** Takes the place of the title and its back button. */
  header?: ReactNode;
  /** Stays in sight, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** The child is a `ScreenList`, which does its own scrolling. */
  holdsList?: boolean;
  children: ReactNode;
};

/** Owns the backdrop, safe area, header, offline banner, scrolling and keyboard of every screen. */
export function ScreenFrame({ title, headerAction, header, footer, onRefresh, holdsList, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inTab = use(BottomTabBarHeightContext) !== undefined;
  const scrolling = useScrolling(onRefresh);
  return (
    <View role="main" style={[styles.fill, { paddingTop: insets.top, paddingBottom: inTab ? 0 : insets.bottom }]}>
      <Backdrop />
      {/* Android draws edge to edge and no longer resizes for the keyboard, so it needs the padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <Column style={styles.top}>
          {title ? <ScreenHeader title={title} withBack={!inTab} action={headerAction} /> : header}
          <OfflineBanner />
        </Column>
        <Rise style={styles.fill}>{holdsList ? children : <ScrollView {...scrolling}>{children}</ScrollView>}</Rise>
        {footer ? (
          <ScrollView keyboardShouldPersistTaps="always" alwaysBounceVertical={false} style={styles.bottom}>
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          </ScrollView>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  top: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.sm },
  // With very large text a footer scrolls, and leaves the screen some room.
  bottom: { flexGrow: 0, flexShrink: 0, maxHeight: '68%', borderTopColor: colours.edge, borderTopWidth: 1 },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.md },
}));
