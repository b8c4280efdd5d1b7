import type { ChangePasswordForm } from '@forum/core/features/recovery/forms';
import type { ReactElement } from 'react';
import { FormTextField } from '@/data/form-fields';
import type { Form } from '@/data/use-form';
import { NEW_PASSWORD_FIELD_PROPS, PASSWORD_FIELD_PROPS } from '@/features/accounts/field-props';

export function PasswordChangeFields({ form }: { form: Form<ChangePasswordForm> }): ReactElement {
  return (
    <>
      <FormTextField
        form={form}
        name="currentPassword"
        {...PASSWORD_FIELD_PROPS}
        label="Current password"
        nextField="password"
      />
      <FormTextField form={form} name="password" {...NEW_PASSWORD_FIELD_PROPS} />
    </>
  );
}
