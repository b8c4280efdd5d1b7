import { getDayOfWeek, parseDate } from '@internationalized/date';
import { addDays, DAY_MS, getPlainDate, getPlainTime } from '../../time/plain-date';
import { sortByStart, type ScheduleEntry } from './schedule';
import type { ReadableMeeting } from './tables';

export type MeetingTimes = Pick<ReadableMeeting, 'startsAt' | 'endsAt' | 'timeZone'>;

/** A meeting's times as members enter them: plain dates and times in `timeZone`. */
export interface LocalTimes {
  startDate: string;
  startTime: string;
  /** `null` if the meeting ends on `startDate`. */
  endDate: string | null;
  endTime: string;
  timeZone: string;
}

export const DAYS_PER_WEEK = 7;

function parseAsUtc(date: string, time: string): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Date libraries read this from `formatToParts`, which Hermes on iOS does not implement reliably. */
function getOffsetMs(instantMs: number, timeZone: string): number {
  return parseAsUtc(getPlainDate(instantMs, timeZone), getPlainTime(instantMs, timeZone)) - instantMs;
}

/** A `time` that a clock change skips moves forward by the change; one that it repeats is the earlier instant. */
export function toInstant(date: string, time: string, timeZone: string): string {
  const localMs = parseAsUtc(date, time);
  const offsetBeforeMs = getOffsetMs(localMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(localMs + DAY_MS, timeZone);
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(localMs - offsetMs, timeZone) === offsetMs,
  );
  return new Date(localMs - (validOffsetMs ?? offsetBeforeMs)).toISOString();
}

export function toMeetingTimes({ startDate, startTime, endDate, endTime, timeZone }: LocalTimes): MeetingTimes {
  return {
    startsAt: toInstant(startDate, startTime, timeZone),
    endsAt: toInstant(endDate ?? startDate, endTime, timeZone),
    timeZone,
  };
}

export function toLocalTimes({ startsAt, endsAt, timeZone }: MeetingTimes): LocalTimes {
  const startDate = getPlainDate(startsAt, timeZone);
  const endDate = getPlainDate(endsAt, timeZone);
  return {
    startDate,
    startTime: getPlainTime(startsAt, timeZone),
    endDate: endDate === startDate ? null : endDate,
    endTime: getPlainTime(endsAt, timeZone),
    timeZone,
  };
}

/** From a second Tuesday, returns the second Tuesday `monthCount` months later. A fifth weekday becomes the fourth. */
export function addMonthsByWeekday(date: string, monthCount: number): string {
  const start = parseDate(date);
  const weekIndex = Math.min(Math.floor((start.day - 1) / DAYS_PER_WEEK), 3);
  const firstDay = start.set({ day: 1 }).add({ months: monthCount });
  const dayOffset =
    (getDayOfWeek(start, 'en-US', 'sun') - getDayOfWeek(firstDay, 'en-US', 'sun') + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return firstDay.add({ days: dayOffset, weeks: weekIndex }).toString();
}

/** Continues the forum's monthly rhythm from its last one-day meeting; without one, proposes a week from `today`. */
export function suggestLocalTimes(
  meetings: readonly (ScheduleEntry & MeetingTimes)[],
  today: string,
  forumTimeZone: string,
): LocalTimes {
  const nextWeek = addDays(today, DAYS_PER_WEEK);
  const lastTimes = sortByStart(meetings)
    .filter(({ status, timeZone }) => status !== 'cancelled' && timeZone === forumTimeZone)
    .map(toLocalTimes)
    .filter(({ endDate }) => endDate === null)
    .at(-1);
  if (!lastTimes) {
    return { startDate: nextWeek, startTime: '14:00', endDate: null, endTime: '18:00', timeZone: forumTimeZone };
  }
  const nextDate = addMonthsByWeekday(lastTimes.startDate, 1);
  return { ...lastTimes, startDate: nextDate > today ? nextDate : nextWeek };
}
