import { unlockFormSchema } from '@forum/core/features/accounts/forms';
import { requireAccountPassword } from '@forum/core/features/locks/password-check';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { FormTextField } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useSchemaForm } from '@/data/use-form';
import { PASSWORD_FIELD_PROPS } from '@/features/accounts/field-props';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';
import { usePasskey } from './use-passkey';

export function AddPasskeySheet({ onClose }: { onClose: () => void }): ReactElement {
  const client = useClient();
  const showToast = useToast();
  const { addPasskey } = usePasskey();
  const form = useSchemaForm(unlockFormSchema, {
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      await requireAccountPassword(client, password);
      showToast((await addPasskey()) ? 'Passkey added' : 'No passkey was added');
    },
    onSuccess: onClose,
  });
  return (
    <Sheet title="Add a passkey" onClose={onClose} footer={<SubmitButton form={form} label="Continue" />}>
      <Text tone="muted">A passkey also opens the vault, so first confirm that it’s you.</Text>
      <FormTextField form={form} name="password" {...PASSWORD_FIELD_PROPS} autoFocus />
    </Sheet>
  );
}
