import { listCarriedItems } from '@forum/core/features/meetings/actions/follow-up';
import { actionItems } from '@forum/core/features/meetings/actions/tables';
import { meetings, type Meeting } from '@forum/core/features/meetings/tables';
import type { ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { useCurrentInstant } from '../use-current-instant';
import { ActionItemsSection } from './action-items-section';

export function CarriedActionsSection({ meeting }: { meeting: Meeting }): ReactElement {
  const items = listCarriedItems(useRows(actionItems), useRows(meetings), meeting.id, useCurrentInstant());
  return <ActionItemsSection title="Carried over" items={items} rowDetail="owner" />;
}
