import { setParkingStatus, updateParkingItem } from '@forum/core/features/parking-lot/commands';
import { getQuadrant } from '@forum/core/features/parking-lot/matrix';
import type { ParkingItem } from '@forum/core/features/parking-lot/tables';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { Field } from '@/ui/field';
import { Group } from '@/ui/group';
import { SegmentedControl } from '@/ui/segmented-control';
import { SwitchRow } from '@/ui/switch-row';
import { QUADRANT_LABELS, STATUS_OPTIONS } from './labels';

export function TriageFields({ item }: { item: ParkingItem }): ReactElement {
  const execute = useExecute();
  const { id } = item;
  return (
    <>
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
    </>
  );
}
