import { formatActionLabel, getActionSummary } from '@forum/core/features/audit/event-description';
import { registry } from '@forum/core/registry';
import { auditEvents } from '@forum/core/sync/system-tables';
import type { Row } from '@forum/core/sync/table';
import { formatRelativeDateTime } from '@forum/core/time/format';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useMemberName } from '@/data/use-members';
import { useNow, useTimeZone } from '@/data/use-now';
import { usePagedRows } from '@/data/use-paged-rows';
import { MemberAvatar } from '@/features/forum/member-avatar';
import { Button } from '@/ui/button';
import { Divider } from '@/ui/divider';
import { EmptyState } from '@/ui/empty-state';
import { IconText } from '@/ui/icon-text';
import { ListRow } from '@/ui/list-row';
import { LoadingState } from '@/ui/loading-state';
import { Text, TextSlot } from '@/ui/text';
import { useTargetName } from './use-target-name';

export type AuditEvent = Row<typeof auditEvents>;

interface AuditEventRowProps {
  event: AuditEvent;
  actorName: string;
  targetName: string | undefined;
  time: string;
}

function AuditEventRow({ event, actorName, targetName, time }: AuditEventRowProps): ReactElement {
  return (
    <ListRow
      leading={<MemberAvatar memberId={event.actorId} size="sm" />}
      title={
        <Text>
          <Text weight="semibold">{actorName}</Text> {getActionSummary(registry, event.action)}
        </Text>
      }
      subtitle={
        <>
          <TextSlot variant="small" numberOfLines={2}>
            {targetName}
          </TextSlot>
          {event.isPrivate ? (
            <IconText icon={LockKeyhole}>Only you · {time}</IconText>
          ) : (
            <Text variant="small" tone="muted">
              {targetName ? time : `${formatActionLabel(event.action)} · ${time}`}
            </Text>
          )}
        </>
      }
    />
  );
}

export function AuditEventList({ filter }: { filter: (event: AuditEvent) => boolean }): ReactElement {
  const { rows, hasMore, isLoading, loadMore } = usePagedRows(auditEvents, { filter });
  const getMemberName = useMemberName();
  const getTargetName = useTargetName();
  const now = useNow();
  const timeZone = useTimeZone();

  if (rows.length === 0) {
    if (isLoading || hasMore)
      return <LoadingState label={hasMore ? 'Older events arrive while you are online' : undefined} />;
    return <EmptyState icon={ScrollText} title="Nothing recorded" message="Try a different filter." />;
  }
  return (
    <FlatList
      tabIndex={0}
      data={rows}
      renderItem={({ item: event }) => (
        <AuditEventRow
          event={event}
          actorName={getMemberName(event.actorId)}
          targetName={event.targetId === event.actorId ? undefined : getTargetName(event.targetId)}
          time={formatRelativeDateTime(event.at, now, timeZone)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={
        hasMore ? <Button variant="text" label="Show older" busy={isLoading} onPress={loadMore} /> : null
      }
      onEndReached={loadMore}
    />
  );
}
