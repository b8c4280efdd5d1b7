import type { SyncClient } from '@forum/core/sync/sync-client-types';
import { parseTime, toCalendarDateTime, type CalendarDate } from '@internationalized/date';
import type { HeadlessMember } from '../headless-forum';
import { DEMO_TIME_ZONE, type DemoMemberKey } from './members';

export interface DemoMember extends HeadlessMember {
  name: string;
}

export interface DemoForum {
  /** In joining order. Nora is the Moderator. All have joined `DEMO_HISTORY_DAYS` before `today`. */
  members: Record<DemoMemberKey, DemoMember>;
  /** The real date in `DEMO_TIME_ZONE`. */
  today: CalendarDate;
}

/** One member's activity. While it runs, the server's clock and every member's clock read `at`. */
export interface DemoStep {
  at: Date;
  /** This member's replica is synced before `run`, and their commands are committed after it. */
  actor: DemoMember;
  run: (sync: SyncClient) => Promise<void>;
}

/** A feature's part of the demo. Steps with equal `at` keep their order, and steps in the future are skipped. */
export type DemoTimeline = (forum: DemoForum) => DemoStep[];

/** Returns the instant of `time` (`HH:MM`) on `date` in `DEMO_TIME_ZONE`. */
export function getDemoInstant(date: CalendarDate, time: string): Date {
  return toCalendarDateTime(date, parseTime(time)).toDate(DEMO_TIME_ZONE);
}
