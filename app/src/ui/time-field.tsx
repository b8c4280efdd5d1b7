import type { ReactElement } from 'react';
import type { DateTimeFieldProps } from './date-time-field-props';
import { DateTimePicker } from './date-time-picker';

export function TimeField(props: DateTimeFieldProps): ReactElement {
  return <DateTimePicker mode="time" {...props} />;
}
