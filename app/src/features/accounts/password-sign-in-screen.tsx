import { passwordSignInFormSchema } from '@forum/core/features/accounts/forms';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { FormTextField } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useSchemaForm } from '@/data/use-form';
import { SharedComputerCheckbox } from '@/features/locks/shared-computer-checkbox';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { EntryScreen } from './entry-screen';
import { EMAIL_FIELD_PROPS, PASSWORD_FIELD_PROPS } from './field-props';
import { useExpiredAccount } from './use-expired-account';

export function PasswordSignInScreen(): ReactElement {
  const client = useClient();
  const expiredAccount = useExpiredAccount();
  const form = useSchemaForm(passwordSignInFormSchema, {
    defaultValues: { email: expiredAccount?.email ?? '', password: '' },
    onSubmit: client.signInWithPassword,
  });
  return (
    <EntryScreen
      title="Sign in"
      subtitle="Welcome back to your forum."
      back={{ label: 'Welcome', href: '/welcome' }}
      footer={<SubmitButton form={form} label="Sign in" />}
    >
      <FormTextField form={form} name="email" {...EMAIL_FIELD_PROPS} nextField="password" />
      <Stack>
        <FormTextField form={form} name="password" {...PASSWORD_FIELD_PROPS} />
        <Row gap="sm" wrap>
          <Text variant="small" tone="muted">
            Forgotten it?
          </Text>
          <Button variant="text" compact label="Send me a code instead" href="/sign-in-code" />
        </Row>
      </Stack>
      <SharedComputerCheckbox />
    </EntryScreen>
  );
}
