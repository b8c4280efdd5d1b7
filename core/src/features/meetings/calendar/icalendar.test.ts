import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import type { Meeting } from '../tables';
import { createCalendarEntry } from './calendar-entry';
import { serializeICalendar } from './icalendar';

const MEETING: Meeting = {
  id: '3f0c5b0e-6a53-4f0b-9a53-0d6c1f6f2a10',
  version: 1,
  sequence: 1,
  title: 'Succession',
  location: '',
  startsAt: '2027-03-09T23:00:00.000Z',
  endsAt: '2027-03-10T03:00:00.000Z',
  timeZone: 'America/New_York',
  status: 'scheduled',
  schedulerId: 'scheduler',
  isAgendaApproved: false,
  agendaRevision: 0,
  revision: 0,
};

function exportAndImport(overrides: Partial<Meeting>, includesTitle = false) {
  const entry = createCalendarEntry({ ...MEETING, ...overrides }, { includesTitle });
  const events = ICAL.Component.fromString(serializeICalendar([entry], new Date(0))).getAllSubcomponents('vevent');
  expect(events).toHaveLength(1);
  return new ICAL.Event(events[0]);
}

test('an entry reads only "Forum" by default', () => {
  const event = exportAndImport({});
  expect(event.summary).toBe('Forum');
  expect(event.toString()).not.toContain('Succession');
});

test('an entry includes the title on request', () => {
  expect(exportAndImport({}, true).summary).toBe('Succession');
});

test('an entry has the instants of the meeting', () => {
  const event = exportAndImport({});
  expect(event.startDate.toJSDate().toISOString()).toBe(MEETING.startsAt);
  expect(event.endDate.toJSDate().toISOString()).toBe(MEETING.endsAt);
});

test.each(['Hôtel Lac, Salle 2; Genève', 'Room 1\nEND:VEVENT\nBEGIN:VEVENT', '晚餐🍷'.repeat(40)])(
  'the location %j survives an import',
  (location) => {
    expect(exportAndImport({ location }).location).toBe(location);
  },
);

test('a cancelled meeting is exported as cancelled', () => {
  expect(exportAndImport({ status: 'cancelled' }).component.getFirstPropertyValue('status')).toBe('CANCELLED');
});
