import { getInviteStatus } from '@forum/core/features/forum/invite-status';
import { invites } from '@forum/core/features/forum/tables';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { useIsModerator } from '@/data/use-forum';
import { useNow } from '@/data/use-now';
import { useRows } from '@/data/use-rows';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Group } from '@/ui/group';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { InviteRow } from './invite-row';
import { ModeratorOnly } from './moderator-only';
import { NewInviteSheet } from './new-invite-sheet';

export function InvitesScreen(): ReactElement {
  const isModerator = useIsModerator();
  const now = new Date(useNow()).toISOString();
  const [isCreating, setIsCreating] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const entries = useRows(invites, { vouchedMemberId: null })
    .map((invite) => ({ invite, status: getInviteStatus(invite, now) }))
    .reverse();
  const openEntries = entries.filter(({ status }) => status === 'open');
  const closedEntries = entries.filter(({ status }) => status !== 'open');

  function renderSection(title: string, sectionEntries: typeof entries): ReactElement {
    return (
      <Section title={title}>
        <Group>
          {sectionEntries.map(({ invite, status }) => (
            <InviteRow
              key={invite.id}
              invite={invite}
              status={status}
              isSelected={invite.id === selectedId}
              onSelect={setSelectedId}
            />
          ))}
        </Group>
      </Section>
    );
  }

  return (
    <>
      <Screen
        title="Invite codes"
        back={{ label: 'More', href: '/more' }}
        footer={isModerator && <Button icon={Plus} label="New invite code" onPress={() => setIsCreating(true)} />}
      >
        <ModeratorOnly>
          {openEntries.length > 0 ? (
            renderSection('Open', openEntries)
          ) : (
            <Card>
              <EmptyState
                icon={Ticket}
                title="No open codes"
                message="A code is the only way into your forum. Create one for each person you invite."
              />
            </Card>
          )}
          {closedEntries.length > 0 && renderSection('Earlier', closedEntries)}
        </ModeratorOnly>
      </Screen>
      {isCreating && <NewInviteSheet onIssued={setSelectedId} onClose={() => setIsCreating(false)} />}
    </>
  );
}
