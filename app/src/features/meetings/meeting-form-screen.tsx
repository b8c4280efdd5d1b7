import type { scheduleMeeting } from '@forum/core/features/meetings/commands';
import { meetingFormSchema, type MeetingForm } from '@forum/core/features/meetings/forms';
import { toMeetingTimes } from '@forum/core/features/meetings/local-times';
import { meetings } from '@forum/core/features/meetings/tables';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDateField, FormSelect, FormTextField } from '@/data/form-fields';
import { FormScreen } from '@/data/form-screen';
import { useSync } from '@/data/sync-context';
import { useSchemaForm } from '@/data/use-form';
import { useTimeZone } from '@/data/use-now';
import { Checkbox } from '@/ui/checkbox';
import { Stack } from '@/ui/layout';
import type { ScreenProps } from '@/ui/screen';
import { CalendarFields } from './calendar/calendar-fields';
import { useMeetingCalendar } from './calendar/use-meeting-calendar';
import { DateTimeFields } from './date-time-fields';
import { listTimeZoneOptions } from './time-zone-options';
import { useSuggestedTitle } from './use-suggested-title';

interface MeetingFormScreenProps extends Pick<ScreenProps, 'title' | 'back'> {
  meetingId: string;
  command: typeof scheduleMeeting;
  defaultValues: Omit<MeetingForm, 'isInCalendar' | 'isTitleInCalendar'>;
  onSaved: () => void;
}

export function MeetingFormScreen({
  meetingId,
  command,
  defaultValues,
  onSaved,
  ...screen
}: MeetingFormScreenProps): ReactElement {
  const sync = useSync();
  const viewerTimeZone = useTimeZone();
  const calendar = useMeetingCalendar();
  const link = calendar.links[meetingId];

  async function saveMeeting({
    title,
    location,
    isInCalendar,
    isTitleInCalendar,
    ...times
  }: MeetingForm): Promise<void> {
    await sync.execute(command, { id: meetingId, title, location, ...toMeetingTimes(times) });
    const meeting = await sync.getRow(meetings, meetingId);
    if (meeting && isInCalendar) await calendar.saveMeetings([meeting], { includesTitle: isTitleInCalendar });
    else if (meeting && link) await calendar.removeMeeting(meeting);
  }

  const form = useSchemaForm(meetingFormSchema, {
    defaultValues: {
      ...defaultValues,
      isInCalendar: link !== undefined,
      isTitleInCalendar: link?.includesTitle ?? false,
    },
    onSubmit: saveMeeting,
    onSuccess: onSaved,
  });
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });
  useSuggestedTitle(form, startDate);

  return (
    <FormScreen {...screen} form={form} submitLabel="Save meeting">
      <FormTextField form={form} name="title" label="Title" />
      <Stack gap="xs">
        <DateTimeFields form={form} names={['startDate', 'startTime', 'endTime']} />
        <Checkbox
          label="Runs over several days"
          checked={endDate !== null}
          onChange={(isChecked) => form.setValue('endDate', isChecked ? startDate : null, { shouldDirty: true })}
        />
        {endDate !== null && <FormDateField form={form} name="endDate" label="Last day" />}
      </Stack>
      <FormTextField form={form} name="location" label="Location" placeholder="A place or a video link" />
      <FormSelect
        form={form}
        name="timeZone"
        label="Time zone"
        options={listTimeZoneOptions([defaultValues.timeZone, viewerTimeZone])}
      />
      <CalendarFields form={form} />
    </FormScreen>
  );
}
