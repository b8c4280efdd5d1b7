import { emailFormSchema, type EmailForm } from '@forum/core/features/accounts/forms';
import { useState, type ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { FormTextField } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useSchemaForm } from '@/data/use-form';
import { SharedComputerCheckbox } from '@/features/locks/shared-computer-checkbox';
import { EmailCodeStep } from './email-code-step';
import { EntryScreen } from './entry-screen';
import { EMAIL_FIELD_PROPS } from './field-props';
import { useExpiredAccount } from './use-expired-account';

export function CodeSignInScreen(): ReactElement {
  const client = useClient();
  const expiredAccount = useExpiredAccount();
  const [request, setRequest] = useState<EmailForm | null>(null);
  const form = useSchemaForm(emailFormSchema, {
    defaultValues: { email: expiredAccount?.email ?? '' },
    onSubmit: client.requestSignInCode,
    onSuccess: setRequest,
  });

  if (request) {
    return (
      <EmailCodeStep
        email={request.email}
        onSubmit={(code) => client.signInWithCode({ ...request, code })}
        onResend={() => client.requestSignInCode(request)}
        onChangeEmail={() => setRequest(null)}
      />
    );
  }
  return (
    <EntryScreen
      title="Sign in with a code"
      subtitle="We email you a code that works once."
      back={{ label: 'Sign in', href: '/sign-in' }}
      footer={<SubmitButton form={form} label="Send code" />}
    >
      <FormTextField form={form} name="email" {...EMAIL_FIELD_PROPS} />
      <SharedComputerCheckbox />
    </EntryScreen>
  );
}
