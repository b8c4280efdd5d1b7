import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useMembers } from '@/data/use-members';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';

/** The next step for a Moderator who is still alone in the forum. */
export function InvitePrompt(): ReactElement | null {
  if (useMembers().length > 1) return null;
  return (
    <Section title="Your forum">
      <Group>
        <ListRow
          icon={Ticket}
          title="Invite your members"
          subtitle="Each one joins with a code from you."
          href="/invites"
        />
      </Group>
    </Section>
  );
}
