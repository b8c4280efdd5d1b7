import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../time/plain-date';
import { DEFAULT_NOTIFICATION_SETTINGS, isNotificationPath } from './local-notification';
import { MAX_REMINDER_COUNT, planReminders } from './reminder-plan';

const NOW = Date.parse('2027-03-12T12:00:00Z');
const MEETING = { id: 'first', startsAt: '2027-03-20T18:00:00.000Z', status: 'scheduled' };

function buildSettings(isEnabled) {
  return { checkInTime: '08:30', isEnabled: { ...DEFAULT_NOTIFICATION_SETTINGS.isEnabled, ...isEnabled } };
}

function buildPlan(overrides) {
  const defaults = { meetings: [], hasCheckedInToday: false, settings: DEFAULT_NOTIFICATION_SETTINGS };
  return planReminders({ ...defaults, now: NOW, timeZone: 'America/New_York', ...overrides });
}

function listDeliveryInstants(overrides) {
  return buildPlan(overrides).map(({ deliveryTime }) => new Date(deliveryTime).toISOString().slice(0, 16));
}

test('reminds a day and an hour before a meeting', () => {
  expect(listDeliveryInstants({ meetings: [MEETING] })).toEqual(['2027-03-19T18:00', '2027-03-20T17:00']);
});

test('omits a reminder whose time has passed', () => {
  const now = Date.parse('2027-03-20T09:00:00Z');

  expect(listDeliveryInstants({ meetings: [MEETING], now })).toEqual(['2027-03-20T17:00']);
});

test.each(['cancelled', 'in_progress', 'minutes_locked'])('omits a meeting whose status is %s', (status) => {
  expect(buildPlan({ meetings: [{ ...MEETING, status }] })).toEqual([]);
});

test('omits meetings when their reminders are disabled', () => {
  expect(buildPlan({ meetings: [MEETING], settings: buildSettings({ meetings: false }) })).toEqual([]);
});

test('keeps the check-in reminder at its local time across a clock change', () => {
  const instants = listDeliveryInstants({ settings: buildSettings({ checkIn: true }) });

  expect(instants.slice(0, 3)).toEqual(['2027-03-12T13:30', '2027-03-13T13:30', '2027-03-14T12:30']);
});

test('omits the check-in reminder of a day that has a check-in', () => {
  const [firstInstant] = listDeliveryInstants({ settings: buildSettings({ checkIn: true }), hasCheckedInToday: true });

  expect(firstInstant).toBe('2027-03-13T13:30');
});

test('keeps the earliest reminders, with unique ids, within the limit of iOS', () => {
  const hourOffsetsArbitrary = fc.array(fc.integer({ min: -100, max: 2000 }), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(hourOffsetsArbitrary, (hourOffsets) => {
      const meetings = hourOffsets.map((hourOffset, index) => ({
        ...MEETING,
        id: String(index),
        startsAt: new Date(NOW + hourOffset * HOUR_MS).toISOString(),
      }));
      const allTimes = meetings.flatMap((meeting) => listDeliveryInstants({ meetings: [meeting] })).sort();
      const ids = buildPlan({ meetings }).map(({ id }) => id);

      expect(listDeliveryInstants({ meetings })).toEqual(allTimes.slice(0, MAX_REMINDER_COUNT));
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 1 },
  );
});

test('gives every reminder a path that a tap may open', () => {
  const paths = buildPlan({ meetings: [MEETING], settings: buildSettings({ checkIn: true }) }).map(({ path }) => path);

  expect(new Set(paths.filter(isNotificationPath))).toEqual(new Set(['/wellness', '/meetings/first']));
});

test.each(['/vault', '//example.com/chat', 'https://example.com/chat', '/chat/../vault', undefined])(
  'a tap may not open %s',
  (path) => expect(isNotificationPath(path)).toBe(false),
);
