import { updateParkingItem } from '@forum/core/features/parking-lot/commands';
import type { ParkingItem } from '@forum/core/features/parking-lot/tables';
import { formatDate } from '@forum/core/time/format';
import { addDays } from '@forum/core/time/plain-date';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { FormDateField } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useCommandForm } from '@/data/use-form';
import { useToday } from '@/data/use-now';
import { Chip } from '@/ui/chip';
import { FieldButton } from '@/ui/field-button';
import { Row } from '@/ui/layout';
import { spacing } from '@/ui/tokens';

function DueDateSheet({ item: { id, dueDate }, onClose }: { item: ParkingItem; onClose: () => void }): ReactElement {
  const today = useToday();
  const form = useCommandForm(updateParkingItem, { defaultValues: { id, dueDate }, onSuccess: onClose });
  const presets = [
    { label: 'Today', date: today },
    { label: 'In a week', date: addDays(today, 7) },
    { label: 'No due date', date: null },
  ];
  return (
    <FormSheet title="Due date" form={form} submitLabel="Save" onClose={onClose}>
      <FormDateField form={form} name="dueDate" label="Date" clearable />
      <Row wrap style={{ columnGap: spacing.sm }}>
        {presets.map(({ label, date }) => (
          <Chip key={label} label={label} onPress={() => form.setValue('dueDate', date, { shouldDirty: true })} />
        ))}
      </Row>
    </FormSheet>
  );
}

/** The date is edited in a sheet, because a browser's date input reports every partly typed year as a change. */
export function DueDateField({ item }: { item: ParkingItem }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        label="Due date"
        valueLabel={item.dueDate ? formatDate(item.dueDate) : undefined}
        placeholder="None"
        icon={CalendarDays}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DueDateSheet item={item} onClose={() => setIsOpen(false)} />}
    </>
  );
}
