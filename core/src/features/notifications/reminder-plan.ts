import { addDays, DAY_MS, getPlainDate, HOUR_MS } from '../../time/plain-date';
import { toInstant } from '../meetings/local-times';
import type { ReadableMeeting } from '../meetings/tables';
import type { NotificationSettings, Reminder } from './local-notification';

/** iOS discards pending notifications beyond this count. */
export const MAX_REMINDER_COUNT = 64;

/** A repeating trigger cannot skip a day that has a check-in, so each day gets its own reminder. */
const CHECK_IN_DAY_COUNT = 30;

const MEETING_REMINDERS = [
  { leadTimeMs: DAY_MS, body: 'You have a meeting tomorrow.' },
  { leadTimeMs: HOUR_MS, body: 'Your meeting starts within the hour.' },
];

type PlannedMeeting = Pick<ReadableMeeting, 'id' | 'startsAt' | 'status'>;

interface PlanInput {
  meetings: readonly PlannedMeeting[];
  hasCheckedInToday: boolean;
  settings: NotificationSettings;
  now: number;
  timeZone: string;
}

function listMeetingReminders({ id, startsAt, status }: PlannedMeeting): Reminder[] {
  if (status !== 'scheduled') return [];
  return MEETING_REMINDERS.map(({ leadTimeMs, body }) => {
    const deliveryTime = Date.parse(startsAt) - leadTimeMs;
    const path = `/meetings/${id}`;
    return { id: `meeting-${id}-${leadTimeMs}-${deliveryTime}`, kind: 'meetings', body, path, deliveryTime };
  });
}

function listCheckInReminders({ hasCheckedInToday, settings, now, timeZone }: PlanInput): Reminder[] {
  const firstDate = addDays(getPlainDate(now, timeZone), hasCheckedInToday ? 1 : 0);
  return Array.from({ length: CHECK_IN_DAY_COUNT }, (_, dayOffset) => {
    const deliveryTime = Date.parse(toInstant(addDays(firstDate, dayOffset), settings.checkInTime, timeZone));
    const body = 'Take a moment for today’s check-in.';
    return { id: `check-in-${deliveryTime}`, kind: 'checkIn', body, path: '/wellness', deliveryTime };
  });
}

/** Returns the reminders that should be pending on a device, earliest first. */
export function planReminders(input: PlanInput): Reminder[] {
  const { isEnabled } = input.settings;
  const meetingReminders = isEnabled.meetings ? input.meetings.flatMap(listMeetingReminders) : [];
  const checkInReminders = isEnabled.checkIn ? listCheckInReminders(input) : [];
  return [...meetingReminders, ...checkInReminders]
    .filter(({ deliveryTime }) => deliveryTime > input.now)
    .sort((first, second) => first.deliveryTime - second.deliveryTime)
    .slice(0, MAX_REMINDER_COUNT);
}
