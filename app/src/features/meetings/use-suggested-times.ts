import { suggestLocalTimes, type LocalTimes } from '@forum/core/features/meetings/local-times';
import { meetings } from '@forum/core/features/meetings/tables';
import { useForum } from '@/data/use-forum';
import { useToday } from '@/data/use-now';
import { useRows } from '@/data/use-rows';

/** Returns the default times of a new meeting. */
export function useSuggestedTimes(): LocalTimes {
  return suggestLocalTimes(useRows(meetings), useToday(), useForum().timeZone);
}
