import type { Dimension } from '@forum/core/features/wellness/scores';
import { buildSectorPath } from '@forum/core/features/wellness/wheel-geometry';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { Path } from 'react-native-svg';

/** Close to critical damping, and stiff enough to stay under a moving finger. */
const SPRING = { stiffness: 900, damping: 55, restDisplacementThreshold: 0.02, restSpeedThreshold: 0.2 };

/** Returns a number that follows `target` on a spring, or at once if the system asks for reduced motion. */
function useSpringValue(target: number): number {
  const [animatedValue] = useState(() => new Animated.Value(target));
  const [value, setValue] = useState(target);

  useEffect(() => {
    const listenerId = animatedValue.addListener((state) => setValue(state.value));
    return () => animatedValue.removeListener(listenerId);
  }, [animatedValue]);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMotionReduced) animatedValue.setValue(target);
      else Animated.spring(animatedValue, { ...SPRING, toValue: target, useNativeDriver: false }).start();
    });
  }, [animatedValue, target]);

  return value;
}

interface SectorProps {
  dimension: Dimension;
  score: number;
  color: string;
}

export function Sector({ dimension, score, color }: SectorProps): ReactElement {
  return <Path d={buildSectorPath(dimension, useSpringValue(score))} fill={color} />;
}
