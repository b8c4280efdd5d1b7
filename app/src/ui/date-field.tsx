import type { ReactElement } from 'react';
import type { DateTimeFieldProps } from './date-time-field-props';
import { DateTimePicker } from './date-time-picker';

export function DateField(props: DateTimeFieldProps): ReactElement {
  return <DateTimePicker mode="date" {...props} />;
}
