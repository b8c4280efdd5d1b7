import { recoveryCodeFormSchema, vouchFormSchema } from '@forum/core/features/recovery/forms';
import { redeemVouch } from '@forum/core/features/recovery/key-operations';
import { unlockWithRecoveryCode } from '@forum/core/features/recovery/password-operations';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { FormTextField } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useSchemaForm } from '@/data/use-form';
import { EntryScreen } from '@/features/accounts/entry-screen';
import { NEW_PASSWORD_FIELD_PROPS, TYPED_CODE_FIELD_PROPS } from '@/features/accounts/field-props';
import { Notice } from '@/ui/notice';
import { BACK_TO_OPTIONS } from './recovery-options-screen';

export function RecoveryCodeUnlockScreen(): ReactElement {
  const { session } = useClient();
  const form = useSchemaForm(recoveryCodeFormSchema, {
    defaultValues: { code: '', password: '' },
    onSubmit: (values) => unlockWithRecoveryCode(session, values),
  });
  return (
    <EntryScreen
      title="Use your recovery code"
      subtitle="It brings everything back, private history included."
      back={BACK_TO_OPTIONS}
      footer={<SubmitButton form={form} label="Set password and unlock" />}
    >
      <FormTextField form={form} name="code" label="Recovery code" {...TYPED_CODE_FIELD_PROPS} nextField="password" />
      <FormTextField form={form} name="password" {...NEW_PASSWORD_FIELD_PROPS} />
    </EntryScreen>
  );
}

export function VouchUnlockScreen(): ReactElement {
  const { session } = useClient();
  const form = useSchemaForm(vouchFormSchema, {
    defaultValues: { code: '', password: '' },
    onSubmit: (values) => redeemVouch(session, values),
  });
  return (
    <EntryScreen
      title="Ask for a vouch"
      subtitle="Call your Moderator, who finds you under Members and reads you a code. If you are the Moderator, any member can."
      back={BACK_TO_OPTIONS}
      footer={<SubmitButton form={form} label="Set password and unlock" />}
    >
      <Notice
        tone="warning"
        icon={LockKeyhole}
        title="Your private history stays closed"
        message="You get back all that the forum has shared, but not your drafts, wellness history, assistant data or earlier direct messages. They return if you find your old password. Your other devices are signed out."
      />
      <FormTextField form={form} name="code" label="Vouch code" code {...TYPED_CODE_FIELD_PROPS} nextField="password" />
      <FormTextField form={form} name="password" {...NEW_PASSWORD_FIELD_PROPS} />
    </EntryScreen>
  );
}
