import type { ReactElement } from 'react';
import { Field, useFieldBoxStyle, type FieldProps } from './field';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Pressable } from './pressable';
import { Text } from './text';

interface FieldButtonProps extends FieldProps {
  valueLabel: string | undefined;
  placeholder: string;
  icon: IconComponent;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker. */
export function FieldButton({
  valueLabel,
  placeholder,
  icon,
  disabled,
  onPress,
  ...field
}: FieldButtonProps): ReactElement {
  const boxStyle = useFieldBoxStyle(field.error);
  const text = valueLabel ?? placeholder;
  return (
    <Field {...field}>
      <Pressable aria-label={`${field.label}: ${text}`} disabled={disabled} onPress={onPress} style={boxStyle}>
        <Row gap="sm">
          <Text grow tone={valueLabel === undefined ? 'muted' : 'text'} numberOfLines={1}>
            {text}
          </Text>
          <Icon icon={icon} tone="muted" />
        </Row>
      </Pressable>
    </Field>
  );
}
