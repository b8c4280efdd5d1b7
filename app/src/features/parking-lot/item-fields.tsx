import { setParkingStatus, updateParkingItem } from '@forum/core/features/parking-lot/commands';
import { getQuadrant } from '@forum/core/features/parking-lot/matrix';
import type { ParkingItem } from '@forum/core/features/parking-lot/tables';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useMemberName } from '@/data/use-members';
import { useMemberOptions } from '@/features/meetings/use-member-options';
import { Field } from '@/ui/field';
import { Group } from '@/ui/group';
import { Columns, Stack } from '@/ui/layout';
import { SegmentedControl } from '@/ui/segmented-control';
import { Select } from '@/ui/select';
import { SwitchRow } from '@/ui/switch-row';
import { DueDateField } from './due-date-field';
import { QUADRANT_LABELS, STATUS_OPTIONS } from './labels';
import { MeetingField } from './meeting-field';

/** Each control saves its own column at once, so it never overwrites another member's change to the rest. */
export function ItemFields({ item }: { item: ParkingItem }): ReactElement {
  const execute = useExecute();
  const getMemberName = useMemberName();
  const assigneeOptions = useMemberOptions('Unassigned');
  const { id } = item;
  return (
    <Stack gap="xl">
      <Field label="Status">
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={item.status}
          onChange={(status) => void execute(setParkingStatus, { id, status })}
        />
      </Field>
      <Field label="Priority" detail={QUADRANT_LABELS[getQuadrant(item)].label}>
        <Group>
          <SwitchRow
            label="Urgent"
            value={item.isUrgent}
            onChange={(isUrgent) => execute(updateParkingItem, { id, isUrgent })}
          />
          <SwitchRow
            label="Important"
            value={item.isImportant}
            onChange={(isImportant) => execute(updateParkingItem, { id, isImportant })}
          />
        </Group>
      </Field>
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
