import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToneColor, type Tone } from './theme';
import { iconSizes } from './tokens';

/** The default export of `lucide-react-native/icons/NAME`. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: keyof typeof iconSizes;
  tone?: Tone;
  bold?: boolean;
}

/** Icons are decorative: the control or text beside one carries its meaning. */
export function Icon({ icon: Glyph, size = 'md', tone = 'primary', bold }: IconProps): ReactElement {
  const color = useToneColor(tone);
  return (
    <View aria-hidden>
      <Glyph size={iconSizes[size]} color={color} strokeWidth={bold ? 2.2 : 1.7} />
    </View>
  );
}
