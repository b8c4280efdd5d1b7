import {
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';
import { calendar } from './calendar';

// The mock follows expo-calendar's source: a denied permission resolves, `get` finds an event's `id` only on Android,
// and `getDefaultCalendarSync` throws on Android and when iOS has no default calendar.
jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  ExpoCalendarEvent: { get: jest.fn() },
  getCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const DENIED = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };
const ENTRY = {
  uid: 'meeting',
  sequence: 0,
  title: 'Forum',
  location: 'The Library',
  startsAt: '2027-03-09T23:00:00.000Z',
  endsAt: '2027-03-10T02:00:00.000Z',
  timeZone: 'America/New_York',
  isCancelled: false,
};

const eventsById = new Map();

function createEvent(calendarId, details) {
  const event = {
    ...details,
    id: `event-${eventsById.size}`,
    calendarId,
    update: async (changes) => void Object.assign(event, changes),
    delete: async () => void eventsById.delete(event.id),
  };
  eventsById.set(event.id, event);
  return event;
}

function mockCalendars(properties) {
  const calendars = properties.map((values) => ({
    ...values,
    createEvent: async (details) => createEvent(values.id, details),
    listEvents: async (start, end) =>
      [...eventsById.values()].filter(
        ({ calendarId, startDate }) => calendarId === values.id && startDate >= start && startDate <= end,
      ),
  }));
  getCalendars.mockResolvedValue(calendars);
  getDefaultCalendarSync.mockImplementation(() => {
    const defaultCalendar = calendars.find(({ isPrimary }) => isPrimary);
    if (Platform.OS === 'android' || !defaultCalendar) throw new Error('No default calendar');
    return defaultCalendar;
  });
}

const writeEntry = async (changes = {}, eventId = null) =>
  (await calendar.writeEntries([{ entry: { ...ENTRY, ...changes }, eventId }]))[0];

beforeEach(() => {
  jest.clearAllMocks();
  eventsById.clear();
  ExpoCalendarEvent.get.mockImplementation(
    async (id) => (Platform.OS === 'android' && eventsById.get(id)) || Promise.reject(new Error('Not found')),
  );
  mockCalendars([
    { id: 'holidays', allowsModifications: false },
    { id: 'family', allowsModifications: true },
    { id: 'personal', allowsModifications: true, isPrimary: true },
  ]);
});

test('a denied prompt resolves to false', async () => {
  requestCalendarPermissions.mockResolvedValue(DENIED);
  expect(await calendar.requestAccess()).toBe(false);
});

test('a withdrawn permission stops silent writes without a prompt', async () => {
  getCalendarPermissions.mockResolvedValue(DENIED);
  expect(await calendar.canWriteSilently()).toBe(false);
  expect(requestCalendarPermissions).not.toHaveBeenCalled();
});

test('a new entry goes into the main calendar', async () => {
  const eventId = await writeEntry();
  expect(eventsById.get(eventId)).toMatchObject({
    calendarId: 'personal',
    title: 'Forum',
    startDate: new Date(ENTRY.startsAt),
  });
});

test('writing rejects on a phone without a writable calendar', async () => {
  mockCalendars([{ id: 'holidays', allowsModifications: false }]);
  await expect(writeEntry()).rejects.toThrow(/calendar/);
});

test('a moved entry updates its event', async () => {
  const startsAt = '2027-03-09T22:00:00.000Z';
  const eventId = await writeEntry();
  await writeEntry({ startsAt }, eventId);
  expect([...eventsById.values()]).toMatchObject([{ id: eventId, startDate: new Date(startsAt) }]);
});

test('a moved entry whose event was deleted gets a new event', async () => {
  const eventId = await writeEntry({}, 'deleted-event');
  expect([...eventsById.keys()]).toEqual([eventId]);
});

test('a cancelled entry deletes its event', async () => {
  await writeEntry({ isCancelled: true }, await writeEntry());
  expect(eventsById.size).toBe(0);
});

test('a cancelled entry whose event was already deleted resolves to null', async () => {
  expect(await writeEntry({ isCancelled: true }, 'deleted-event')).toBeNull();
});
