import {
  changePasswordFormSchema,
  formerSecretFormSchema,
  resetPasswordFormSchema,
} from '@forum/core/features/recovery/forms';
import { restoreFormerKeys } from '@forum/core/features/recovery/key-operations';
import { changePassword, resetPassword } from '@forum/core/features/recovery/password-operations';
import type { ReactElement } from 'react';
import { useAccount, useClient } from '@/data/client-context';
import { FormTextField } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useSchemaForm } from '@/data/use-form';
import {
  EMAIL_CODE_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
} from '@/features/accounts/field-props';
import { Text } from '@/ui/text';
import { PasswordChangeFields } from './password-change-fields';

interface PasswordSheetProps {
  onClose: () => void;
  /** `message` confirms the change to the member. */
  onDone: (message: string) => void;
}

export function ChangePasswordSheet({ onClose, onDone }: PasswordSheetProps): ReactElement {
  const { session } = useClient();
  const form = useSchemaForm(changePasswordFormSchema, {
    defaultValues: { currentPassword: '', password: '' },
    onSubmit: (values) => changePassword(session, values),
    onSuccess: () => onDone('Password changed'),
  });
  return (
    <FormSheet form={form} title="Change password" submitLabel="Save password" onClose={onClose}>
      <PasswordChangeFields form={form} />
    </FormSheet>
  );
}

/** Open it after `requestPasswordResetCode`. */
export function ResetPasswordSheet({ onClose, onDone }: PasswordSheetProps): ReactElement {
  const { session } = useClient();
  const account = useAccount();
  const form = useSchemaForm(resetPasswordFormSchema, {
    defaultValues: { code: '', password: '' },
    onSubmit: (values) => resetPassword(session, values),
    onSuccess: () => onDone('Password changed'),
  });
  return (
    <FormSheet form={form} title="Set a new password" submitLabel="Save password" onClose={onClose}>
      <Text tone="muted">We sent a code to {account?.email}. You keep everything.</Text>
      <FormTextField form={form} name="code" {...EMAIL_CODE_FIELD_PROPS} nextField="password" />
      <FormTextField form={form} name="password" {...NEW_PASSWORD_FIELD_PROPS} />
    </FormSheet>
  );
}

export function FormerSecretSheet({ onClose, onDone }: PasswordSheetProps): ReactElement {
  const { session } = useClient();
  const form = useSchemaForm(formerSecretFormSchema, {
    defaultValues: { secret: '' },
    onSubmit: (values) => restoreFormerKeys(session, values),
    onSuccess: () => onDone('Your private history is back'),
  });
  return (
    <FormSheet form={form} title="Reopen private history" submitLabel="Reopen" onClose={onClose}>
      <Text tone="muted">
        This brings back your earlier drafts, wellness history, assistant data and direct messages. Your current
        password stays as it is.
      </Text>
      <FormTextField
        form={form}
        name="secret"
        {...PASSWORD_FIELD_PROPS}
        label="Old password or recovery code"
        autoComplete="off"
      />
    </FormSheet>
  );
}
