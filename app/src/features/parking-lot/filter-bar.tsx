import { QUADRANTS, UNASSIGNED, type ItemFilter } from '@forum/core/features/parking-lot/matrix';
import type { ReactElement } from 'react';
import { useMemberOptions } from '@/features/meetings/use-member-options';
import { Row } from '@/ui/layout';
import type { Option } from '@/ui/option';
import { Select } from '@/ui/select';
import { spacing } from '@/ui/tokens';
import { QUADRANT_LABELS, STATUS_OPTIONS } from './labels';

const STATUS_FILTER_OPTIONS: Option<ItemFilter['status']>[] = [
  { value: null, label: 'Active', description: 'Open or in progress' },
  ...STATUS_OPTIONS,
  { value: 'any', label: 'Any status' },
];

const QUADRANT_OPTIONS: Option<ItemFilter['quadrant']>[] = [
  { value: null, label: 'Any priority' },
  ...QUADRANTS.map((quadrant) => ({ value: quadrant, ...QUADRANT_LABELS[quadrant] })),
];

interface FilterBarProps {
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
  hasQuadrantFilter: boolean;
}

export function FilterBar({ filter, onChange, hasQuadrantFilter }: FilterBarProps): ReactElement {
  const assigneeOptions = [...useMemberOptions('Anyone'), { value: UNASSIGNED, label: 'Unassigned' }];
  return (
    <Row role="group" aria-label="Filters" wrap style={{ columnGap: spacing.sm }}>
      <Select
        variant="chip"
        label="Status"
        options={STATUS_FILTER_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <Select
        variant="chip"
        label="Assignee"
        options={assigneeOptions}
        value={filter.assignee}
        onChange={(assignee) => onChange({ ...filter, assignee })}
      />
      {hasQuadrantFilter && (
        <Select
          variant="chip"
          label="Priority"
          options={QUADRANT_OPTIONS}
          value={filter.quadrant}
          onChange={(quadrant) => onChange({ ...filter, quadrant })}
        />
      )}
    </Row>
  );
}
