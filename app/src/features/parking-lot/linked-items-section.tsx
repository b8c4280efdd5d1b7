import { deepDives } from '@forum/core/features/deep-dives/tables';
import type { Meeting } from '@forum/core/features/meetings/tables';
import { sortByPriority } from '@forum/core/features/parking-lot/matrix';
import { parkingItems } from '@forum/core/features/parking-lot/tables';
import type { ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { Section } from '@/ui/section';
import { ItemGroup } from './item-group';

export function LinkedItemsSection({ meeting }: { meeting: Meeting }): ReactElement | null {
  const deepDiveItemIds = useRows(deepDives, { meetingId: meeting.id }).map(({ parkingItemId }) => parkingItemId);
  const items = useRows(parkingItems, { meetingId: meeting.id }).filter(({ id }) => !deepDiveItemIds.includes(id));
  if (items.length === 0) return null;
  return (
    <Section title="From the parking lot">
      <ItemGroup items={sortByPriority(items)} />
    </Section>
  );
}
