import { handOverOffice } from '@forum/core/features/membership/commands';
import { removeMember } from '@forum/core/features/membership/operations';
import { canVouch } from '@forum/core/features/recovery/vouches';
import Gavel from 'lucide-react-native/icons/gavel';
import Handshake from 'lucide-react-native/icons/handshake';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { useSync } from '@/data/sync-context';
import { useExecute, useRunWithErrorToast } from '@/data/use-action';
import { useForum, useIsModerator } from '@/data/use-forum';
import type { ActiveMember } from '@/data/use-members';
import { VouchSheet } from '@/features/recovery/vouch-sheet';
import { useConfirm } from '@/ui/confirm';
import { Menu } from '@/ui/menu';
import { useToast } from '@/ui/toast';

/** What the viewer can do about another member. Renders nothing if that is nothing. */
export function MemberMenu({ member }: { member: ActiveMember }): ReactElement {
  const { id, displayName } = member;
  const { session } = useClient();
  const { memberId: viewerId } = useSync();
  const forum = useForum();
  const canManage = useIsModerator() && id !== viewerId;
  const confirm = useConfirm();
  const execute = useExecute();
  const runWithErrorToast = useRunWithErrorToast();
  const showToast = useToast();
  const [isVouching, setIsVouching] = useState(false);

  async function requestHandover(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Make ${displayName} the Moderator?`,
      message: 'You stay as a member, and only they can hand the office back. Open invite codes stop working.',
      confirmLabel: 'Hand over',
    });
    if (isConfirmed && (await execute(handOverOffice, { id }))) showToast(`${displayName} is now the Moderator`);
  }

  async function requestRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message:
        'They lose access at once. What they wrote stays, under “Former member”, and so does any balance. Open invite codes stop working.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed && (await runWithErrorToast(() => removeMember(session, id)))) showToast('Member removed');
  }

  return (
    <>
      <Menu
        label={`Options for ${displayName}`}
        title={displayName}
        items={[
          canVouch(forum, viewerId, id) && {
            label: 'Vouch for them',
            icon: Handshake,
            onPress: () => setIsVouching(true),
          },
          canManage && { label: 'Make Moderator', icon: Gavel, onPress: requestHandover },
          canManage && { label: 'Remove from forum', icon: UserMinus, destructive: true, onPress: requestRemoval },
        ]}
      />
      {isVouching && <VouchSheet member={member} onClose={() => setIsVouching(false)} />}
    </>
  );
}
