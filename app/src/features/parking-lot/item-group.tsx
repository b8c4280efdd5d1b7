import type { ParkingItem } from '@forum/core/features/parking-lot/tables';
import { Fragment, useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { ItemRow } from './item-row';

interface ItemGroupProps {
  items: readonly ParkingItem[];
  pageSize?: number;
  renderItem?: (item: ParkingItem) => ReactElement;
}

/** Renders `pageSize` items at a time, so that a long history does not slow the screen. */
export function ItemGroup({
  items,
  pageSize = 40,
  renderItem = (item) => <ItemRow item={item} />,
}: ItemGroupProps): ReactElement {
  const [limit, setLimit] = useState(pageSize);
  return (
    <Group plain>
      {items.slice(0, limit).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {items.length > limit && (
        <Button variant="text" compact label="Show more" onPress={() => setLimit(limit + pageSize)} />
      )}
    </Group>
  );
}
