import { unlockFormSchema } from '@forum/core/features/accounts/forms';
import { requireAccountPassword } from '@forum/core/features/locks/password-check';
import { useState, type ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { FormTextField } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useSchemaForm } from '@/data/use-form';
import { PASSWORD_FIELD_PROPS } from '@/features/accounts/field-props';
import { Checkbox } from '@/ui/checkbox';
import { Stack } from '@/ui/layout';
import { usePasskey } from './use-passkey';

interface PasswordUnlockFormProps {
  offerPasskey: boolean;
  onUnlock: () => void;
}

export function PasswordUnlockForm({ offerPasskey, onUnlock }: PasswordUnlockFormProps): ReactElement {
  const client = useClient();
  const { addPasskey } = usePasskey();
  const [shouldAddPasskey, setShouldAddPasskey] = useState(false);
  const form = useSchemaForm(unlockFormSchema, {
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      await requireAccountPassword(client, password);
      if (shouldAddPasskey) await addPasskey();
      onUnlock();
    },
  });
  return (
    <Stack gap="md">
      <FormTextField form={form} name="password" {...PASSWORD_FIELD_PROPS} autoFocus />
      {offerPasskey && (
        <Checkbox
          label="Use a passkey next time"
          description="Unlock with your fingerprint, face or device PIN."
          checked={shouldAddPasskey}
          onChange={setShouldAddPasskey}
        />
      )}
      <SubmitButton form={form} label="Unlock" />
    </Stack>
  );
}
