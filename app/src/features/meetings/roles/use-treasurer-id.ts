import { roleAssignments, roleSettings } from '@forum/core/features/meetings/roles/tables';
import { getTreasurerId } from '@forum/core/features/meetings/roles/treasurer';
import { meetings } from '@forum/core/features/meetings/tables';
import { useMembers } from '@/data/use-members';
import { useRows } from '@/data/use-rows';
import { useCurrentInstant } from '../use-current-instant';

export function useTreasurerId(): string | null {
  return getTreasurerId({
    members: useMembers(),
    meetings: useRows(meetings),
    assignments: useRows(roleAssignments),
    settings: useRows(roleSettings),
    now: useCurrentInstant(),
  });
}
