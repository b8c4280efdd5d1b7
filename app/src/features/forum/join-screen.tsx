import { joinForumFormSchema } from '@forum/core/features/forum/forms';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { FormTextField } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useSchemaForm } from '@/data/use-form';
import { EntryScreen } from '@/features/accounts/entry-screen';
import { TYPED_CODE_FIELD_PROPS } from '@/features/accounts/field-props';
import { SignedInAccount } from '@/features/accounts/signed-in-account';
import { DeleteAccountButton } from '@/features/my-data/account-deletion';
import { Group } from '@/ui/group';
import { Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { InvitationCard } from './invitation-card';

function JoinForm({ linkCode }: { linkCode: string }): ReactElement {
  const client = useClient();
  const form = useSchemaForm(joinForumFormSchema, { defaultValues: { code: linkCode }, onSubmit: client.joinForum });
  return (
    <Stack gap="lg">
      {linkCode !== '' && !form.isDirty && <InvitationCard code={linkCode} />}
      <FormTextField
        form={form}
        name="code"
        label="Invite code"
        code
        placeholder="····-····"
        {...TYPED_CODE_FIELD_PROPS}
      />
      <SubmitButton form={form} label="Join forum" />
    </Stack>
  );
}

export function JoinScreen(): ReactElement {
  const { '#': linkCode = '' } = useLocalSearchParams<{ '#'?: string }>();
  return (
    <EntryScreen
      title="Join your forum"
      subtitle={
        linkCode === '' ? 'Enter the 8-character code from your Moderator.' : 'The code from your link is filled in.'
      }
    >
      <JoinForm key={linkCode} linkCode={linkCode} />
      <Section title="Starting a new one?">
        <Group>
          <ListRow icon={Plus} title="Create a forum" subtitle="You will be its Moderator." href="/create-forum" />
        </Group>
      </Section>
      <SignedInAccount>
        <DeleteAccountButton />
      </SignedInAccount>
    </EntryScreen>
  );
}
