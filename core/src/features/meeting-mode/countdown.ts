import { MINUTE_MS, SECOND_MS } from '../../time/plain-date';
import type { MeetingTimer } from './tables';

// Every `time` parameter is the server's time in milliseconds.

export type Countdown = Pick<MeetingTimer, 'durationSeconds' | 'endsAt' | 'pausedAt'>;
export type CountdownPhase = 'running' | 'last-minute' | 'expired';

const SECONDS_PER_MINUTE = 60;

export function startCountdown(durationSeconds: number, time: number): Countdown {
  return { durationSeconds, endsAt: new Date(time + durationSeconds * SECOND_MS).toISOString(), pausedAt: null };
}

/** Negative in overtime. */
export function getRemainingMs({ durationSeconds, endsAt, pausedAt }: Countdown, time: number): number {
  const remainingMs = Date.parse(endsAt) - (pausedAt === null ? time : Date.parse(pausedAt));
  // A device's estimate of the server's time can precede the start by a few milliseconds.
  return Math.min(remainingMs, durationSeconds * SECOND_MS);
}

export function getRemainingSeconds(countdown: Countdown, time: number): number {
  return Math.ceil(getRemainingMs(countdown, time) / SECOND_MS);
}

export function pauseCountdown(countdown: Countdown, time: number): Countdown {
  return { ...countdown, pausedAt: countdown.pausedAt ?? new Date(time).toISOString() };
}

export function resumeCountdown(countdown: Countdown, time: number): Countdown {
  return { ...countdown, endsAt: new Date(time + getRemainingMs(countdown, time)).toISOString(), pausedAt: null };
}

/** Adds one minute. In overtime, it leaves one whole minute. */
export function extendCountdown(countdown: Countdown, time: number): Countdown {
  const overtimeMs = Math.max(0, -getRemainingMs(countdown, time));
  return {
    ...countdown,
    durationSeconds: countdown.durationSeconds + SECONDS_PER_MINUTE,
    endsAt: new Date(Date.parse(countdown.endsAt) + overtimeMs + MINUTE_MS).toISOString(),
  };
}

export function getCountdownPhase(remainingSeconds: number): CountdownPhase {
  if (remainingSeconds <= 0) return 'expired';
  return remainingSeconds <= SECONDS_PER_MINUTE ? 'last-minute' : 'running';
}

/** Returns "6:42" or "70:00", and "+0:15" for a negative `totalSeconds`. */
export function formatCountdown(totalSeconds: number): string {
  const minutes = Math.floor(Math.abs(totalSeconds) / SECONDS_PER_MINUTE);
  const seconds = Math.abs(totalSeconds) % SECONDS_PER_MINUTE;
  return `${totalSeconds < 0 ? '+' : ''}${minutes}:${String(seconds).padStart(2, '0')}`;
}
