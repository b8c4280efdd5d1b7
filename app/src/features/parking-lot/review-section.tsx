import { DEFAULT_FILTER, filterItems } from '@forum/core/features/parking-lot/matrix';
import { parkingItems } from '@forum/core/features/parking-lot/tables';
import { useState, type ReactElement } from 'react';
import { useRow } from '@/data/use-row';
import { useRows } from '@/data/use-rows';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { ItemGroup } from './item-group';
import { ItemRow } from './item-row';
import { TriageFields } from './triage-fields';

/** The unresolved items. Each opens in a sheet, so that the member stays in meeting mode. */
export function ParkingReviewSection(): ReactElement {
  const items = filterItems(useRows(parkingItems), DEFAULT_FILTER);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedItem = useRow(parkingItems, selectedId);
  const closeSheet = (): void => setSelectedId(null);
  return (
    <Section title="Parking lot" detail={`${items.length} open`}>
      <ItemGroup items={items} renderItem={(item) => <ItemRow item={item} onPress={() => setSelectedId(item.id)} />} />
      {selectedItem && (
        <Sheet
          title="Parked topic"
          onClose={closeSheet}
          footer={<Button label="Back to the review" onPress={closeSheet} />}
        >
          <Text selectable>{selectedItem.text}</Text>
          <TriageFields item={selectedItem} />
        </Sheet>
      )}
    </Section>
  );
}
