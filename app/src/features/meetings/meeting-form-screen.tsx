import type { scheduleMeeting } from '@forum/core/features/meetings/commands';
import { meetingFormSchema, suggestTitle, type MeetingForm } from '@forum/core/features/meetings/forms';
import { toMeetingTimes } from '@forum/core/features/meetings/local-times';
import { meetings } from '@forum/core/features/meetings/tables';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDateField, FormSelect, FormSwitchRow, FormTextField, FormTimeField } from '@/data/form-fields';
import { FormScreen } from '@/data/form-screen';
import { useSync } from '@/data/sync-context';
import { useSchemaForm, type Form } from '@/data/use-form';
import { useTimeZone } from '@/data/use-now';
import { Checkbox } from '@/ui/checkbox';
import { Group } from '@/ui/group';
import { Columns, Stack } from '@/ui/layout';
import type { ScreenProps } from '@/ui/screen';
import { useMeetingCalendar } from './calendar/use-meeting-calendar';
import { listTimeZoneOptions } from './time-zone-options';

interface MeetingFormScreenProps extends Pick<ScreenProps, 'title' | 'back'> {
  meetingId: string;
  command: typeof scheduleMeeting;
  defaultValues: Omit<MeetingForm, 'isInCalendar' | 'isTitleInCalendar'>;
  onSaved: () => void;
}

/** Keeps a suggested title in step with the date. A title that the member typed stays. */
function useSuggestedTitle({ getValues, setValue }: Form<MeetingForm>, startDate: string): void {
  const suggestion = suggestTitle(startDate);
  const previousSuggestion = useRef(suggestion);
  useEffect(() => {
    if (getValues('title') === previousSuggestion.current) setValue('title', suggestion);
    previousSuggestion.current = suggestion;
  }, [getValues, setValue, suggestion]);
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
  const [startDate, endDate, isInCalendar] = useWatch({
    control: form.control,
    name: ['startDate', 'endDate', 'isInCalendar'],
  });
  useSuggestedTitle(form, startDate);

  return (
    <FormScreen {...screen} form={form} submitLabel="Save meeting">
      <FormTextField form={form} name="title" label="Title" />
      <Stack gap="xs">
        <Columns stackOnPhone>
          <FormDateField form={form} name="startDate" label="Date" />
          <Columns>
            <FormTimeField form={form} name="startTime" label="Start time" />
            <FormTimeField form={form} name="endTime" label="End time" />
          </Columns>
        </Columns>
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
      <Group>
        <FormSwitchRow
          form={form}
          name="isInCalendar"
          label="Add to device calendar"
          description="By default it reads only “Forum”, with the time and place."
        />
        {isInCalendar && (
          <FormSwitchRow
            form={form}
            name="isTitleInCalendar"
            label="Show the meeting’s name"
            description="Anyone who reads your calendar will see it."
          />
        )}
      </Group>
    </FormScreen>
  );
}
