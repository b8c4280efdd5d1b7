import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { lightColors } from '@/ui/tokens';

const DISPLAY_SIZE = 208;
const QUIET_ZONE_MODULES = 4;

/** Dark on light in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ label, text }: { label: string; text: string }): ReactElement {
  const { size, data } = useMemo(() => encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES }), [text]);
  const path = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={DISPLAY_SIZE} height={DISPLAY_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={QUIET_ZONE_MODULES - 1} fill={lightColors.surface} />
        <Path d={path} fill={lightColors.text} />
      </Svg>
    </View>
  );
}
