import { actionItems } from '@forum/core/features/meetings/actions/tables';
import { getEffectiveStatus } from '@forum/core/features/meetings/schedule';
import type { Meeting } from '@forum/core/features/meetings/tables';
import { formatTime } from '@forum/core/time/format';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTimeZone } from '@/data/use-now';
import { useRows } from '@/data/use-rows';
import { IconText } from '@/ui/icon-text';
import { ListRow } from '@/ui/list-row';
import { PendingMarker } from '@/ui/pending-marker';
import { usePane } from '@/ui/split-view';
import { Text } from '@/ui/text';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { DateBadge } from './date-badge';
import { formatZoneSuffix } from './format-meeting-time';
import { ROLE_LABELS } from './roles/role-labels';
import { useMyRoles } from './roles/use-my-roles';
import { useCurrentInstant } from './use-current-instant';

function LockedSubtitle({ meeting }: { meeting: Meeting }): ReactElement {
  const actionCount = useRows(actionItems, { meetingId: meeting.id }).length;
  return (
    <IconText icon={Lock}>
      Minutes locked · {actionCount} {actionCount === 1 ? 'action' : 'actions'}
    </IconText>
  );
}

function EditableSubtitle({ meeting }: { meeting: Meeting }): ReactElement {
  const myRoles = useMyRoles(meeting.id).map((role) => ROLE_LABELS[role]);
  const startTime = formatTime(meeting.startsAt, meeting.timeZone) + formatZoneSuffix(meeting, useTimeZone());
  const status = getEffectiveStatus(meeting, useCurrentInstant());
  const detail = myRoles.length > 0 ? `You are ${myRoles.join(', ')}` : meeting.location;
  const parts =
    status === 'ended' ? ['Minutes not locked yet'] : [status === 'in_progress' ? 'In progress' : startTime, detail];
  return (
    <Text variant="small" tone="muted" numberOfLines={1}>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

function renderSubtitle(meeting: Meeting): ReactElement | string {
  if (meeting.status === 'cancelled') return 'Cancelled';
  if (meeting.status === 'minutes_locked') return <LockedSubtitle meeting={meeting} />;
  return <EditableSubtitle meeting={meeting} />;
}

interface MeetingRowProps {
  meeting: Meeting;
  isNext: boolean;
  isSelected: boolean;
}

export function MeetingRow({ meeting, isNext, isSelected }: MeetingRowProps): ReactElement {
  const isLaptop = useIsLaptop();
  const parameterName = usePane().isPrimary ? 'selectedId' : 'id';
  // On a laptop, changing a parameter of the route keeps the list mounted at its scroll position.
  const target = isLaptop
    ? { onPress: () => router.setParams({ [parameterName]: meeting.id, match: undefined }) }
    : { href: `/meetings/${meeting.id}` };
  return (
    <PendingMarker pending={meeting.pending}>
      <ListRow
        {...target}
        leading={<DateBadge meeting={meeting} isNext={isNext} />}
        title={meeting.title}
        subtitle={renderSubtitle(meeting)}
        tone={meeting.status === 'cancelled' ? 'muted' : undefined}
        numberOfLines={2}
        selected={isLaptop && isSelected}
        chevron={!isLaptop}
      />
    </PendingMarker>
  );
}
