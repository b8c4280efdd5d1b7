import { listDueItems } from '@forum/core/features/parking-lot/matrix';
import { parkingItems } from '@forum/core/features/parking-lot/tables';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useToday } from '@/data/use-now';
import { useRows } from '@/data/use-rows';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { AddItemSheet } from './add-item-sheet';
import { ItemGroup } from './item-group';

/** The member's due and overdue items, and quick capture. */
export function ParkingHomeSection(): ReactElement {
  const dueItems = listDueItems(useRows(parkingItems, { assigneeId: useSync().memberId }), useToday());
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section title="Parking lot" detail={dueItems.length > 0 && `${dueItems.length} due`} gap="xs">
      {dueItems.length > 0 && <ItemGroup items={dueItems} />}
      <Group>
        <ListRow icon={Plus} title="Park a topic for later" tone="primary" onPress={() => setIsAdding(true)} />
      </Group>
      {isAdding && <AddItemSheet onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
