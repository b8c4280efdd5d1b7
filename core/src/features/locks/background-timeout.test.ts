import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasTimedOut, LOCK_TIMEOUT_MS, MAX_CLOCK_DRIFT_MS } from './background-timeout';

const START = { wallMs: 1_800_000_000_000, monotonicMs: 5000 };
const YEAR_MS = 31_536_000_000;
const anyDuration = fc.integer({ min: -YEAR_MS, max: YEAR_MS });
const longDuration = fc.integer({ min: LOCK_TIMEOUT_MS, max: YEAR_MS });

function hasTimedOutAfter(wallElapsedMs: number, monotonicElapsedMs: number) {
  return hasTimedOut(START, {
    wallMs: START.wallMs + wallElapsedMs,
    monotonicMs: START.monotonicMs + monotonicElapsedMs,
  });
}

test('the timeout is reached at exactly five minutes', () => {
  expect([hasTimedOutAfter(299_999, 299_999), hasTimedOutAfter(300_000, 300_000)]).toEqual([false, true]);
});

test('no change of the wall clock extends the timeout', () => {
  fc.assert(fc.property(anyDuration, longDuration, hasTimedOutAfter), { seed: 1 });
});

test('a stopped monotonic clock does not extend the timeout', () => {
  fc.assert(fc.property(longDuration, fc.nat(LOCK_TIMEOUT_MS), hasTimedOutAfter), { seed: 1 });
});

test('setting the wall clock back after a sleep does not extend the timeout', () => {
  expect(hasTimedOutAfter(120_000, 30_000)).toBe(true);
});

test('a network time correction is not a timeout', () => {
  expect(hasTimedOutAfter(60_000 - MAX_CLOCK_DRIFT_MS, 60_000)).toBe(false);
});

test('a start in the future is a timeout', () => {
  expect(hasTimedOutAfter(-60_000, -60_000)).toBe(true);
});
