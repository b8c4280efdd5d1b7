import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Field, useFieldBoxStyle, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { spacing } from './tokens';

export interface StepperProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => unknown;
}

export function Stepper({
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
  ...field
}: StepperProps): ReactElement {
  const boxStyle = useFieldBoxStyle(field.error);
  return (
    <Field {...field}>
      <Row gap="sm" justify="between" style={[boxStyle, { paddingHorizontal: spacing.xxs }]}>
        <IconButton
          label={`Decrease ${field.label}`}
          icon={Minus}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text aria-live="polite" weight="medium" tabular>
          {formatValue(value)}
        </Text>
        <IconButton
          label={`Increase ${field.label}`}
          icon={Plus}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Field>
  );
}
