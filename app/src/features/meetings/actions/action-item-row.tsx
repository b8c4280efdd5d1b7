import { completeActionItem, reopenActionItem } from '@forum/core/features/meetings/actions/commands';
import { isOverdue } from '@forum/core/features/meetings/actions/follow-up';
import type { ActionItem } from '@forum/core/features/meetings/actions/tables';
import { meetings } from '@forum/core/features/meetings/tables';
import { capitalizeFirstWord } from '@forum/core/text/capitalize-first-word';
import { formatDate } from '@forum/core/time/format';
import { useState, type ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useMemberName } from '@/data/use-members';
import { useToday } from '@/data/use-now';
import { useRow } from '@/data/use-row';
import { Checkbox } from '@/ui/checkbox';
import { Row, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PendingMarker } from '@/ui/pending-marker';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { ActionItemSheet } from './action-item-sheet';

interface ActionItemRowProps {
  item: ActionItem;
  /** What follows the due date below the text. */
  detail: 'owner' | 'meeting';
}

export function ActionItemRow({ item, detail }: ActionItemRowProps): ReactElement {
  const execute = useExecute();
  const getMemberName = useMemberName();
  const meeting = useRow(meetings, item.meetingId);
  const isLate = isOverdue(item, useToday());
  const [isEditing, setIsEditing] = useState(false);
  const isDone = item.doneAt !== null;
  const text = capitalizeFirstWord(item.text);
  const ownerName = item.ownerId ? getMemberName(item.ownerId) : 'No owner';

  const subtitle = (
    <Text variant="small" tone="muted">
      {item.dueDate && (
        <>
          <Text tone={isLate ? 'negative' : 'muted'}>
            {isLate ? 'Overdue since' : 'Due'} {formatDate(item.dueDate, 'short')}
          </Text>
          {' · '}
        </>
      )}
      {detail === 'owner' ? ownerName : meeting?.title}
    </Text>
  );
  return (
    <PendingMarker pending={item.pending}>
      {/* The margin aligns the box, which is centred in its touch target, with the section's edge. */}
      <Row style={{ marginLeft: -spacing.md }}>
        <Checkbox
          label={text}
          hideLabel
          checked={isDone}
          onChange={(isChecked) => execute(isChecked ? completeActionItem : reopenActionItem, { id: item.id })}
        />
        <Stack grow>
          <ListRow
            title={
              <Text tone={isDone ? 'muted' : 'text'} strikethrough={isDone}>
                {text}
              </Text>
            }
            subtitle={subtitle}
            onPress={() => setIsEditing(true)}
          />
        </Stack>
      </Row>
      {isEditing && <ActionItemSheet item={item} onClose={() => setIsEditing(false)} />}
    </PendingMarker>
  );
}
