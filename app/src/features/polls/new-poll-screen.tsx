import { suggestTitle } from '@forum/core/features/meetings/forms';
import { toLocalTimes, type LocalTimes } from '@forum/core/features/meetings/local-times';
import { meetings, type Meeting } from '@forum/core/features/meetings/tables';
import { createPoll } from '@forum/core/features/polls/commands';
import {
  buildPollOptions,
  createPollFormSchema,
  MAX_DAY_COUNT,
  shiftOption,
  type PollForm,
} from '@forum/core/features/polls/forms';
import { countDaysBetween } from '@forum/core/time/plain-date';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSelect, FormStepper, FormTextField } from '@/data/form-fields';
import { FormScreen } from '@/data/form-screen';
import { useSync } from '@/data/sync-context';
import { useSchemaForm } from '@/data/use-form';
import { useTimeZone } from '@/data/use-now';
import { useRow } from '@/data/use-row';
import { listTimeZoneOptions } from '@/features/meetings/time-zone-options';
import { useCurrentInstant } from '@/features/meetings/use-current-instant';
import { useSuggestedTimes } from '@/features/meetings/use-suggested-times';
import { useSuggestedTitle } from '@/features/meetings/use-suggested-title';
import { Columns } from '@/ui/layout';
import { OptionsField } from './options-field';

function buildDefaultValues(meeting: Meeting | undefined, suggestedTimes: LocalTimes): PollForm {
  const times = meeting ? toLocalTimes(meeting) : suggestedTimes;
  const weekOffsets = meeting ? [1, 2] : [0, 1];
  return {
    title: meeting?.title ?? suggestTitle(times.startDate),
    location: meeting?.location ?? '',
    timeZone: times.timeZone,
    dayCount: countDaysBetween(times.startDate, times.endDate ?? times.startDate) + 1,
    options: weekOffsets.map((weekCount) => shiftOption(times, weekCount)),
  };
}

/** With a `meetingId` parameter, the poll is about moving that meeting. */
export function NewPollScreen(): ReactElement {
  const sync = useSync();
  const [id] = useState(sync.generateId);
  const meeting = useRow(meetings, useLocalSearchParams<{ meetingId?: string }>().meetingId);
  const defaultValues = buildDefaultValues(meeting, useSuggestedTimes());
  const timeZoneOptions = listTimeZoneOptions([defaultValues.timeZone, useTimeZone()]);

  function savePoll(poll: PollForm): Promise<void> {
    const { title, location, timeZone } = poll;
    const meetingId = meeting?.id ?? null;
    return sync.execute(createPoll, { id, title, location, timeZone, meetingId, options: buildPollOptions(poll) });
  }

  const form = useSchemaForm(createPollFormSchema(useCurrentInstant()), {
    defaultValues,
    onSubmit: savePoll,
    onSuccess: () => router.replace(`/meetings/polls/${id}`),
  });
  const firstDate = useWatch({ control: form.control, name: 'options.0.startDate' });
  useSuggestedTitle(form, meeting ? toLocalTimes(meeting).startDate : firstDate);

  return (
    <FormScreen
      form={form}
      title={meeting ? 'Find a new date' : 'Find a date'}
      overline={meeting?.title}
      subtitle="Propose a few times, and everyone says which would work."
      back={meeting ? { label: 'Meeting', href: `/meetings/${meeting.id}` } : { label: 'Meetings', href: '/meetings' }}
      submitLabel="Start poll"
    >
      {!meeting && <FormTextField form={form} name="title" label="Title" nextField="location" />}
      {!meeting && <FormTextField form={form} name="location" label="Location" placeholder="A place or a video link" />}
      <OptionsField form={form} />
      <Columns stackOnPhone>
        <FormStepper
          form={form}
          name="dayCount"
          label="Length"
          min={1}
          max={MAX_DAY_COUNT}
          formatValue={(dayCount) => (dayCount === 1 ? 'One day' : `${dayCount} days`)}
        />
        <FormSelect form={form} name="timeZone" label="Time zone" options={timeZoneOptions} />
      </Columns>
    </FormScreen>
  );
}
