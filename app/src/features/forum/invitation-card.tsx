import Ticket from 'lucide-react-native/icons/ticket';
import { useEffect, useState, type ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { Card } from '@/ui/card';
import { IconText } from '@/ui/icon-text';
import { Text } from '@/ui/text';

/** Names the forum behind an invite link. A failed look-up shows nothing: joining reports the cause. */
export function InvitationCard({ code }: { code: string }): ReactElement | null {
  const client = useClient();
  const [forumName, setForumName] = useState<string | null>(null);

  useEffect(() => {
    client.lookUpInvite({ code }).then(
      (invite) => setForumName(invite.forumName),
      () => setForumName(null),
    );
  }, [client, code]);

  if (forumName === null) return null;
  return (
    <Card role="status" tone="accent" gap="sm" padding="xl" align="center">
      <IconText icon={Ticket} tone="accent" weight="medium">
        You are invited to
      </IconText>
      <Text variant="title" align="center">
        {forumName}
      </Text>
    </Card>
  );
}
