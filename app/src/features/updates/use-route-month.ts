import { getMonth } from '@forum/core/features/updates/months';
import { monthSchema } from '@forum/core/features/updates/tables';
import { useLocalSearchParams } from 'expo-router';
import { useToday } from '@/data/use-now';

/** Returns the route's `month` parameter if it is valid, else the member's local month. */
export function useRouteMonth(): string {
  const { month } = useLocalSearchParams<{ month?: string }>();
  const currentMonth = getMonth(useToday());
  return monthSchema.safeParse(month).data ?? currentMonth;
}
