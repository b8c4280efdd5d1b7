import type { MeetingTimes } from '@forum/core/features/meetings/local-times';
import { formatDate, formatTimeRange } from '@forum/core/time/format';
import { getPlainDate, getPlainTime } from '@forum/core/time/plain-date';

/** Returns "Thursday, January 14", with the year unless it is that of `today`. */
export function formatMeetingDate({ startsAt }: MeetingTimes, timeZone: string, today: string): string {
  const date = getPlainDate(startsAt, timeZone);
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'long' : 'full');
}

/** Returns "Thursday, January 14 · 2:00–5:00 pm". */
export function formatMeetingTime(times: MeetingTimes, timeZone: string, today: string): string {
  return `${formatMeetingDate(times, timeZone, today)} · ${formatTimeRange(times.startsAt, times.endsAt, timeZone)}`;
}

/** Returns "New York" for `America/New_York`. */
export function formatZoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns " New York time" if the meeting's clock differs from the viewer's, else an empty string. */
export function formatZoneSuffix(meeting: MeetingTimes, viewerTimeZone: string): string {
  const { startsAt, timeZone } = meeting;
  const formatStart = (zone: string): string => `${getPlainDate(startsAt, zone)} ${getPlainTime(startsAt, zone)}`;
  if (formatStart(timeZone) === formatStart(viewerTimeZone)) return '';
  return ` ${formatZoneName(timeZone)} time`;
}
