import { listUpdateMonths } from '@forum/core/features/updates/months';
import { getPlainDate } from '@forum/core/time/plain-date';
import { useMemo } from 'react';
import { useForum } from '@/data/use-forum';
import { useToday } from '@/data/use-now';

/** Returns the months that can have an update, newest first. */
export function useUpdateMonths(): string[] {
  const { createdAt, timeZone } = useForum();
  const today = useToday();
  return useMemo(() => listUpdateMonths(getPlainDate(createdAt, timeZone), today), [createdAt, timeZone, today]);
}
