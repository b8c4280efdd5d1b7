import type { Instant } from '../../time/date-time-format';
import { addDays, getPlainDate, HOUR_MS } from '../../time/plain-date';

/** The longest period that History and Group trends show. */
export const MAX_PERIOD_DAYS = 90;

const CLOSING_DELAY_MS = 48 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Returns the `dayCount` consecutive dates that end with `endDate`, oldest first. */
export function listDates(endDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(endDate, index + 1 - dayCount));
}

/** A day closes 48 hours after it ends in the forum's time zone. */
export function isDayClosed(date: string, now: Instant, forumTimeZone: string): boolean {
  return date < getPlainDate(new Date(now).getTime() - CLOSING_DELAY_MS, forumTimeZone);
}

/** Whether a check-in for `date` joins the group average: the date has begun in some time zone and has not closed. */
export function isDayOpen(date: string, now: Instant, forumTimeZone: string): boolean {
  const latestDate = getPlainDate(new Date(now).getTime() + MAX_UTC_OFFSET_MS, 'UTC');
  return date <= latestDate && !isDayClosed(date, now, forumTimeZone);
}
