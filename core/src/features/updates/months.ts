import { range } from 'es-toolkit/math/range';

/** Returns the plain month of a plain date. */
export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

function getMonthIndex(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1;
}

export function addMonths(month: string, monthCount: number): string {
  const index = getMonthIndex(month) + monthCount;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

/** Returns the months on offer, newest first: from the one after `today` to the one before the forum was created. */
export function listUpdateMonths(creationDate: string, today: string): string[] {
  const lastMonth = addMonths(getMonth(today), 1);
  const firstMonth = addMonths(getMonth(creationDate < today ? creationDate : today), -1);
  const monthCount = getMonthIndex(lastMonth) - getMonthIndex(firstMonth) + 1;
  return range(monthCount).map((offset) => addMonths(lastMonth, -offset));
}
