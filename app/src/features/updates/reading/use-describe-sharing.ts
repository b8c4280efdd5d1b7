import type { SharedUpdate } from '@forum/core/features/updates/tables';
import { formatDate } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import { useTimeZone } from '@/data/use-now';

/** Returns a function from an update to "Shared Jan 8" or "Shared Jan 8 · edited Jan 9". */
export function useDescribeSharing(): (update: SharedUpdate) => string {
  const timeZone = useTimeZone();
  const formatDay = (instant: string): string => formatDate(getPlainDate(instant, timeZone), 'short');
  return ({ sharedAt, editedAt }) =>
    `Shared ${formatDay(sharedAt)}${editedAt ? ` · edited ${formatDay(editedAt)}` : ''}`;
}
