import { listEntryChanges } from '@forum/core/features/finance/entry-changes';
import type { LedgerEntry } from '@forum/core/features/finance/tables';
import { formatRelativeDateTime } from '@forum/core/time/format';
import type { ReactElement } from 'react';
import { useNow, useTimeZone } from '@/data/use-now';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { useParties } from '../use-parties';

/** `revisions` are in creation order. */
export function EntryHistory({ revisions }: { revisions: readonly LedgerEntry[] }): ReactElement {
  const { getName, getShortName } = useParties();
  const now = useNow();
  const timeZone = useTimeZone();
  const formatInstant = (instant: string): string => formatRelativeDateTime(instant, now, timeZone);
  const { voidedById, voidedAt } = revisions.at(-1) ?? {};

  const revisionRows = revisions.map((revision, index) => {
    const previous = revisions[index - 1];
    const changes = previous ? listEntryChanges(previous, revision, getShortName) : [];
    return (
      <ListRow
        key={revision.id}
        title={`${previous ? 'Corrected' : 'Entered'} by ${getName(revision.recordedById)}`}
        subtitle={[formatInstant(revision.recordedAt), ...changes].join('\n')}
      />
    );
  });

  return (
    <Section title="History">
      <Group plain>
        {voidedById && voidedAt && (
          <ListRow title={`Voided by ${getName(voidedById)}`} subtitle={formatInstant(voidedAt)} />
        )}
        {revisionRows.reverse()}
      </Group>
    </Section>
  );
}
