import { meetingDateSchema } from '@forum/core/features/meetings/forms';
import { MAX_SERIES_LENGTH, scheduleSeries } from '@forum/core/features/meetings/series/commands';
import { buildSeriesMeetings, seriesFormSchema, type SeriesForm } from '@forum/core/features/meetings/series/forms';
import { listOccurrenceDates } from '@forum/core/features/meetings/series/recurrence';
import { meetings } from '@forum/core/features/meetings/tables';
import { difference } from 'es-toolkit/array/difference';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSelect, FormStepper, FormTextField } from '@/data/form-fields';
import { FormScreen } from '@/data/form-screen';
import { useSync } from '@/data/sync-context';
import { useSchemaForm } from '@/data/use-form';
import { useTimeZone } from '@/data/use-now';
import { Columns } from '@/ui/layout';
import { navigateBack } from '@/ui/navigate-back';
import { CalendarFields } from '../calendar/calendar-fields';
import { useMeetingCalendar } from '../calendar/use-meeting-calendar';
import { DateTimeFields } from '../date-time-fields';
import { listTimeZoneOptions } from '../time-zone-options';
import { useSuggestedTimes } from '../use-suggested-times';
import { RecurrenceField } from './recurrence-field';
import { SeriesDatesField } from './series-dates-field';

export function SeriesScreen(): ReactElement {
  const sync = useSync();
  const calendar = useMeetingCalendar();
  const { startDate: suggestedDate, startTime, endTime, timeZone } = useSuggestedTimes();
  const timeZoneOptions = listTimeZoneOptions([timeZone, useTimeZone()]);

  async function saveSeries(series: SeriesForm): Promise<void> {
    const newMeetings = buildSeriesMeetings(series, sync.generateId);
    await sync.execute(scheduleSeries, { meetings: newMeetings });
    if (!series.isInCalendar) return;
    const rows = (await sync.listRows(meetings)).filter((row) => newMeetings.some(({ id }) => id === row.id));
    await calendar.saveMeetings(rows, { includesTitle: series.isTitleInCalendar });
  }

  const form = useSchemaForm(seriesFormSchema, {
    defaultValues: {
      startDate: suggestedDate,
      startTime,
      endTime,
      timeZone,
      recurrence: 'monthly',
      count: 12,
      skippedDates: [],
      location: '',
      isInCalendar: false,
      isTitleInCalendar: false,
    },
    onSubmit: saveSeries,
    onSuccess: () => navigateBack('/meetings'),
  });
  const [firstDate, recurrence, count, skippedDates] = useWatch({
    control: form.control,
    name: ['startDate', 'recurrence', 'count', 'skippedDates'],
  });
  const hasFirstDate = meetingDateSchema.safeParse(firstDate).success;
  const dates = hasFirstDate ? listOccurrenceDates(recurrence, firstDate, count) : [];
  const meetingCount = difference(dates, skippedDates).length;

  return (
    <FormScreen
      form={form}
      title="Plan a year"
      subtitle="Each date becomes an ordinary meeting, with its roles shared out."
      back={{ label: 'Meetings', href: '/meetings' }}
      submitLabel={meetingCount > 1 ? `Schedule ${meetingCount} meetings` : 'Schedule'}
    >
      <DateTimeFields form={form} names={['startDate', 'startTime', 'endTime']} dateLabel="First meeting" />
      <Columns stackOnPhone>
        {hasFirstDate && <RecurrenceField form={form} firstDate={firstDate} />}
        <FormStepper form={form} name="count" label="Number of meetings" min={2} max={MAX_SERIES_LENGTH} />
      </Columns>
      <FormTextField form={form} name="location" label="Location" placeholder="A place or a video link" />
      <FormSelect form={form} name="timeZone" label="Time zone" options={timeZoneOptions} />
      <CalendarFields form={form} />
      {hasFirstDate && <SeriesDatesField form={form} dates={dates} />}
    </FormScreen>
  );
}
