import { getMonth } from '@forum/core/features/updates/months';
import { monthSchema } from '@forum/core/features/updates/tables';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useToday } from '@/data/use-now';
import { useIsAppVisible } from '@/features/locks/use-is-app-visible';

/** Returns the route's `month` parameter if it is valid, else the member's local month. */
export function useRouteMonth(): string {
  const { month } = useLocalSearchParams<{ month?: string }>();
  const currentMonth = getMonth(useToday());
  const isFocused = useIsFocused();
  const isVisible = useIsAppVisible() && isFocused;
  // Midnight must not replace the update that the member is writing.
  const [defaultMonth, setDefaultMonth] = useState(currentMonth);
  if (!isVisible && defaultMonth !== currentMonth) setDefaultMonth(currentMonth);
  return monthSchema.safeParse(month).data ?? defaultMonth;
}
