import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useLocked } from '../../hooks/appLock';

/** Covers an open sheet too. iOS would refuse to show a second modal beside one. */
function OverEverything({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      aria-label="App lock"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={BackHandler.exitApp}
    >
      {children}
    </Modal>
  );
}

/** Hides the app while it is locked. Its screens stay mounted, so a half-made order is still there afterwards. */
export function LockGate({ cover, children }: { cover: ReactNode; children: ReactNode }): ReactNode {
  const locked = useLocked();
  return (
    <>
      <View collapsable={false} aria-hidden={locked} style={[styles.app, locked && styles.hidden]}>
        {children}
      </View>
      {locked && <OverEverything>{cover}</OverEverything>}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
