import { formatDate } from '../../../time/format';
import { addDays } from '../../../time/plain-date';
import { addMonthsByWeekday, DAYS_PER_WEEK } from '../local-times';

export const RECURRENCES = ['monthly', 'monthly_last', 'every_four_weeks', 'every_two_weeks'] as const;

export type Recurrence = (typeof RECURRENCES)[number];

const ORDINALS = ['First', 'Second', 'Third', 'Fourth'];

/** Returns `undefined` for a fifth weekday, which most months lack. */
function getWeekdayOrdinal(date: string): string | undefined {
  return ORDINALS[Math.floor((Number(date.slice(8)) - 1) / DAYS_PER_WEEK)];
}

function isLastWeekdayOfMonth(date: string): boolean {
  return addDays(date, DAYS_PER_WEEK).slice(0, 7) !== date.slice(0, 7);
}

/** Returns `recurrence`, or the other monthly one if `firstDate` cannot start it. */
export function resolveRecurrence(recurrence: Recurrence, firstDate: string): Recurrence {
  if (recurrence === 'monthly' && getWeekdayOrdinal(firstDate) === undefined) return 'monthly_last';
  if (recurrence === 'monthly_last' && !isLastWeekdayOfMonth(firstDate)) return 'monthly';
  return recurrence;
}

/** Returns "Second Tuesday of each month" or "Every two weeks on Tuesday". */
export function describeRecurrence(recurrence: Recurrence, firstDate: string): string {
  const weekday = formatDate(firstDate, 'weekday');
  switch (recurrence) {
    case 'monthly':
      return `${getWeekdayOrdinal(firstDate) ?? 'Last'} ${weekday} of each month`;
    case 'monthly_last':
      return `Last ${weekday} of each month`;
    case 'every_four_weeks':
      return `Every four weeks on ${weekday}`;
    case 'every_two_weeks':
      return `Every two weeks on ${weekday}`;
  }
}

function getOccurrenceDate(recurrence: Recurrence, firstDate: string, index: number): string {
  switch (recurrence) {
    case 'monthly':
      return addMonthsByWeekday(firstDate, index);
    case 'monthly_last': {
      const fourthWeekday = addMonthsByWeekday(firstDate, index);
      return isLastWeekdayOfMonth(fourthWeekday) ? fourthWeekday : addDays(fourthWeekday, DAYS_PER_WEEK);
    }
    case 'every_four_weeks':
      return addDays(firstDate, index * 4 * DAYS_PER_WEEK);
    case 'every_two_weeks':
      return addDays(firstDate, index * 2 * DAYS_PER_WEEK);
  }
}

/** Returns `count` plain dates, starting with `firstDate`. */
export function listOccurrenceDates(recurrence: Recurrence, firstDate: string, count: number): string[] {
  const resolvedRecurrence = resolveRecurrence(recurrence, firstDate);
  return Array.from({ length: count }, (_, index) => getOccurrenceDate(resolvedRecurrence, firstDate, index));
}
