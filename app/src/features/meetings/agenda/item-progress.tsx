import type { ItemStatus } from '@forum/core/features/meeting-mode/turns';
import type { AgendaItem } from '@forum/core/features/meetings/agenda/tables';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

interface ItemProgressProps {
  item: AgendaItem;
  status: ItemStatus;
}

export function ItemTitle({ item, status }: ItemProgressProps): ReactElement {
  return (
    <Text weight={status === 'current' ? 'semibold' : 'regular'} tone={status === 'completed' ? 'muted' : 'text'}>
      {item.title}
    </Text>
  );
}

export function ItemDuration({ item, status }: ItemProgressProps): ReactElement {
  const isCurrent = status === 'current';
  return (
    <Row gap="xs" justify="end">
      {status === 'completed' && (
        <Stack role="img" aria-label="Done">
          <Icon icon={Check} size="sm" tone="muted" />
        </Stack>
      )}
      <Text variant="small" weight={isCurrent ? 'medium' : 'regular'} tone={isCurrent ? 'accent' : 'muted'} tabular>
        {isCurrent && 'Now · '}
        {item.durationMinutes} min
      </Text>
    </Row>
  );
}
