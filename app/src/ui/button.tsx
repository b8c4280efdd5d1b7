import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Pressable, type PressTarget } from './pressable';
import { Text } from './text';
import { useColors } from './theme';
import { radii, sizes, spacing, type ColorName } from './tokens';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

const variants: Record<ButtonVariant, { content: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'primary', border: 'control' },
  text: { content: 'primary' },
  destructive: { content: 'negative', border: 'negative' },
};

export interface ButtonProps extends PressTarget {
  label: string;
  /** A longer name for screen readers, where several buttons share a `label`. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  compact?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Fills the remaining width of a `Row`. */
  grow?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  compact,
  icon,
  trailingIcon,
  busy,
  grow,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { content, fill, border } = variants[variant];
  const isText = variant === 'text';
  const iconSize = compact ? 'sm' : 'md';
  return (
    <Pressable
      {...props}
      aria-label={accessibilityLabel}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      outset={isText}
      style={grow && styles.grow}
      shapeStyle={[
        styles.shape,
        compact && styles.compact,
        isText && styles.text,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} size={iconSize} tone={content} />
      )}
      <Text variant={compact ? 'small' : 'body'} weight={isText ? 'medium' : 'semibold'} tone={content} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={iconSize} tone={content} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.compactControl, paddingHorizontal: spacing.md },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: 0, gap: spacing.xs },
});
