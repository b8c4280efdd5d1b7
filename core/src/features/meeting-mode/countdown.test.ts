import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  extendCountdown,
  formatCountdown,
  getRemainingMs,
  getRemainingSeconds,
  pauseCountdown,
  resumeCountdown,
  startCountdown,
} from './countdown';

const TEN_MINUTES = startCountdown(600, 0);

test('a pause of any length costs no time', () => {
  const property = fc.property(fc.nat(), fc.nat(), (pauseTime, pauseMs) => {
    const resumeTime = pauseTime + pauseMs;
    const countdown = resumeCountdown(pauseCountdown(TEN_MINUTES, pauseTime), resumeTime);
    expect(getRemainingMs(countdown, resumeTime)).toBe(600_000 - pauseTime);
  });
  fc.assert(property, { seed: 9 });
});

test('pausing a paused countdown has no effect', () => {
  const countdown = pauseCountdown(TEN_MINUTES, 1000);
  expect(pauseCountdown(countdown, 9000)).toEqual(countdown);
});

test('resuming a running countdown has no effect', () => {
  expect(resumeCountdown(TEN_MINUTES, 9000)).toEqual(TEN_MINUTES);
});

test('extending adds one minute', () => {
  expect(getRemainingSeconds(extendCountdown(TEN_MINUTES, 590_000), 590_000)).toBe(70);
});

test('extending in overtime leaves one whole minute', () => {
  expect(getRemainingSeconds(extendCountdown(TEN_MINUTES, 700_000), 700_000)).toBe(60);
});

test('a device whose estimate precedes the start shows the full duration', () => {
  expect(getRemainingSeconds(TEN_MINUTES, -40)).toBe(600);
});

test.each([
  [402, '6:42'],
  [4200, '70:00'],
  [-0, '0:00'],
  [-75, '+1:15'],
])('%d seconds are formatted as %s', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});
