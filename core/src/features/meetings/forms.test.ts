import { expect, test } from 'vitest';
import { meetingFormSchema, type MeetingForm } from './forms';

const FORM: MeetingForm = {
  title: 'March forum',
  location: '',
  startDate: '2027-03-14',
  startTime: '14:00',
  endDate: null,
  endTime: '18:00',
  timeZone: 'America/New_York',
  isInCalendar: false,
  isTitleInCalendar: false,
};

test.each<[string, Partial<MeetingForm>, string[]]>([
  ['a complete form', {}, []],
  ['a blank title', { title: '  ' }, ['title']],
  ['an empty date and time', { startDate: '', endTime: '' }, ['startDate', 'endTime']],
  ['a two-digit year', { startDate: '0027-03-14' }, ['startDate']],
  ['an end before the start', { endTime: '13:00' }, ['endTime']],
  ['a meeting of a month', { endDate: '2027-04-14' }, ['endDate']],
  ['a time that the clock change skips', { startTime: '02:30' }, ['startTime']],
])('%s is reported at the right fields', (_description, overrides, expectedFields) => {
  const issues = meetingFormSchema.safeParse({ ...FORM, ...overrides }).error?.issues ?? [];
  expect([...new Set(issues.map(({ path }) => path[0]))]).toEqual(expectedFields);
});
