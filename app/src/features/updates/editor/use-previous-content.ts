import type { UpdateContent } from '@forum/core/features/updates/content';
import { addMonths } from '@forum/core/features/updates/months';
import { useMemo } from 'react';
import { useOwnUpdates } from '../use-own-updates';

/** Returns the member's update of the month before `month`, if they wrote one. */
export function usePreviousContent(month: string): UpdateContent | undefined {
  const months = useMemo(() => [addMonths(month, -1)], [month]);
  return useOwnUpdates(months)?.[0]?.content;
}
