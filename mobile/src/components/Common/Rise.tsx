import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';
import { space } from '../../theme/tokens';

const DURATION_MS = 180;

/** Content fades and rises into place. It starts half visible, so the motion never makes anyone wait. */
export function Rise({ style, children }: ViewProps): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: reduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.quad),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [progress]);

  const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: [0.5, 1] });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [space.sm, 0] });
  return <Animated.View style={[style, { opacity, transform: [{ translateY }] }]}>{children}</Animated.View>;
}
