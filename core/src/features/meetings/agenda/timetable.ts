import { addMinutes, getDurationMinutes } from '../schedule';

export interface Timetable<Item> {
  slots: { item: Item; startsAt: string }[];
  plannedMinutes: number;
  /** Negative if the agenda is longer than the meeting. */
  remainingMinutes: number;
}

export function sortByPosition<Item extends { position: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.position - second.position);
}

/** Lays `items` end to end from the start of `meeting`. */
export function buildTimetable<Item extends { position: number; durationMinutes: number }>(
  meeting: { startsAt: string; endsAt: string },
  items: readonly Item[],
): Timetable<Item> {
  const slots: Timetable<Item>['slots'] = [];
  let plannedMinutes = 0;
  for (const item of sortByPosition(items)) {
    slots.push({ item, startsAt: addMinutes(meeting.startsAt, plannedMinutes) });
    plannedMinutes += item.durationMinutes;
  }
  return { slots, plannedMinutes, remainingMinutes: getDurationMinutes(meeting) - plannedMinutes };
}
