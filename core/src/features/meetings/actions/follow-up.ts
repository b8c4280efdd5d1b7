import { sortBy } from 'es-toolkit/array/sortBy';
import { MINUTE_MS } from '../../../time/plain-date';
import { findNextMeeting, type ScheduleEntry } from '../schedule';
import type { ActionItem } from './tables';

type TrackedItem = Pick<ActionItem, 'dueDate' | 'doneAt'>;

/** Sorts after every real due date. */
const NO_DUE_DATE = '9999-99-99';

/** A completed item stays in view this long, so that a mistaken tap can be undone. */
const UNDO_WINDOW_MS = 2 * MINUTE_MS;

export function isOpenOrJustDone({ doneAt }: TrackedItem, now: string): boolean {
  return doneAt === null || Date.parse(now) - Date.parse(doneAt) < UNDO_WINDOW_MS;
}

export function isOverdue({ dueDate, doneAt }: TrackedItem, today: string): boolean {
  return doneAt === null && dueDate !== null && dueDate < today;
}

/** Earliest first; items without a due date come last. */
export function sortByDueDate<Item extends Pick<TrackedItem, 'dueDate'>>(items: readonly Item[]): Item[] {
  return sortBy(items, [({ dueDate }) => dueDate ?? NO_DUE_DATE]);
}

/**
 * Returns the items that `meetingId` reviews. Only the next meeting has any: every open item, and those completed
 * since it started, so that an item stays in view once it is ticked off in the room.
 */
export function listCarriedItems<Item extends TrackedItem>(
  items: readonly Item[],
  meetings: readonly ScheduleEntry[],
  meetingId: string,
  now: string,
): Item[] {
  const nextMeeting = findNextMeeting(meetings, now);
  if (nextMeeting?.id !== meetingId) return [];
  const isDoneInMeeting = ({ doneAt }: Item): boolean => doneAt !== null && doneAt >= nextMeeting.startsAt;
  return sortByDueDate(items.filter((item) => isOpenOrJustDone(item, now) || isDoneInMeeting(item)));
}
