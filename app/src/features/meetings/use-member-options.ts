import { useMembers } from '@/data/use-members';
import type { Option } from '@/ui/option';

/** Returns the options of a field that names one active member or, under `emptyLabel`, none. */
export function useMemberOptions(emptyLabel: string): Option<string | null>[] {
  const memberOptions = useMembers().map(({ id, displayName }) => ({ value: id, label: displayName }));
  return [{ value: null, label: emptyLabel }, ...memberOptions];
}
