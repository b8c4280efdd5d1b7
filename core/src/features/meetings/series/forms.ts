import { dateSchema } from '../../../sync/column-types';
import * as z from '../../../zod';
import { calendarFields, listTimeIssues, localTimesSchema, meetingDateSchema, suggestTitle } from '../forms';
import { toMeetingTimes, type LocalTimes } from '../local-times';
import { meetings, type Meeting } from '../tables';
import { MAX_SERIES_LENGTH } from './commands';
import { listOccurrenceDates, RECURRENCES } from './recurrence';

const seriesFieldsSchema = localTimesSchema.omit({ endDate: true }).extend({
  recurrence: z.enum(RECURRENCES),
  count: z.int().min(2).max(MAX_SERIES_LENGTH),
  skippedDates: z.array(dateSchema),
  location: meetings.columns.location.schema,
  ...calendarFields,
});

export type SeriesForm = z.input<typeof seriesFieldsSchema>;

/** Each occurrence has the same local times, so its instants follow the zone's clock changes. */
export function listSeriesTimes(series: SeriesForm): LocalTimes[] {
  if (!meetingDateSchema.safeParse(series.startDate).success) return [];
  const { startTime, endTime, timeZone } = series;
  return listOccurrenceDates(series.recurrence, series.startDate, series.count)
    .filter((date) => !series.skippedDates.includes(date))
    .map((startDate) => ({ startDate, startTime, endDate: null, endTime, timeZone }));
}

export const seriesFormSchema = seriesFieldsSchema.superRefine((series, context) => {
  if (!seriesFieldsSchema.safeParse(series).success) return;
  const occurrences = listSeriesTimes(series);
  if (occurrences.length === 0) {
    context.addIssue({ code: 'custom', path: ['skippedDates'], message: 'Keep at least one date.' });
  }
  for (const { field, message } of occurrences.flatMap(listTimeIssues)) {
    context.addIssue({ code: 'custom', path: [field], message });
  }
});

export function buildSeriesMeetings(
  series: SeriesForm,
  generateId: () => string,
): Pick<Meeting, 'id' | 'title' | 'location' | 'startsAt' | 'endsAt' | 'timeZone'>[] {
  return listSeriesTimes(series).map((times) => ({
    id: generateId(),
    title: suggestTitle(times.startDate),
    location: series.location,
    ...toMeetingTimes(times),
  }));
}
