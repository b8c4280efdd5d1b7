import { signUpFormSchema, type SignUpForm } from '@forum/core/features/accounts/forms';
import { useState, type ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { FormTextField } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useSchemaForm } from '@/data/use-form';
import { SharedComputerCheckbox } from '@/features/locks/shared-computer-checkbox';
import { EmailCodeStep } from './email-code-step';
import { EntryScreen } from './entry-screen';
import { EMAIL_FIELD_PROPS, NAME_FIELD_PROPS, PASSWORD_FIELD_PROPS } from './field-props';

export function SignUpScreen(): ReactElement {
  const client = useClient();
  const [details, setDetails] = useState<SignUpForm | null>(null);
  const form = useSchemaForm(signUpFormSchema, {
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: client.requestSignUpCode,
    onSuccess: setDetails,
  });

  if (details) {
    return (
      <EmailCodeStep
        email={details.email}
        onSubmit={(code) => client.signUp({ ...details, code })}
        onResend={() => client.requestSignUpCode(details)}
        onChangeEmail={() => setDetails(null)}
      />
    );
  }
  return (
    <EntryScreen
      title="Create your account"
      subtitle="Then join your forum, or start a new one."
      back={{ label: 'Welcome', href: '/welcome' }}
      footer={<SubmitButton form={form} label="Continue" />}
    >
      <FormTextField form={form} name="displayName" {...NAME_FIELD_PROPS} nextField="email" />
      <FormTextField form={form} name="email" {...EMAIL_FIELD_PROPS} nextField="password" />
      <FormTextField
        form={form}
        name="password"
        {...PASSWORD_FIELD_PROPS}
        autoComplete="new-password"
        hint="It protects everything your forum shares. Four unrelated words work well."
      />
      <SharedComputerCheckbox />
    </EntryScreen>
  );
}
