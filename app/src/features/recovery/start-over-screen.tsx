import { newPasswordFormSchema } from '@forum/core/features/recovery/forms';
import { startOver } from '@forum/core/features/recovery/key-operations';
import {
  recoveryStatusRoute,
  requestStartOverRoute,
  START_OVER_NOTICE_DAYS,
} from '@forum/core/features/recovery/routes';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { FormTextField } from '@/data/form-fields';
import { QueryContent } from '@/data/query-content';
import { SubmitButton } from '@/data/submit-button';
import { useAction } from '@/data/use-action';
import { useSchemaForm } from '@/data/use-form';
import { useRouteQuery } from '@/data/use-route-query';
import { EntryScreen } from '@/features/accounts/entry-screen';
import { NEW_PASSWORD_FIELD_PROPS } from '@/features/accounts/field-props';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { BACK_TO_OPTIONS } from './recovery-options-screen';
import { StartOverNotice } from './start-over-notice';

function NewPasswordStep(): ReactElement {
  const { session } = useClient();
  const form = useSchemaForm(newPasswordFormSchema, {
    defaultValues: { password: '' },
    onSubmit: (values) => startOver(session, values),
  });
  return (
    <Stack gap="lg">
      <Text tone="muted">You are in no forum, so you can start over now. Any other device of yours is signed out.</Text>
      <FormTextField form={form} name="password" {...NEW_PASSWORD_FIELD_PROPS} />
      <SubmitButton form={form} label="Start over" />
    </Stack>
  );
}

function RequestStep({ onRequested }: { onRequested: () => Promise<void> }): ReactElement {
  const { api } = useClient();
  const confirm = useConfirm();
  const request = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Leave your forum in ${START_OVER_NOTICE_DAYS} days?`,
      message: 'If you are its last member, the forum is erased.',
      confirmLabel: 'Give notice',
      destructive: true,
    });
    if (!isConfirmed) return;
    await api.call(requestStartOverRoute, {});
    await onRequested();
  });
  return (
    <Stack gap="lg">
      <Text>
        Starting over takes you out of your forum, and your private history stays closed. A vouch is quicker and keeps
        you in.
      </Text>
      <Text tone="muted">
        So that nobody can do this behind your back, we email you and wait {START_OVER_NOTICE_DAYS} days. Any device
        where you are signed in can cancel it.
      </Text>
      <Button variant="destructive" label="Ask to start over" busy={request.isBusy} onPress={request.run} />
    </Stack>
  );
}

export function StartOverScreen(): ReactElement {
  const query = useRouteQuery(recoveryStatusRoute);
  return (
    <EntryScreen title="Start over" back={BACK_TO_OPTIONS}>
      <QueryContent query={query}>
        {({ hasForum, startOverAt }) => {
          if (!hasForum) return <NewPasswordStep />;
          if (startOverAt === null) return <RequestStep onRequested={query.refresh} />;
          const message = 'We will email you then. Come back here to choose a new password.';
          return <StartOverNotice startOverAt={startOverAt} message={message} onCancelled={query.refresh} />;
        }}
      </QueryContent>
    </EntryScreen>
  );
}
