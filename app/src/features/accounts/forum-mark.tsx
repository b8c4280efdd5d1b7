import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '@/ui/theme';

const SEAT_COUNT = 8;
const SEAT_RING_RADIUS = 58;

/** Eight members around a table, inside a closed ring. It fills its parent. */
export function ForumMark(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
        <Circle r={98} fill="none" stroke={colors.primary} strokeOpacity={0.18} strokeWidth={0.5} />
        <Circle r={86} fill="none" stroke={colors.accent} strokeWidth={0.7} />
        <Circle r={36} fill={colors.primary} fillOpacity={0.12} />
        {Array.from({ length: SEAT_COUNT }, (_, index) => {
          const angle = (2 * Math.PI * index) / SEAT_COUNT;
          return (
            <Circle
              key={index}
              cx={SEAT_RING_RADIUS * Math.sin(angle)}
              cy={-SEAT_RING_RADIUS * Math.cos(angle)}
              r={13}
              fill={index === 0 ? colors.accent : colors.primary}
            />
          );
        })}
      </Svg>
    </View>
  );
}
