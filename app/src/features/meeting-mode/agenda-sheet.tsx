import { getItemStatus } from '@forum/core/features/meeting-mode/turns';
import type { AgendaItem } from '@forum/core/features/meetings/agenda/tables';
import type { ReactElement } from 'react';
import { ItemDuration, ItemTitle } from '@/features/meetings/agenda/item-progress';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { EndMeetingButton } from './end-meeting-button';
import type { LiveMeeting } from './live-meeting';
import { useTimerActions } from './use-timer-actions';

export function AgendaSheet({ live, onClose }: { live: LiveMeeting; onClose: () => void }): ReactElement {
  const { canControl, startItem } = useTimerActions(live);

  async function selectItem(item: AgendaItem): Promise<void> {
    if (await startItem(item)) onClose();
  }

  function renderRow(item: AgendaItem): ReactElement {
    const status = getItemStatus(live.timer, item.id);
    return (
      <ListRow
        key={item.id}
        title={<ItemTitle item={item} status={status} />}
        trailing={<ItemDuration item={item} status={status} />}
        onPress={canControl && status !== 'current' ? () => selectItem(item) : undefined}
      />
    );
  }

  return (
    <Sheet title="Agenda" onClose={onClose} footer={<EndMeetingButton meeting={live.meeting} variant="secondary" />}>
      {canControl && <Text tone="muted">Choose an item to move the whole room on to it.</Text>}
      <Group>{live.items.map(renderRow)}</Group>
    </Sheet>
  );
}
