import { isItemOverdue } from '@forum/core/features/parking-lot/matrix';
import type { ParkingItem } from '@forum/core/features/parking-lot/tables';
import { formatDate, formatRelativeDate } from '@forum/core/time/format';
import type { ReactElement } from 'react';
import { useToday } from '@/data/use-now';
import { useShortName } from '@/features/meetings/use-short-name';
import { Text } from '@/ui/text';
import { STATUS_LABELS } from './labels';

const NO_BREAK_SPACE = '\u00a0';

/** The assignee, the due date, and any status other than open. */
export function ItemCaption({ item }: { item: ParkingItem }): ReactElement {
  const getShortName = useShortName();
  const today = useToday();
  const { assigneeId, dueDate, status } = item;
  const isOverdue = isItemOverdue(item, today);
  return (
    <Text variant="small" tone="muted">
      {assigneeId ? getShortName(assigneeId) : 'Unassigned'}
      {dueDate && (
        <>
          {' · '}
          <Text tone={isOverdue ? 'negative' : 'muted'}>
            {isOverdue ? `Was due ${formatDate(dueDate, 'short')}` : formatRelativeDate(dueDate, today)}
          </Text>
        </>
      )}
      {status !== 'open' && ` · ${STATUS_LABELS[status].replace(' ', NO_BREAK_SPACE)}`}
    </Text>
  );
}
