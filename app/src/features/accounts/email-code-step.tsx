import { codeSignInFormSchema, EMAIL_CODE_LENGTH } from '@forum/core/features/accounts/forms';
import type { ReactElement } from 'react';
import { FormTextField } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useAction } from '@/data/use-action';
import { useSchemaForm } from '@/data/use-form';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { useToast } from '@/ui/toast';
import { useBackButton } from '@/ui/use-back-button';
import { EntryScreen } from './entry-screen';
import { EMAIL_CODE_FIELD_PROPS } from './field-props';

const codeFormSchema = codeSignInFormSchema.pick({ code: true });

interface EmailCodeStepProps {
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function EmailCodeStep({ email, onSubmit, onResend, onChangeEmail }: EmailCodeStepProps): ReactElement {
  const showToast = useToast();
  const form = useSchemaForm(codeFormSchema, { defaultValues: { code: '' }, onSubmit: ({ code }) => onSubmit(code) });
  const resend = useAction(async () => {
    await onResend();
    showToast('New code requested');
  });
  useBackButton(true, onChangeEmail);
  return (
    <EntryScreen
      title="Check your email"
      subtitle={`Look for a ${EMAIL_CODE_LENGTH}-digit code at ${email.trim()}. It works for ten minutes.`}
      footer={<SubmitButton form={form} label="Confirm" />}
    >
      <FormTextField form={form} name="code" {...EMAIL_CODE_FIELD_PROPS} autoFocus />
      <Row justify="between" wrap>
        <Button variant="text" label="Send a new code" busy={resend.isBusy} onPress={resend.run} />
        <Button variant="text" label="Change email" onPress={onChangeEmail} />
      </Row>
    </EntryScreen>
  );
}
