import { getQuadrant, type Quadrant } from '@forum/core/features/parking-lot/matrix';
import type { ParkingItem } from '@forum/core/features/parking-lot/tables';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from '@/ui/divider';
import { Row, Stack } from '@/ui/layout';
import { PendingMarker } from '@/ui/pending-marker';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { ItemCaption } from './item-caption';
import { ItemGroup } from './item-group';
import { QUADRANT_LABELS } from './labels';

const QUADRANT_PAGE_SIZE = 6;

function MatrixItem({ item }: { item: ParkingItem }): ReactElement {
  return (
    <PendingMarker pending={item.pending}>
      <Pressable href={`/parking-lot/${item.id}`} outset style={styles.item}>
        <Text numberOfLines={3}>{item.text}</Text>
        <ItemCaption item={item} />
      </Pressable>
    </PendingMarker>
  );
}

function QuadrantCell({ quadrant, items }: { quadrant: Quadrant; items: readonly ParkingItem[] }): ReactElement {
  const isLaptop = useIsLaptop();
  const { label, description } = QUADRANT_LABELS[quadrant];
  const isHighlighted = quadrant === 'discuss';
  const quadrantItems = items.filter((item) => getQuadrant(item) === quadrant);
  return (
    <Stack
      role="group"
      aria-label={description}
      grow
      gap="xs"
      paddingX={isLaptop ? 'xxl' : 'md'}
      paddingY={isLaptop ? 'xxl' : 'lg'}
      background={isHighlighted ? 'accentSoft' : undefined}
      style={styles.cell}
    >
      <Stack>
        <Row gap="xs">
          <Text variant="heading" headingLevel={2} tone={isHighlighted ? 'accent' : 'text'} grow>
            {label}
          </Text>
          <Text variant="small" tone="muted" tabular>
            {quadrantItems.length}
          </Text>
        </Row>
        <Text variant="caption" weight="regular" tone={isHighlighted ? 'accent' : 'muted'}>
          {description}
        </Text>
      </Stack>
      <ItemGroup
        items={quadrantItems}
        pageSize={QUADRANT_PAGE_SIZE}
        renderItem={(item) => <MatrixItem item={item} />}
      />
    </Stack>
  );
}

export function Matrix({ items }: { items: readonly ParkingItem[] }): ReactElement {
  return (
    <Stack background="card" radius="group" style={styles.matrix}>
      <Row align="stretch" style={styles.row}>
        <QuadrantCell quadrant="discuss" items={items} />
        <Divider vertical />
        <QuadrantCell quadrant="schedule" items={items} />
      </Row>
      <Divider />
      <Row align="stretch" style={styles.row}>
        <QuadrantCell quadrant="delegate" items={items} />
        <Divider vertical />
        <QuadrantCell quadrant="someday" items={items} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  matrix: { flexGrow: 1, overflow: 'hidden' },
  row: { flexGrow: 1 },
  cell: { paddingBottom: spacing.sm },
  item: { gap: spacing.xxs, paddingVertical: spacing.md },
});
