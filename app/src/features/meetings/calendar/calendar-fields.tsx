import type { MeetingForm } from '@forum/core/features/meetings/forms';
import type { ReactElement } from 'react';
import { useWatch, type Path } from 'react-hook-form';
import { FormSwitchRow } from '@/data/form-fields';
import type { Form } from '@/data/use-form';
import { Group } from '@/ui/group';

export function CalendarFields<Values extends Pick<MeetingForm, 'isInCalendar' | 'isTitleInCalendar'>>({
  form,
}: {
  form: Form<Values>;
}): ReactElement {
  const isInCalendar = Boolean(useWatch({ control: form.control, name: 'isInCalendar' as Path<Values> }));
  return (
    <Group>
      <FormSwitchRow
        form={form}
        name={'isInCalendar' as Path<Values>}
        label="Add to device calendar"
        description="By default it reads only “Forum”, with the time and place."
      />
      {isInCalendar && (
        <FormSwitchRow
          form={form}
          name={'isTitleInCalendar' as Path<Values>}
          label="Show the meeting’s name"
          description="Anyone who reads your calendar will see it."
        />
      )}
    </Group>
  );
}
