import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import type { Option, OptionValue } from './option';
import { Pressable } from './pressable';
import { Text } from './text';
import { useColors } from './theme';
import { radii, sizes, spacing } from './tokens';

/** With more options, an equal share of a small phone's width does not fit a two-word label. */
const MAX_EQUAL_WIDTH_OPTIONS = 3;

interface SegmentedControlProps<Value extends OptionValue> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <Row role="radiogroup" aria-label={label} background="sunken" radius="control" paddingX="xxs">
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'text' : 'muted';
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={options.length > MAX_EQUAL_WIDTH_OPTIONS ? styles.labelWidth : styles.equalWidth}
            shapeStyle={[
              styles.segment,
              isSelected && { backgroundColor: colors.surface, borderColor: colors.control },
            ]}
          >
            {option.icon && <Icon icon={option.icon} size="sm" tone={tone} />}
            <Text variant="small" weight={isSelected ? 'semibold' : 'medium'} tone={tone} align="center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget - 2 * spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control - spacing.xxs,
  },
});
