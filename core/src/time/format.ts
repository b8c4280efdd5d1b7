import { defineFormat, type Instant } from './date-time-format';
import { countDaysBetween, getPlainDate, getPlainTime } from './plain-date';

const dateFormats = {
  /** Jan 14 */
  short: defineFormat({ month: 'short', day: 'numeric' }),
  /** Jan 14, 2027 */
  medium: defineFormat({ month: 'short', day: 'numeric', year: 'numeric' }),
  /** Thursday, January 14 */
  long: defineFormat({ weekday: 'long', month: 'long', day: 'numeric' }),
  /** Thursday, January 14, 2027 */
  full: defineFormat({ weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' }),
  /** January 2027 */
  monthYear: defineFormat({ month: 'long', year: 'numeric' }),
  /** January */
  month: defineFormat({ month: 'long' }),
  /** Jan */
  monthShort: defineFormat({ month: 'short' }),
  /** Thursday */
  weekday: defineFormat({ weekday: 'long' }),
  /** 14 */
  day: defineFormat({ day: 'numeric' }),
};

/** Formats a plain date or month. It is parsed and formatted in UTC, so it never shifts. */
export function formatDate(date: string, style: keyof typeof dateFormats = 'medium'): string {
  return dateFormats[style]('UTC').format(new Date(date));
}

/** Returns "Today", "Tomorrow", "Yesterday", "Jan 14", or "Jan 14, 2026" for a year other than that of `today`. */
export function formatRelativeDate(date: string, today: string): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1) return 'Tomorrow';
  if (dayOffset === -1) return 'Yesterday';
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
}

/** Formats '14:00' as "2:00 pm". */
export function formatPlainTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${String(hour % 12 || 12)}:${time.slice(3, 5)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Returns "2:00 pm". */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatPlainTime(getPlainTime(instant, timeZone));
}

/** Returns "2:00–5:00 pm", "9:00 am–1:00 pm", or "9:00 am – Jan 16, 1:00 pm" when `end` is on another day. */
export function formatTimeRange(start: Instant, end: Instant, timeZone: string): string {
  const startTime = formatTime(start, timeZone);
  const endTime = formatTime(end, timeZone);
  const endDate = getPlainDate(end, timeZone);
  if (endDate !== getPlainDate(start, timeZone)) return `${startTime} – ${formatDate(endDate, 'short')}, ${endTime}`;
  const hasSameDayPeriod = startTime.slice(-2) === endTime.slice(-2);
  return `${hasSameDayPeriod ? startTime.slice(0, -3) : startTime}–${endTime}`;
}

/** Returns "Today, 2:00 pm" or "Jan 14, 2:00 pm". */
export function formatRelativeDateTime(instant: Instant, now: Instant, timeZone: string): string {
  const date = formatRelativeDate(getPlainDate(instant, timeZone), getPlainDate(now, timeZone));
  return `${date}, ${formatTime(instant, timeZone)}`;
}

/** Returns "45 min", "3 h" or "3 h 15 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = String(Math.floor(totalMinutes / 60));
  const minutes = String(totalMinutes % 60);
  if (hours === '0') return `${minutes} min`;
  return minutes === '0' ? `${hours} h` : `${hours} h ${minutes} min`;
}
