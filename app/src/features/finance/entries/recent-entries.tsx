import type { LedgerEntry } from '@forum/core/features/finance/tables';
import { formatRelativeDate } from '@forum/core/time/format';
import type { ReactElement } from 'react';
import { useToday } from '@/data/use-now';
import { Group } from '@/ui/group';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useParties } from '../use-parties';
import { EntryRow } from './entry-row';

const RECENT_ENTRY_COUNT = 6;

interface RecentEntriesProps {
  title: string;
  /** In date order. */
  entries: readonly LedgerEntry[];
  seeAllHref: string;
}

export function RecentEntries({ title, entries, seeAllHref }: RecentEntriesProps): ReactElement {
  const { getShortName } = useParties();
  const today = useToday();
  const recentEntries = entries.slice(-RECENT_ENTRY_COUNT).reverse();
  return (
    <Section title={title} action={{ label: 'See all', href: seeAllHref }}>
      <Group plain>
        {recentEntries.map((entry) => (
          <EntryRow
            key={entry.originalId}
            entry={entry}
            getName={getShortName}
            dateLabel={formatRelativeDate(entry.date, today)}
          />
        ))}
      </Group>
      {entries.length === 0 && <Text tone="muted">Every entry so far has been voided.</Text>}
    </Section>
  );
}
