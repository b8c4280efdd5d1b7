import type { SeriesForm } from '@forum/core/features/meetings/series/forms';
import { describeRecurrence, RECURRENCES, resolveRecurrence } from '@forum/core/features/meetings/series/recurrence';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Form } from '@/data/use-form';
import { Select } from '@/ui/select';

/** Offers the recurrences that `firstDate` can start. */
export function RecurrenceField({ form, firstDate }: { form: Form<SeriesForm>; firstDate: string }): ReactElement {
  const { field } = useController({ control: form.control, name: 'recurrence' });
  const recurrences = RECURRENCES.filter((recurrence) => resolveRecurrence(recurrence, firstDate) === recurrence);
  return (
    <Select
      label="Repeats"
      options={recurrences.map((value) => ({ value, label: describeRecurrence(value, firstDate) }))}
      value={resolveRecurrence(field.value, firstDate)}
      onChange={field.onChange}
    />
  );
}
