import { sortBy } from 'es-toolkit/array/sortBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { timeZoneSchema } from '../../sync/column-types';
import { addDays } from '../../time/plain-date';
import * as z from '../../zod';
import { listTimeIssues, localTimesSchema, meetingDateSchema, type TimeIssue } from '../meetings/forms';
import { DAYS_PER_WEEK, toMeetingTimes, type LocalTimes } from '../meetings/local-times';
import { datePolls, MAX_OPTION_COUNT, MIN_OPTION_COUNT, type PollOption } from './tables';

export const MAX_DAY_COUNT = 7;

const optionFieldsSchema = localTimesSchema.pick({ startDate: true, startTime: true, endTime: true });

const pollFieldsSchema = z.object({
  title: datePolls.columns.title.schema,
  location: datePolls.columns.location.schema,
  timeZone: timeZoneSchema,
  /** The number of calendar days that each option spans. */
  dayCount: z.int().min(1),
  options: z.array(optionFieldsSchema).min(MIN_OPTION_COUNT).max(MAX_OPTION_COUNT),
});

export type PollForm = z.input<typeof pollFieldsSchema>;
type OptionFields = z.input<typeof optionFieldsSchema>;

function toOptionTimes({ dayCount, timeZone }: PollForm, option: OptionFields): LocalTimes {
  return { ...option, endDate: dayCount === 1 ? null : addDays(option.startDate, dayCount - 1), timeZone };
}

function listOptionIssues(poll: PollForm, option: OptionFields, now: string): TimeIssue[] {
  if (!optionFieldsSchema.safeParse(option).success) return [];
  const times = toOptionTimes(poll, option);
  const isDuplicate = poll.options.find((other) => isEqual(other, option)) !== option;
  if (isDuplicate) return [{ field: 'startDate', message: 'This time is already in the poll.' }];
  if (toMeetingTimes(times).startsAt <= now) return [{ field: 'startDate', message: 'This time has passed.' }];
  return listTimeIssues(times);
}

export function createPollFormSchema(now: string): z.ZodType<unknown, PollForm> {
  return pollFieldsSchema.superRefine((poll, context) => {
    poll.options.forEach((option, index) => {
      for (const { field, message } of listOptionIssues(poll, option, now)) {
        // The form has no field for an option's end date.
        context.addIssue({
          code: 'custom',
          path: ['options', index, field === 'endDate' ? 'endTime' : field],
          message,
        });
      }
    });
  });
}

/** Returns the options in order of start. */
export function buildPollOptions(poll: PollForm): PollOption[] {
  const options = poll.options.map((option) => {
    const { startsAt, endsAt } = toMeetingTimes(toOptionTimes(poll, option));
    return { startsAt, endsAt };
  });
  return sortBy(options, ['startsAt']);
}

/** Returns the same times `weekCount` weeks later, or without a date while that of `option` is incomplete. */
export function shiftOption({ startDate, startTime, endTime }: OptionFields, weekCount: number): OptionFields {
  const hasDate = meetingDateSchema.safeParse(startDate).success;
  return { startDate: hasDate ? addDays(startDate, weekCount * DAYS_PER_WEEK) : '', startTime, endTime };
}
