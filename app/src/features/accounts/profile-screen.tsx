import { renameProfile } from '@forum/core/features/forum/commands';
import { formatDate } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import type { ReactElement } from 'react';
import { useAccount } from '@/data/client-context';
import { FormTextField } from '@/data/form-fields';
import { FormScreen } from '@/data/form-screen';
import { useCommandForm } from '@/data/use-form';
import { useForum, useIsModerator } from '@/data/use-forum';
import { useCurrentMember } from '@/data/use-members';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { useToast } from '@/ui/toast';
import { NAME_FIELD_PROPS } from './field-props';

export function ProfileScreen(): ReactElement {
  const account = useAccount();
  const forum = useForum();
  const member = useCurrentMember();
  const isModerator = useIsModerator();
  const showToast = useToast();
  const form = useCommandForm(renameProfile, {
    defaultValues: { displayName: member.displayName },
    onSuccess: () => showToast('Saved'),
  });
  return (
    <FormScreen form={form} submitLabel="Save" title="Profile" back={{ label: 'More', href: '/more' }}>
      <FormTextField
        form={form}
        name="displayName"
        {...NAME_FIELD_PROPS}
        hint="Your forum sees this name and uses it to mention you."
      />
      <Group>
        <ListRow title="Email" subtitle={account?.email} />
        <ListRow title={isModerator ? 'Moderator' : 'Member'} subtitle={forum.name} />
        <ListRow title="Joined" subtitle={formatDate(getPlainDate(member.joinedAt, forum.timeZone))} />
      </Group>
    </FormScreen>
  );
}
