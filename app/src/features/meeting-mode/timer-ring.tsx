import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useColors } from '@/ui/theme';

// In the units of the view box, whose origin is the centre.
const RADIUS = 134;
const STROKE_WIDTH = 6;
const TICK_COUNT = 10;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface TimerRingProps {
  /** From 0 to 1. At 0 the whole ring takes the overtime colour. */
  remainingFraction: number;
  isPaused: boolean;
}

/** Fills its parent, which must be square. */
export function TimerRing({ remainingFraction, isPaused }: TimerRingProps): ReactElement {
  const colors = useColors();
  const isExpired = remainingFraction === 0;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-138 -138 276 276" fill="none">
        <Circle r={RADIUS} stroke={isExpired ? colors.negative : colors.hairline} strokeWidth={STROKE_WIDTH} />
        {Array.from({ length: TICK_COUNT }, (_, index) => (
          <Line
            key={index}
            y1={-124}
            y2={-118}
            stroke={colors.control}
            transform={`rotate(${(360 * index) / TICK_COUNT})`}
          />
        ))}
        {!isExpired && (
          <Circle
            r={RADIUS}
            stroke={isPaused ? colors.control : colors.accent}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[remainingFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform="rotate(-90)"
          />
        )}
      </Svg>
    </View>
  );
}
