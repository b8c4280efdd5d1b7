import { updateParkingItem } from '@forum/core/features/parking-lot/commands';
import type { ParkingItem } from '@forum/core/features/parking-lot/tables';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useMemberName } from '@/data/use-members';
import { useMemberOptions } from '@/features/meetings/use-member-options';
import { Columns, Stack } from '@/ui/layout';
import { Select } from '@/ui/select';
import { DueDateField } from './due-date-field';
import { MeetingField } from './meeting-field';
import { TriageFields } from './triage-fields';

/** Each control saves its own column at once, so it never overwrites another member's change to the rest. */
export function ItemFields({ item }: { item: ParkingItem }): ReactElement {
  const execute = useExecute();
  const getMemberName = useMemberName();
  const assigneeOptions = useMemberOptions('Unassigned');
  const { id } = item;
  return (
    <Stack gap="xl">
      <TriageFields item={item} />
      <Columns>
        <Select
          label="Assignee"
          options={assigneeOptions}
          value={item.assigneeId}
          // A resolved item can belong to a former member, who is not among the options.
          placeholder={item.assigneeId ? getMemberName(item.assigneeId) : undefined}
          onChange={(assigneeId) => execute(updateParkingItem, { id, assigneeId })}
        />
        <DueDateField item={item} />
      </Columns>
      <MeetingField item={item} />
    </Stack>
  );
}
