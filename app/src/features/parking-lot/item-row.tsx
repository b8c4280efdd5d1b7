import { isUnresolved } from '@forum/core/features/parking-lot/item-rules';
import { getQuadrant } from '@forum/core/features/parking-lot/matrix';
import type { ParkingItem } from '@forum/core/features/parking-lot/tables';
import type { ReactElement } from 'react';
import { ListRow } from '@/ui/list-row';
import { PendingMarker } from '@/ui/pending-marker';
import { Pill } from '@/ui/pill';
import { Text } from '@/ui/text';
import { ItemCaption } from './item-caption';
import { QUADRANT_LABELS } from './labels';

/** Links to the item's screen unless `onPress` is given. */
export function ItemRow({ item, onPress }: { item: ParkingItem; onPress?: () => void }): ReactElement {
  const quadrant = getQuadrant(item);
  const quadrantPill = (
    <Pill label={QUADRANT_LABELS[quadrant].label} tone={quadrant === 'discuss' ? 'accent' : 'muted'} />
  );
  return (
    <PendingMarker pending={item.pending}>
      <ListRow
        href={onPress ? undefined : `/parking-lot/${item.id}`}
        onPress={onPress}
        title={
          <Text tone={isUnresolved(item) ? 'text' : 'muted'} numberOfLines={2}>
            {item.text}
          </Text>
        }
        subtitle={<ItemCaption item={item} />}
        trailing={isUnresolved(item) && quadrantPill}
        chevron={false}
      />
    </PendingMarker>
  );
}
