import { closeForum, closeForumFormSchema, leaveForum } from '@forum/core/features/membership/operations';
import Download from 'lucide-react-native/icons/download';
import Gavel from 'lucide-react-native/icons/gavel';
import { useState, type ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { FormTextField } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useAction } from '@/data/use-action';
import { useSchemaForm } from '@/data/use-form';
import { useForum, useIsModerator } from '@/data/use-forum';
import { useMembers } from '@/data/use-members';
import { PASSWORD_FIELD_PROPS } from '@/features/accounts/field-props';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/empty-state';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SwitchRow } from '@/ui/switch-row';
import { BalanceNotice } from './balance-notice';
import { ERASE_OPTION_PROPS } from './erase-option';

const BACK = { label: 'More', href: '/more' };

function DownloadRow(): ReactElement {
  return <ListRow icon={Download} title="Download what I wrote first" href="/my-data" />;
}

function DepartureScreen(): ReactElement {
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
      back={BACK}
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

function ClosureScreen(): ReactElement {
  const { session } = useClient();
  const { name } = useForum();
  const confirm = useConfirm();
  const form = useSchemaForm(closeForumFormSchema, {
    defaultValues: { currentPassword: '' },
    async onSubmit(values) {
      const isConfirmed = await confirm({
        title: `Erase ${name}?`,
        message: 'This cannot be undone.',
        confirmLabel: 'Erase forum',
        destructive: true,
      });
      if (isConfirmed) await closeForum(session, values);
    },
  });
  return (
    <Screen
      title="Close forum"
      subtitle="You are its last member, so leaving closes it. Its meetings, updates, messages, photos and expenses are erased for good."
      back={BACK}
      footer={<SubmitButton form={form} variant="destructive" label="Close forum" />}
    >
      <Group>
        <DownloadRow />
      </Group>
      <FormTextField form={form} name="currentPassword" {...PASSWORD_FIELD_PROPS} />
    </Screen>
  );
}

export function LeaveScreen(): ReactElement {
  const isModerator = useIsModerator();
  if (useMembers().length === 1) return <ClosureScreen />;
  if (!isModerator) return <DepartureScreen />;
  return (
    <Screen title="Leave forum" back={BACK}>
      <EmptyState
        icon={Gavel}
        title="Hand over first"
        message="Make another member Moderator before you leave. To close the forum instead, remove the other members."
        action={{ label: 'Choose a member', href: '/members' }}
      />
    </Screen>
  );
}
