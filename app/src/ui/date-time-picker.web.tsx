import { useId, type ReactElement } from 'react';
import type { DateTimePickerProps } from './date-time-field-props';
import { Field } from './field';
import { useColors } from './theme';
import { inputTypography } from './tokens';

/** Without a maximum, Chromium accepts six-digit years. */
const MAX_DATE = '9999-12-31';

export function DateTimePicker({ mode, value, onChange, clearable, ...field }: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const messageId = useId();
  const borderColor = field.error ? colors.negative : colors.control;
  return (
    <Field {...field} messageId={messageId}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        aria-describedby={(field.error ?? field.hint) ? messageId : undefined}
        required={!clearable}
        max={mode === 'date' ? MAX_DATE : undefined}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...inputTypography, color: colors.text, backgroundColor: colors.surface, borderColor }}
      />
    </Field>
  );
}
