import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import type { SliderProps } from './slider-props';
import { useColors } from './theme';
import { sizes } from './tokens';

export function Slider({ label, value, min, max, step = 1, color = 'primary', onChange }: SliderProps): ReactElement {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ min, max, now: value, text: String(value) }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colors[color]}
      maximumTrackTintColor={colors.control}
      thumbTintColor={colors[color]}
      style={{ flexGrow: 1, height: sizes.touchTarget }}
    />
  );
}
