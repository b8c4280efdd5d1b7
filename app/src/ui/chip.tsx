import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Stack } from './layout';
import { Pressable, type PressTarget } from './pressable';
import { Text } from './text';
import { useColors } from './theme';
import { radii, sizes, spacing, type ColorName } from './tokens';

interface ChipProps extends PressTarget {
  label: string;
  accessibilityLabel?: string;
  /** When defined, the chip is a checkbox unless `role` says otherwise. */
  selected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** A leading dot, for a chart's legend. */
  swatch?: ColorName;
  disabled?: boolean;
}

export function Chip({
  label,
  accessibilityLabel = label,
  selected,
  role = selected === undefined ? undefined : 'checkbox',
  icon,
  trailingIcon,
  swatch,
  ...props
}: ChipProps): ReactElement {
  const colors = useColors();
  const tone = selected ? 'primary' : 'text';
  const stateStyle = selected
    ? { borderColor: colors.primary, backgroundColor: colors.primarySoft }
    : { borderColor: colors.control };
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      shapeStyle={[styles.shape, stateStyle]}
    >
      {swatch && <Stack background={swatch} radius="pill" padding="xs" />}
      {icon && <Icon icon={icon} size="sm" tone={tone} />}
      <Text variant="small" weight={selected ? 'semibold' : 'medium'} tone={tone} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size="sm" tone={tone} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.compactControl,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
