import { sumBy } from 'es-toolkit/math/sumBy';
import { formatDuration } from '../../time/format';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/plain-date';
import type { AgendaItem } from '../meetings/agenda/tables';
import { getRemainingMs } from './countdown';
import type { MeetingTimer } from './tables';
import { getSpeakerSeconds, listUpcomingItems } from './turns';

// A forecast assumes that every remaining turn takes its planned time. `time` is the server's time in milliseconds.

interface ForecastInput {
  meeting: { startsAt: string };
  timer: MeetingTimer;
  items: readonly AgendaItem[];
}

const ON_TIME_TOLERANCE_MINUTES = 2;

/** Returns when the later speaker at `speakerIndex` starts. */
export function forecastSpeakerStart({ timer, items }: ForecastInput, speakerIndex: number, time: number): number {
  const item = items.find(({ id }) => id === timer.agendaItemId);
  const speakerMs = item ? getSpeakerSeconds(item, timer.speakerIds.length) * SECOND_MS : 0;
  const waitingCount = Math.max(0, speakerIndex - timer.speakerIndex - 1);
  return time + Math.max(0, getRemainingMs(timer, time)) + waitingCount * speakerMs;
}

export function forecastItemEnd(input: ForecastInput, time: number): number {
  return forecastSpeakerStart(input, input.timer.speakerIds.length, time);
}

/** A late start counts as a delay, unless the meeting is evidently being held at another time than scheduled. */
function getPlannedStart({ meeting, timer }: ForecastInput): number {
  const scheduledStart = Date.parse(meeting.startsAt);
  const actualStart = Date.parse(timer.meetingStartedAt);
  return Math.abs(actualStart - scheduledStart) <= HOUR_MS ? scheduledStart : actualStart;
}

/** Returns how much later than planned the agenda will end. Negative if the meeting is ahead. */
export function forecastDelayMinutes(input: ForecastInput, time: number): number {
  const getDurationMs = ({ durationMinutes }: AgendaItem): number => durationMinutes * MINUTE_MS;
  const plannedEnd = getPlannedStart(input) + sumBy(input.items, getDurationMs);
  const expectedEnd = forecastItemEnd(input, time) + sumBy(listUpcomingItems(input.timer, input.items), getDurationMs);
  return Math.round((expectedEnd - plannedEnd) / MINUTE_MS);
}

export function isBehind(delayMinutes: number): boolean {
  return delayMinutes > ON_TIME_TOLERANCE_MINUTES;
}

/** Returns "On time", "5 min behind" or "1 h 10 min ahead". */
export function describeDelay(delayMinutes: number): string {
  if (Math.abs(delayMinutes) <= ON_TIME_TOLERANCE_MINUTES) return 'On time';
  return `${formatDuration(Math.abs(delayMinutes))} ${isBehind(delayMinutes) ? 'behind' : 'ahead'}`;
}
