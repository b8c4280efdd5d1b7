import type { IssuedInvite } from '@forum/core/client/invites';
import { formatInviteCode } from '@forum/core/features/forum/invite-code';
import { getInviteStatus } from '@forum/core/features/forum/invite-status';
import { invites } from '@forum/core/features/forum/tables';
import { issueVouch } from '@forum/core/features/recovery/key-operations';
import { VOUCH_LIFETIME_MINUTES } from '@forum/core/features/recovery/vouches';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { useSync } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import type { ActiveMember } from '@/data/use-members';
import { useNow } from '@/data/use-now';
import { useRows } from '@/data/use-rows';
import { Button } from '@/ui/button';
import { CodeDisplay } from '@/ui/code-display';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

function IssuedVouch({ vouch, memberName }: { vouch: IssuedInvite; memberName: string }): ReactElement {
  const invite = useRows(invites).find(({ id }) => id === vouch.id);
  // The code lasts only minutes, so its expiry is read from the server's clock. `useNow` repeats that reading.
  useNow();
  const serverTime = new Date(useSync().getServerTime()).toISOString();
  const status = invite ? getInviteStatus(invite, serverTime) : 'open';
  if (status === 'used') return <Notice icon={CircleCheck} title={`${memberName} is back in`} />;
  if (status !== 'open')
    return <Notice tone="warning" message="This code no longer works. Close this and vouch again." />;
  return (
    <>
      <CodeDisplay code={formatInviteCode(vouch.code)} />
      <Text tone="muted">
        Read it out; don’t send it. It works once, within {VOUCH_LIFETIME_MINUTES} minutes, and only for {memberName}.
        They sign in with an email code, choose “I forgot my password”, then “Ask a member to vouch for me”.
      </Text>
    </>
  );
}

export function VouchSheet({ member, onClose }: { member: ActiveMember; onClose: () => void }): ReactElement {
  const { session } = useClient();
  const [vouch, setVouch] = useState<IssuedInvite | null>(null);
  const issuing = useAction(async () => setVouch(await issueVouch(session, member.id)));
  const footer = vouch ? (
    <Button label="Done" onPress={onClose} />
  ) : (
    <Button label="Show the code" busy={issuing.isBusy} onPress={issuing.run} />
  );
  return (
    <Sheet title={`Vouch for ${member.displayName}`} onClose={onClose} footer={footer}>
      {vouch ? (
        <IssuedVouch vouch={vouch} memberName={member.displayName} />
      ) : (
        <>
          <Text tone="muted">
            A vouch lets a member who has lost their password and devices back into the forum. Everyone is told that you
            vouched.
          </Text>
          <Notice
            tone="warning"
            title="Be sure it is them"
            message="See them or hear their voice first. An email or a text message proves nothing."
          />
        </>
      )}
    </Sheet>
  );
}
