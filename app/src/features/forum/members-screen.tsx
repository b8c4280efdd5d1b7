import { formatDate } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useForum, useIsModerator } from '@/data/use-forum';
import { useMembers, type ActiveMember } from '@/data/use-members';
import { MemberMenu } from '@/features/membership/member-menu';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { PendingMarker } from '@/ui/pending-marker';
import { Pill } from '@/ui/pill';
import { Screen } from '@/ui/screen';
import { MemberAvatar } from './member-avatar';

function MemberRow({ member }: { member: ActiveMember }): ReactElement {
  const forum = useForum();
  const isCurrentMember = useSync().memberId === member.id;
  const joinedLabel = `Joined ${formatDate(getPlainDate(member.joinedAt, forum.timeZone), 'monthYear')}`;
  return (
    <PendingMarker pending={member.pending}>
      <ListRow
        leading={<MemberAvatar memberId={member.id} />}
        title={member.displayName}
        subtitle={isCurrentMember ? 'You' : joinedLabel}
        trailing={member.id === forum.moderatorId && <Pill label="Moderator" />}
        actions={<MemberMenu member={member} />}
      />
    </PendingMarker>
  );
}

export function MembersScreen(): ReactElement {
  const members = useMembers();
  const isModerator = useIsModerator();
  return (
    <Screen
      title="Members"
      status={members.length === 1 ? 'Only you so far' : `${members.length} members`}
      back={{ label: 'More', href: '/more', showOnLaptop: false }}
      actions={isModerator && <Button variant="text" icon={Plus} label="Invite" href="/invites" />}
    >
      <Group>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </Group>
    </Screen>
  );
}
