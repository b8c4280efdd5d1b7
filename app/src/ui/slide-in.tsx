import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';

/** Moves into position from `offset` points below when mounted, unless the system asks for reduced motion. */
export function SlideIn({ offset, style, ...props }: ViewProps & { offset: number }): ReactElement {
  const [translateY] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      Animated.timing(translateY, {
        toValue: 0,
        duration: isMotionReduced ? 0 : 200,
        easing: Easing.out(Easing.poly(3)),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
  }, [translateY]);

  return <Animated.View {...props} style={[style, { transform: [{ translateY }] }]} />;
}
