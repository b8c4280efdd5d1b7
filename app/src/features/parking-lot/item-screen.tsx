import { getItemTitle } from '@forum/core/features/parking-lot/agenda';
import { canEditText, isUnresolved } from '@forum/core/features/parking-lot/item-rules';
import { parkingItems } from '@forum/core/features/parking-lot/tables';
import { formatRelativeDate } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import { useLocalSearchParams } from 'expo-router';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactElement } from 'react';
import { useMemberName } from '@/data/use-members';
import { useTimeZone, useToday } from '@/data/use-now';
import { useRow } from '@/data/use-row';
import { ParkingItemDeepDiveSection } from '@/features/deep-dives/deep-dive-sections';
import { useViewer } from '@/features/meetings/use-viewer';
import { EmptyState } from '@/ui/empty-state';
import { Row, Stack } from '@/ui/layout';
import { LoadingBoundary } from '@/ui/loading-boundary';
import { PendingLabel } from '@/ui/pending-marker';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { ItemFields } from './item-fields';
import { ItemMenu } from './item-menu';
import { NextAgendaButton } from './next-agenda-button';

const HEADER = {
  header: 'compact',
  title: 'Parked topic',
  back: { label: 'Parking lot', href: '/parking-lot' },
} as const;

export function ItemScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useRow(parkingItems, id);
  const viewer = useViewer();
  const getMemberName = useMemberName();
  const timeZone = useTimeZone();
  const today = useToday();

  if (!item) {
    return (
      <Screen {...HEADER}>
        <EmptyState
          icon={SquareParking}
          title="Item not found"
          message="It was deleted, or it has not reached this device yet."
          action={{ label: 'See the parking lot', href: '/parking-lot', linkMode: 'dismissTo' }}
        />
      </Screen>
    );
  }

  const footer = (
    <LoadingBoundary>
      <NextAgendaButton item={item} />
    </LoadingBoundary>
  );
  return (
    <Screen
      {...HEADER}
      actions={canEditText(viewer, item) && <ItemMenu item={item} />}
      footer={isUnresolved(item) && footer}
    >
      <Stack gap="sm" style={{ paddingTop: spacing.lg }}>
        <Text variant={getItemTitle(item.text) === item.text ? 'title' : 'body'} selectable>
          {item.text}
        </Text>
        <Row justify="between">
          <Text variant="small" tone="muted">
            Added by {getMemberName(item.authorId)} ·{' '}
            {formatRelativeDate(getPlainDate(item.createdAt, timeZone), today)}
          </Text>
          {item.pending && <PendingLabel />}
        </Row>
      </Stack>
      <ItemFields item={item} />
      <ParkingItemDeepDiveSection item={item} />
    </Screen>
  );
}
