import { formatDate } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import { useForum } from '@/data/use-forum';

/** Returns a function from an instant to its date in the forum's time zone, so that all members see one date. */
export function useFormatDay(): (instant: string) => string {
  const { timeZone } = useForum();
  return (instant) => formatDate(getPlainDate(instant, timeZone));
}
