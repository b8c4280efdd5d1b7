import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../time/plain-date';
import { buildTimeline } from './timeline';

const getInstant = (minute) => new Date(Date.parse('2027-03-01T12:00:00Z') + minute * MINUTE_MS).toISOString();
const createMessage = (senderId, minute) => ({ id: `${senderId}${minute}`, senderId, sentAt: getInstant(minute) });

function buildItems(messages, options = {}, previousMessage = undefined) {
  const entries = messages.map((message) => ({ message, reactions: [] }));
  return buildTimeline({ entries, previousMessage, hasNewer: false }, { timeZone: 'UTC', ...options });
}

const listKeys = (items) => items.map(({ key }) => key);
const listGroupStarts = (items) => listKeys(items.filter((item) => item.startsGroup));

test('days are divided at the viewer’s midnight', () => {
  const items = buildItems([createMessage('a', 179), createMessage('a', 180)], { timeZone: 'Asia/Tokyo' });

  expect(listKeys(items)).toEqual(['day/2027-03-01', 'a179', 'day/2027-03-02', 'a180']);
});

test('an unsent message from an earlier day adds no divider', () => {
  expect(listKeys(buildItems([createMessage('a', 1440), createMessage('b', 0)]))).toEqual([
    'day/2027-03-02',
    'a1440',
    'b0',
  ]);
});

test('a window that starts mid-day has no divider', () => {
  expect(listKeys(buildItems([createMessage('a', 1)], {}, createMessage('a', 0)))).toEqual(['a1']);
});

test('another sender or a five-minute gap starts a group', () => {
  const items = buildItems([
    createMessage('a', 0),
    createMessage('a', 4),
    createMessage('a', 9),
    createMessage('b', 10),
  ]);

  expect(listGroupStarts(items)).toEqual(['a0', 'a9', 'b10']);
});

test('the unread line precedes the first unread message', () => {
  const items = buildItems([createMessage('a', 0), createMessage('a', 1)], { firstUnreadId: 'a1' });

  expect(items.map(({ type }) => type)).toEqual(['day', 'message', 'unread', 'message']);
});

test('a retention change is announced exactly once', () => {
  const minuteArbitrary = fc.nat(5000);
  const property = fc.property(fc.uniqueArray(minuteArbitrary), minuteArbitrary, (minutes, changeMinute) => {
    const messages = minutes.sort((first, second) => first - second).map((minute) => createMessage('a', minute));
    const items = buildItems(messages, { settings: { changedAt: getInstant(changeMinute) } });
    return items.filter(({ type }) => type === 'retention').length === 1;
  });

  fc.assert(property, { seed: 1 });
});

test('keys are unique for any order of times', () => {
  const property = fc.property(fc.uniqueArray(fc.nat(5000)), (minutes) => {
    const messages = minutes.map((minute) => createMessage('a', minute));
    const keys = listKeys(buildItems(messages, { settings: { changedAt: getInstant(2500) } }));
    return new Set(keys).size === keys.length;
  });

  fc.assert(property, { seed: 1 });
});
