import { z } from 'zod';
import { dateSchema, timeZoneSchema } from '../../sync/column-types';
import { formatDate } from '../../time/format';
import { toLocalTimes, toMeetingTimes } from './local-times';
import { findDurationError } from './schedule';
import { meetings } from './tables';

const meetingDateSchema = dateSchema.regex(/^2[01]/, 'Check the year.');
const meetingTimeSchema = z.iso.time({ precision: -1, error: 'Choose a time.' });

const localTimesSchema = z.object({
  startDate: meetingDateSchema,
  startTime: meetingTimeSchema,
  endDate: meetingDateSchema.nullable(),
  endTime: meetingTimeSchema,
  timeZone: timeZoneSchema,
});

export const meetingFormSchema = localTimesSchema
  .extend({
    title: meetings.columns.title.schema,
    location: meetings.columns.location.schema,
    isInCalendar: z.boolean(),
    isTitleInCalendar: z.boolean(),
  })
  .superRefine((values, context) => {
    if (!localTimesSchema.safeParse(values).success) return;
    const meetingTimes = toMeetingTimes(values);
    for (const field of ['startTime', 'endTime'] as const) {
      if (toLocalTimes(meetingTimes)[field] === values[field]) continue;
      context.addIssue({ code: 'custom', path: [field], message: 'The clocks skip this time on that day.' });
    }
    const message = findDurationError(meetingTimes);
    if (message) context.addIssue({ code: 'custom', path: [values.endDate ? 'endDate' : 'endTime'], message });
  });

export type MeetingForm = z.input<typeof meetingFormSchema>;

/** Returns "February forum", or "Forum" while `startDate` is incomplete. */
export function suggestTitle(startDate: string): string {
  return meetingDateSchema.safeParse(startDate).success ? `${formatDate(startDate, 'month')} forum` : 'Forum';
}
