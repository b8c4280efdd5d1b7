import type { SeriesForm } from '@forum/core/features/meetings/series/forms';
import { meetings } from '@forum/core/features/meetings/tables';
import { formatDate } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import { xor } from 'es-toolkit/array/xor';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Form } from '@/data/use-form';
import { useRows } from '@/data/use-rows';
import { Checkbox } from '@/ui/checkbox';
import { Field } from '@/ui/field';
import { Group } from '@/ui/group';

export function SeriesDatesField({ form, dates }: { form: Form<SeriesForm>; dates: readonly string[] }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'skippedDates' });
  const bookedDates = useRows(meetings, { status: 'scheduled' }).map(({ startsAt, timeZone }) =>
    getPlainDate(startsAt, timeZone),
  );
  return (
    <Field label="Dates" detail="Untick any to skip" error={fieldState.error?.message}>
      <Group>
        {dates.map((date) => (
          <Checkbox
            key={date}
            label={formatDate(date, 'full')}
            description={bookedDates.includes(date) ? 'There is already a meeting on this day' : undefined}
            checked={!field.value.includes(date)}
            onChange={() => field.onChange(xor(field.value, [date]))}
          />
        ))}
      </Group>
    </Field>
  );
}
