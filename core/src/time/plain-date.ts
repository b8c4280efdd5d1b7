import { defineFormat, type Instant } from './date-time-format';

// A plain date is 'YYYY-MM-DD', a plain month 'YYYY-MM' and a plain time 'HH:mm'. None belongs to a time zone.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const getDateFormat = defineFormat({ year: 'numeric', month: '2-digit', day: '2-digit' });
const getTimeFormat = defineFormat({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });

/** Returns the plain date that a calendar in `timeZone` shows at `instant`. */
export function getPlainDate(instant: Instant, timeZone: string): string {
  const [month = '', day = '', year = ''] = getDateFormat(timeZone).format(new Date(instant)).split('/');
  return `${year.padStart(4, '0')}-${month}-${day}`;
}

/** Returns the plain time that a clock in `timeZone` shows at `instant`. */
export function getPlainTime(instant: Instant, timeZone: string): string {
  // On Android, Hermes requests the hours 1 to 24 from ICU for every 24-hour `hourCycle`.
  return getTimeFormat(timeZone).format(new Date(instant)).replace(/^24/, '00');
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
