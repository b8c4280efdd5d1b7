import { dateSchema, timeZoneSchema } from '../../sync/column-types';
import { formatDate } from '../../time/format';
import * as z from '../../zod';
import { toLocalTimes, toMeetingTimes, type LocalTimes } from './local-times';
import { findDurationError } from './schedule';
import { meetings } from './tables';

export const meetingDateSchema = dateSchema.regex(/^2[01]/, 'Check the year.');
const meetingTimeSchema = z.iso.time({ precision: -1, error: 'Choose a time.' });

export const localTimesSchema = z.object({
  startDate: meetingDateSchema,
  startTime: meetingTimeSchema,
  endDate: meetingDateSchema.nullable(),
  endTime: meetingTimeSchema,
  timeZone: timeZoneSchema,
});

export const calendarFields = { isInCalendar: z.boolean(), isTitleInCalendar: z.boolean() };

export interface TimeIssue {
  field: keyof LocalTimes;
  message: string;
}

/** Checks the fields of `times` against each other. Returns no issue while one of them is invalid by itself. */
export function listTimeIssues(times: LocalTimes): TimeIssue[] {
  if (!localTimesSchema.safeParse(times).success) return [];
  const meetingTimes = toMeetingTimes(times);
  const datesByField = { startTime: times.startDate, endTime: times.endDate ?? times.startDate };
  const issues: TimeIssue[] = (['startTime', 'endTime'] as const)
    .filter((field) => toLocalTimes(meetingTimes)[field] !== times[field])
    .map((field) => ({ field, message: `The clocks skip this time on ${formatDate(datesByField[field], 'short')}.` }));
  const durationError = findDurationError(meetingTimes);
  if (durationError) issues.push({ field: times.endDate ? 'endDate' : 'endTime', message: durationError });
  return issues;
}

export const meetingFormSchema = localTimesSchema
  .extend({ title: meetings.columns.title.schema, location: meetings.columns.location.schema, ...calendarFields })
  .superRefine((values, context) => {
    for (const { field, message } of listTimeIssues(values)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });

export type MeetingForm = z.input<typeof meetingFormSchema>;

/** Returns "February forum", or "Forum" while `startDate` is incomplete. */
export function suggestTitle(startDate: string): string {
  return meetingDateSchema.safeParse(startDate).success ? `${formatDate(startDate, 'month')} forum` : 'Forum';
}
