import { formatDate } from '@forum/core/time/format';
import { difference } from 'es-toolkit/array/difference';
import { sortBy } from 'es-toolkit/array/sortBy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSync, useSyncStatus } from '@/data/sync-context';
import { useMembers } from '@/data/use-members';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { Row } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { MonthSelect } from '../month-select';
import { MemberUpdateRow } from './member-update-row';
import { useSharedUpdates } from './use-shared-updates';

interface MonthScreenProps {
  month: string;
  selectedId: string | undefined;
  /** The editor has its own month control, which saves before it switches. */
  isBesideEditor?: boolean;
}

/** Who has shared an update for `month`, and who has not. */
export function MonthScreen({ month, selectedId, isBesideEditor = false }: MonthScreenProps): ReactElement {
  const isLaptop = useIsLaptop();
  const ownId = useSync().memberId;
  const isBackfilling = useSyncStatus((status) => status.isBackfilling);
  const updates = useSharedUpdates(month);
  const activeIds = useMembers().map(({ id }) => id);
  const authorIds = updates?.map(({ memberId }) => memberId) ?? [];
  const otherIds = difference(activeIds, authorIds);

  function renderMembers(memberIds: readonly string[]): ReactElement {
    const rows = memberIds.map((id) => ({ id, update: updates?.find(({ memberId }) => memberId === id) }));
    return (
      <Group plain>
        {sortBy(rows, [({ id }) => Number(id !== ownId)]).map(({ id, update }) => (
          <MemberUpdateRow
            key={id}
            month={month}
            memberId={id}
            update={update}
            isSelected={id === selectedId}
            isBesideEditor={isBesideEditor}
          />
        ))}
      </Group>
    );
  }

  const emptyMessage = isBackfilling
    ? 'Updates are still arriving on this device.'
    : 'Nobody has shared for this month.';
  const subtitle = (
    <Row style={{ minHeight: sizes.touchTarget, marginVertical: -spacing.sm }}>
      {isBesideEditor ? (
        <Text weight="medium" tone="muted">
          {formatDate(month, 'monthYear')}
        </Text>
      ) : (
        <MonthSelect month={month} onChange={(nextMonth) => router.setParams({ month: nextMonth })} />
      )}
    </Row>
  );
  return (
    <Screen
      title={isLaptop ? 'Updates' : 'Forum updates'}
      subtitle={subtitle}
      back={{ label: 'Your update', href: '/updates' }}
      actions={
        <Button
          variant={isLaptop ? 'secondary' : 'text'}
          compact={isLaptop}
          label="My timeline"
          href="/updates/timeline"
        />
      }
    >
      {!updates && <LoadingState />}
      {updates && (
        <Section title="Shared" detail={`${authorIds.length} of ${authorIds.length + otherIds.length}`}>
          {authorIds.length > 0 ? renderMembers(authorIds) : <Text tone="muted">{emptyMessage}</Text>}
        </Section>
      )}
      {updates && otherIds.length > 0 && <Section title="Not shared">{renderMembers(otherIds)}</Section>}
    </Screen>
  );
}
