import { unlockFormSchema } from '@forum/core/features/accounts/forms';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { FormTextField } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useSchemaForm } from '@/data/use-form';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { EntryScreen } from './entry-screen';
import { PASSWORD_FIELD_PROPS } from './field-props';
import { SignedInAccount } from './signed-in-account';

export function UnlockScreen(): ReactElement {
  const client = useClient();
  const form = useSchemaForm(unlockFormSchema, {
    defaultValues: { password: '' },
    onSubmit: client.unlockWithPassword,
  });
  return (
    <EntryScreen
      title="Unlock"
      subtitle="An email code alone cannot open what your forum has shared. Enter your password to open it on this device."
    >
      <FormTextField form={form} name="password" {...PASSWORD_FIELD_PROPS} autoFocus />
      <Stack gap="sm">
        <SubmitButton form={form} label="Unlock" />
        <Button variant="text" label="I forgot my password" href="/recover" />
      </Stack>
      <SignedInAccount />
    </EntryScreen>
  );
}
