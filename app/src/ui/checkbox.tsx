import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Stack } from './layout';
import { Pressable } from './pressable';
import { Text, TextSlot } from './text';
import { useColors } from './theme';
import { radii, spacing } from './tokens';

interface CheckboxProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  description?: ReactNode;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  disabled?: boolean;
}

export function Checkbox({ label, hideLabel, description, checked, onChange, disabled }: CheckboxProps): ReactElement {
  const colors = useColors();
  const boxStyle = checked
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.control };
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={typeof description === 'string' ? description : undefined}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      outset={!hideLabel}
      style={[styles.row, Boolean(description) && styles.describedRow]}
    >
      <View style={[styles.box, boxStyle]}>{checked && <Icon icon={Check} size="sm" tone="onPrimary" bold />}</View>
      {!hideLabel && (
        <Stack grow>
          <Text>{label}</Text>
          <TextSlot variant="small" tone="muted">
            {description}
          </TextSlot>
        </Stack>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  describedRow: { alignItems: 'flex-start' },
  box: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.checkbox,
  },
});
