import type { ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { DateField } from '@/ui/date-field';
import type { DateTimeFieldProps } from '@/ui/date-time-field-props';
import type { OptionValue } from '@/ui/option';
import { Select, type SelectProps } from '@/ui/select';
import { Stepper, type StepperProps } from '@/ui/stepper';
import { SwitchRow, type SwitchRowProps } from '@/ui/switch-row';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { TimeField } from '@/ui/time-field';
import type { Form } from './use-form';

type BoundProps<Values extends FieldValues, Props> = Omit<Props, 'value' | 'onChange'> & {
  form: Form<Values>;
  name: Path<Values>;
};

/** Enter in a single-line field moves to `nextField`, or submits the form if there is none. */
export function FormTextField<Values extends FieldValues>({
  form,
  name,
  nextField,
  ...props
}: BoundProps<Values, TextFieldProps> & { nextField?: Path<Values> }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const enterKeyProps: Partial<TextFieldProps> = nextField
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextField) }
    : { onSubmitEditing: () => void form.submit() };
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      {...(!props.multiline && enterKeyProps)}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** A `clearable` field stores `null` when it is empty. */
export function FormDateField<Values extends FieldValues>({
  form,
  name,
  ...props
}: BoundProps<Values, DateTimeFieldProps>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <DateField
      value={field.value}
      onChange={(date) => field.onChange(props.clearable && date === '' ? null : date)}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormTimeField<Values extends FieldValues>({
  form,
  name,
  ...props
}: BoundProps<Values, DateTimeFieldProps>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return <TimeField value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />;
}

export function FormSelect<Values extends FieldValues>({
  form,
  name,
  ...props
}: BoundProps<Values, SelectProps<OptionValue>>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return <Select value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />;
}

export function FormStepper<Values extends FieldValues>({
  form,
  name,
  ...props
}: BoundProps<Values, StepperProps>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return <Stepper value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />;
}

export function FormSwitchRow<Values extends FieldValues>({
  form,
  name,
  ...props
}: BoundProps<Values, SwitchRowProps>): ReactElement {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}
