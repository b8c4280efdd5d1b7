import { formatDate, formatPlainTime } from '@forum/core/time/format';
import { getPlainDate, getPlainTime, MINUTE_MS } from '@forum/core/time/plain-date';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from './button';
import type { DateTimePickerProps } from './date-time-field-props';
import { FieldButton } from './field-button';
import { Stack } from './layout';
import { Sheet } from './sheet';
import { useColors } from './theme';

/** The picker runs in UTC, so that no offset or clock change of the device's zone alters a plain value. */
const PICKER_TIME_ZONE = 'UTC';

const modes = {
  date: {
    icon: Calendar,
    placeholder: 'Choose a date',
    display: 'inline',
    formatValue: formatDate,
    getValue: getPlainDate,
  },
  time: {
    icon: Clock,
    placeholder: 'Choose a time',
    display: 'spinner',
    formatValue: formatPlainTime,
    getValue: getPlainTime,
  },
} as const;

function getInitialDate(mode: 'date' | 'time', value: string | null): Date {
  if (value) return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * MINUTE_MS);
}

export function DateTimePicker({ mode, value, onChange, clearable, ...field }: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const { icon, placeholder, display, formatValue, getValue } = modes[mode];

  function commitDate(date: Date): void {
    setDraftDate(null);
    onChange(getValue(date.getTime(), PICKER_TIME_ZONE));
  }

  function openPicker(): void {
    const initialDate = getInitialDate(mode, value);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        timeZoneName: PICKER_TIME_ZONE,
        onValueChange: (_event, date) => commitDate(date),
      });
    } else {
      setDraftDate(initialDate);
    }
  }

  return (
    <Stack>
      <FieldButton
        {...field}
        icon={icon}
        placeholder={placeholder}
        valueLabel={value ? formatValue(value) : undefined}
        onPress={openPicker}
      />
      {clearable && Boolean(value) && (
        <Stack align="end">
          <Button
            variant="text"
            compact
            label="Clear"
            accessibilityLabel={`Clear ${field.label}`}
            onPress={() => onChange('')}
          />
        </Stack>
      )}
      {draftDate && (
        <Sheet
          title={field.label}
          onClose={() => setDraftDate(null)}
          footer={<Button label="Done" onPress={() => commitDate(draftDate)} />}
        >
          <Stack align="center">
            <NativePicker
              mode={mode}
              display={display}
              value={draftDate}
              timeZoneName={PICKER_TIME_ZONE}
              accentColor={colors.primary}
              onValueChange={(_event, date) => setDraftDate(date)}
            />
          </Stack>
        </Sheet>
      )}
    </Stack>
  );
}
