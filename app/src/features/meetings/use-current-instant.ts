import { useNow } from '@/data/use-now';

/** Returns the current time in the form that the rules in `core` take. */
export function useCurrentInstant(): string {
  return new Date(useNow()).toISOString();
}
