import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Tone } from '../../theme/colours';
import { size, space } from '../../theme/tokens';
import { Callout } from './Callout';

export function toast(message: string, tone: Tone = 'success'): void {
  Toast.show({ text1: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

const CONFIG: ToastConfig = {
  callout: ({ isVisible, text1, props }) =>
    isVisible && (
      <View style={styles.toast}>
        <Callout tone={props.tone} message={text1} />
      </View>
    ),
};

export function Toasts(): ReactNode {
  return <Toast type="callout" config={CONFIG} visibilityTime={3000} topOffset={useSafeAreaInsets().top + space.sm} />;
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: size.column, paddingHorizontal: space.gutter },
});
