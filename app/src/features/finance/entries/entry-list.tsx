import type { LedgerEntry } from '@forum/core/features/finance/tables';
import { getMonth } from '@forum/core/features/updates/months';
import { formatDate } from '@forum/core/time/format';
import { FlashList } from '@shopify/flash-list';
import { groupBy } from 'es-toolkit/array/groupBy';
import { useMemo, type ReactElement } from 'react';
import { Divider } from '@/ui/divider';
import { ListBoundary } from '@/ui/list-boundary';
import { ListCell } from '@/ui/list-cell';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useParties } from '../use-parties';
import { EntryRow } from './entry-row';

/** An entry, or the plain month that heads the entries after it. */
type ListItem = LedgerEntry | string;

interface EntryListProps {
  /** In date order. */
  entries: readonly LedgerEntry[];
  balancePartyId?: string;
  emptyState: ReactElement;
}

function buildListItems(entries: readonly LedgerEntry[]): ListItem[] {
  const entriesByMonth = groupBy([...entries].reverse(), ({ date }) => getMonth(date));
  return Object.entries(entriesByMonth).flatMap(([month, monthEntries]) => [month, ...monthEntries]);
}

/** A virtualized list by month, newest first. It scrolls by itself. */
export function EntryList({ entries, balancePartyId, emptyState }: EntryListProps): ReactElement {
  const { getShortName } = useParties();
  const items = useMemo(() => buildListItems(entries), [entries]);
  if (items.length === 0) return emptyState;

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    if (typeof item === 'string') {
      const headingStyle = { paddingTop: index === 0 ? spacing.sm : spacing.xxl, paddingBottom: spacing.sm };
      return (
        <Text variant="overline" tone="muted" headingLevel={2} style={headingStyle}>
          {formatDate(item, 'monthYear')}
        </Text>
      );
    }
    return (
      <>
        <Divider />
        <EntryRow
          entry={item}
          getName={getShortName}
          dateLabel={formatDate(item.date, 'short')}
          balancePartyId={balancePartyId}
        />
      </>
    );
  }

  return (
    <ListBoundary>
      <FlashList
        CellRendererComponent={ListCell}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.originalId)}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        // The list extends past the column, so that it does not clip a row's highlight.
        style={{ marginHorizontal: -spacing.md }}
        contentContainerStyle={{ paddingHorizontal: spacing.md }}
      />
    </ListBoundary>
  );
}
