import type { FieldProps } from './field';

export interface DateTimeFieldProps extends FieldProps {
  /** 'YYYY-MM-DD' for a date and 'HH:mm' for a time. Empty or `null` when there is none. */
  value: string | null;
  /** Receives an empty string when the field is cleared or incomplete. */
  onChange: (value: string) => void;
  /** Offers to remove the value. */
  clearable?: boolean;
}

export interface DateTimePickerProps extends DateTimeFieldProps {
  mode: 'date' | 'time';
}
