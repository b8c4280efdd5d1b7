import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../time/plain-date';
import { startCountdown } from './countdown';
import { describeDelay, forecastDelayMinutes } from './forecast';
import { planItemTurn } from './turns';

const ROUND = { id: 'round', durationMinutes: 30, isRound: true };
const TALK = { id: 'talk', durationMinutes: 70, isRound: false };

const toInstant = (minute) => new Date(minute * MINUTE_MS).toISOString();

/** The meeting is scheduled for minute 0 and opens with a round of three ten-minute turns. */
function describePace({ meetingStart = 0, turnStart = meetingStart, speakerIndex = 0, now = turnStart }) {
  const timer = {
    ...planItemTurn(ROUND, ['a', 'b', 'c']),
    ...startCountdown(600, turnStart * MINUTE_MS),
    speakerIndex,
    meetingStartedAt: toInstant(meetingStart),
    completedItemIds: [],
  };
  const input = { meeting: { startsAt: toInstant(0) }, timer, items: [ROUND, TALK] };
  return describeDelay(forecastDelayMinutes(input, now * MINUTE_MS));
}

test('a speaker within their time is on time', () => {
  expect(describePace({ now: 9 })).toBe('On time');
});

test('overtime puts the meeting behind', () => {
  expect(describePace({ now: 15 })).toBe('5 min behind');
});

test('short turns put the meeting ahead', () => {
  expect(describePace({ speakerIndex: 2, turnStart: 12 })).toBe('8 min ahead');
});

test('a late start puts the meeting behind', () => {
  expect(describePace({ meetingStart: 20 })).toBe('20 min behind');
});

test('a meeting that is held on another day is measured from its actual start', () => {
  expect(describePace({ meetingStart: -3 * 24 * 60 })).toBe('On time');
});
