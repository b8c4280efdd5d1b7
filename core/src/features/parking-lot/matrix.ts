import { sortBy } from 'es-toolkit/array/sortBy';
import { addDays } from '../../time/plain-date';
import { sortByDueDate } from '../meetings/actions/follow-up';
import { isUnresolved } from './item-rules';
import type { ParkingItem, ParkingStatus } from './tables';

/** In descending priority. */
export const QUADRANTS = ['discuss', 'schedule', 'delegate', 'someday'] as const;
export type Quadrant = (typeof QUADRANTS)[number];

const DUE_SOON_DAYS = 7;

type Priority = Pick<ParkingItem, 'isUrgent' | 'isImportant'>;
type ListedItem = Priority & Pick<ParkingItem, 'status' | 'assigneeId' | 'dueDate'>;

export const UNASSIGNED = 'unassigned';

export interface ItemFilter {
  /** `null` selects the unresolved items. */
  status: ParkingStatus | 'any' | null;
  /** A member's id, `UNASSIGNED`, or `null` for any. */
  assignee: string | null;
  quadrant: Quadrant | null;
}

export const DEFAULT_FILTER: ItemFilter = { status: null, assignee: null, quadrant: null };

export function getQuadrant({ isUrgent, isImportant }: Priority): Quadrant {
  if (isImportant) return isUrgent ? 'discuss' : 'schedule';
  return isUrgent ? 'delegate' : 'someday';
}

/** Unresolved items come first, by quadrant and then by due date. */
export function sortByPriority<Item extends ListedItem>(items: readonly Item[]): Item[] {
  return sortBy(sortByDueDate(items), [
    (item) => (isUnresolved(item) ? 0 : 1),
    (item) => QUADRANTS.indexOf(getQuadrant(item)),
  ]);
}

function matchesFilter(item: ListedItem, { status, assignee, quadrant }: ItemFilter): boolean {
  const matchesStatus = status === null ? isUnresolved(item) : status === 'any' || status === item.status;
  const matchesAssignee = assignee === null || assignee === (item.assigneeId ?? UNASSIGNED);
  return matchesStatus && matchesAssignee && (quadrant === null || quadrant === getQuadrant(item));
}

/** Returns the matching items in priority order. */
export function filterItems<Item extends ListedItem>(items: readonly Item[], filter: ItemFilter): Item[] {
  return sortByPriority(items.filter((item) => matchesFilter(item, filter)));
}

export function isItemOverdue(item: ListedItem, today: string): boolean {
  return isUnresolved(item) && item.dueDate !== null && item.dueDate < today;
}

/** Returns the unresolved items that are overdue or due within `DUE_SOON_DAYS` of `today`, earliest first. */
export function listDueItems<Item extends ListedItem>(items: readonly Item[], today: string): Item[] {
  const lastDate = addDays(today, DUE_SOON_DAYS);
  return sortByDueDate(items.filter((item) => isUnresolved(item) && item.dueDate !== null && item.dueDate <= lastDate));
}
