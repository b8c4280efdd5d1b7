import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FileText from 'lucide-react-native/icons/file-text';
import Footprints from 'lucide-react-native/icons/footprints';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Repeat from 'lucide-react-native/icons/repeat';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Signature from 'lucide-react-native/icons/signature';
import Telescope from 'lucide-react-native/icons/telescope';
import Ticket from 'lucide-react-native/icons/ticket';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useIsModerator } from '@/data/use-forum';
import { useCurrentMember } from '@/data/use-members';
import { useSignOut } from '@/features/accounts/use-sign-out';
import { MemberAvatar } from '@/features/forum/member-avatar';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';

export function MoreScreen(): ReactElement {
  const member = useCurrentMember();
  const isModerator = useIsModerator();
  const signOut = useSignOut();
  return (
    <Screen title="More">
      <Group>
        <ListRow
          leading={<MemberAvatar memberId={member.id} />}
          title={member.displayName}
          subtitle="Profile"
          href="/profile"
        />
      </Group>
      <Section title="Forum">
        <Group>
          <ListRow icon={Search} title="Search" href="/search" />
          <ListRow icon={Users} title="Members" href="/members" />
          <ListRow icon={Signature} title="Constitution" href="/constitution" />
        </Group>
      </Section>
      {isModerator && (
        <Section title="Moderating">
          <Group>
            <ListRow icon={Ticket} title="Invite codes" href="/invites" />
            <ListRow icon={ScrollText} title="Audit trail" href="/audit" />
            <ListRow icon={Settings} title="Forum settings" href="/forum-settings" />
          </Group>
        </Section>
      )}
      <Section title="Running meetings">
        <Group>
          <ListRow icon={Telescope} title="Deep dives" href="/deep-dives" />
          <ListRow icon={UserCheck} title="Attendance" href="/attendance" />
          <ListRow icon={Repeat} title="Role rotation" href="/rotation" />
          <ListRow icon={BookOpen} title="Exercise templates" href="/templates" />
        </Group>
      </Section>
      <Section title="You">
        <Group>
          <ListRow icon={Bell} title="Notifications" href="/notifications" />
          <ListRow icon={LockKeyhole} title="App lock" href="/app-lock" />
          <ListRow icon={Footprints} title="My activity" href="/activity" />
          <ListRow icon={KeyRound} title="Password and recovery" href="/recovery" />
          <ListRow icon={MonitorSmartphone} title="Devices" href="/devices" />
          <ListRow icon={FileText} title="My data" href="/my-data" />
        </Group>
      </Section>
      <Group>
        <ListRow icon={LogOut} title="Sign out" tone="negative" onPress={signOut} />
        <ListRow icon={DoorOpen} title="Leave forum" tone="negative" href="/leave" />
      </Group>
    </Screen>
  );
}
