import type { ReactElement } from 'react';
import { MemberAvatar } from '@/features/forum/member-avatar';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import type { Attendee } from './use-attendees';

interface AttendeeListProps {
  attendees: readonly Attendee[];
  describeAttendee: (attendee: Attendee) => string;
}

export function AttendeeList({ attendees, describeAttendee }: AttendeeListProps): ReactElement {
  return (
    <Group>
      {attendees.map((attendee) => (
        <ListRow
          key={attendee.memberId}
          leading={<MemberAvatar memberId={attendee.memberId} size="sm" />}
          title={attendee.name}
          trailing={describeAttendee(attendee)}
        />
      ))}
    </Group>
  );
}
