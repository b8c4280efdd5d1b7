import { createForumFormSchema } from '@forum/core/features/forum/forms';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { FormTextField } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useSchemaForm } from '@/data/use-form';
import { useTimeZone } from '@/data/use-now';
import { EntryScreen } from '@/features/accounts/entry-screen';

export function CreateForumScreen(): ReactElement {
  const client = useClient();
  const timeZone = useTimeZone();
  const form = useSchemaForm(createForumFormSchema, {
    defaultValues: { name: '', timeZone },
    onSubmit: client.createForum,
  });
  return (
    <EntryScreen
      title="Create a forum"
      subtitle="As its Moderator, you invite the members and approve the agendas."
      back={{ label: 'Join', href: '/join' }}
      footer={<SubmitButton form={form} label="Create forum" />}
    >
      <FormTextField
        form={form}
        name="name"
        label="Forum name"
        hint="3 to 60 characters."
        autoCapitalize="words"
        autoComplete="off"
        autoFocus
      />
    </EntryScreen>
  );
}
