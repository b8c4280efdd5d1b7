import BookOpen from 'lucide-react-native/icons/book-open';
import Footprints from 'lucide-react-native/icons/footprints';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import Repeat from 'lucide-react-native/icons/repeat';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Ticket from 'lucide-react-native/icons/ticket';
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
          <ListRow icon={Users} title="Members" href="/members" />
          {isModerator && <ListRow icon={Ticket} title="Invite codes" href="/invites" />}
          <ListRow icon={Repeat} title="Role rotation" href="/rotation" />
          <ListRow icon={BookOpen} title="Exercise templates" href="/templates" />
          {isModerator && <ListRow icon={ScrollText} title="Audit trail" href="/audit" />}
        </Group>
      </Section>
      <Section title="You">
        <Group>
          <ListRow icon={LockKeyhole} title="App lock" href="/app-lock" />
          <ListRow icon={Footprints} title="My activity" href="/activity" />
        </Group>
      </Section>
      <Group>
        <ListRow icon={LogOut} title="Sign out" tone="negative" onPress={signOut} />
      </Group>
    </Screen>
  );
}
