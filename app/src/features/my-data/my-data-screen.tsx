import { exportMyData } from '@forum/core/features/my-data/data-export';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { useAction } from '@/data/use-action';
import { useForum, useIsModerator } from '@/data/use-forum';
import { useMembers } from '@/data/use-members';
import { useToday } from '@/data/use-now';
import { useDevice } from '@/device/device-context';
import { BalanceNotice } from '@/features/membership/balance-notice';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { DeleteAccountRow } from './account-deletion';

function MemberDeletionRow(): ReactElement {
  const { name } = useForum();
  const isModerator = useIsModerator();
  if (useMembers().length === 1) {
    return (
      <DeleteAccountRow>
        <Notice tone="warning" message={`You are the last member of ${name}, so it is erased too.`} />
      </DeleteAccountRow>
    );
  }
  if (isModerator) {
    return (
      <ListRow icon={Trash} title="Delete my account" subtitle="Make another member Moderator first." href="/members" />
    );
  }
  return (
    <DeleteAccountRow offersErasure>
      <Text tone="muted">You leave {name}. What you shared stays, under “Former member”.</Text>
      <BalanceNotice />
    </DeleteAccountRow>
  );
}

export function MyDataScreen(): ReactElement {
  const { session } = useClient();
  const { sharing } = useDevice();
  const today = useToday();
  const download = useAction(async () => {
    const content = await exportMyData(session, today);
    await sharing.shareFile({ fileName: `private-forum-my-data-${today}.txt`, mimeType: 'text/plain', content });
  });
  return (
    <Screen title="My data" back={{ label: 'More', href: '/more' }}>
      <Section title="Download">
        <Card gap="lg">
          <Text tone="muted">
            Your updates, check-ins, deep-dive notes and assistant memory in one text file. Anyone who gets the file can
            read it, so keep it somewhere safe.
          </Text>
          <Button icon={Download} label="Download what I wrote" busy={download.isBusy} onPress={download.run} />
        </Card>
      </Section>
      <Section title="Account">
        <Group>
          <MemberDeletionRow />
        </Group>
      </Section>
    </Screen>
  );
}
