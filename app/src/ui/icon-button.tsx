import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { useColors, type Tone } from './theme';
import { radii, sizes, spacing } from './tokens';

const fills = { plain: undefined, surface: 'card', outlined: 'surface', primary: 'primary' } as const;

interface IconButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  /** The button's name for screen readers. */
  label: string;
  icon: IconComponent;
  variant?: keyof typeof fills;
  tone?: Tone;
  large?: boolean;
  /** A `Badge` for the top right corner. */
  badge?: ReactNode;
}

export function IconButton({
  label,
  icon,
  variant = 'plain',
  tone,
  large,
  badge,
  ...props
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const fill = fills[variant];
  return (
    <Pressable
      {...props}
      aria-label={label}
      style={[
        styles.button,
        large && styles.large,
        fill && { backgroundColor: colors[fill] },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors.control },
      ]}
    >
      <Icon icon={icon} size="lg" tone={variant === 'primary' ? 'onPrimary' : tone} />
      {badge !== undefined && <View style={styles.badge}>{badge}</View>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', borderRadius: radii.pill },
  large: { width: 56, height: 56 },
  badge: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
});
