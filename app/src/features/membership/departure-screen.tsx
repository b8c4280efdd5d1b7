import { leaveForum } from '@forum/core/features/membership/operations';
import { useState, type ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { useAction } from '@/data/use-action';
import { useForum } from '@/data/use-forum';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Group } from '@/ui/group';
import { Screen } from '@/ui/screen';
import { SwitchRow } from '@/ui/switch-row';
import { BalanceNotice } from './balance-notice';
import { ERASE_OPTION_PROPS } from './erase-option';
import { DownloadRow } from './download-row';

export function DepartureScreen(): ReactElement {
  const { session } = useClient();
  const { name } = useForum();
  const confirm = useConfirm();
  const [erasesContent, setErasesContent] = useState(false);
  const departure = useAction(() => leaveForum(session, { erasesContent }));

  async function requestDeparture(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Leave ${name}?`,
      message: erasesContent
        ? 'Your updates, messages and uploads are erased. That cannot be undone.'
        : 'To come back, you need a new invite code.',
      confirmLabel: erasesContent ? 'Erase and leave' : 'Leave',
      destructive: true,
    });
    if (isConfirmed) await departure.run();
  }

  return (
    <Screen
      title="Leave forum"
      subtitle="You lose access at once, and the forum is removed from your devices. What you wrote stays, under “Former member”."
      back={{ label: 'More', href: '/more' }}
      footer={<Button variant="destructive" label="Leave forum" busy={departure.isBusy} onPress={requestDeparture} />}
    >
      <BalanceNotice />
      <Group>
        <DownloadRow />
        <SwitchRow {...ERASE_OPTION_PROPS} value={erasesContent} onChange={setErasesContent} />
      </Group>
    </Screen>
  );
}
