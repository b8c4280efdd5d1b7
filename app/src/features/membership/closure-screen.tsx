import { closeForum, closeForumFormSchema } from '@forum/core/features/membership/operations';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { FormTextField } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useSchemaForm } from '@/data/use-form';
import { useForum } from '@/data/use-forum';
import { PASSWORD_FIELD_PROPS } from '@/features/accounts/field-props';
import { useConfirm } from '@/ui/confirm';
import { Group } from '@/ui/group';
import { Screen } from '@/ui/screen';
import { DownloadRow } from './download-row';

export function ClosureScreen(): ReactElement {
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
      back={{ label: 'More', href: '/more' }}
      footer={<SubmitButton form={form} variant="destructive" label="Close forum" />}
    >
      <Group>
        <DownloadRow />
      </Group>
      <FormTextField form={form} name="currentPassword" {...PASSWORD_FIELD_PROPS} />
    </Screen>
  );
}
