import { replaceKeys } from '@forum/core/features/devices/operations';
import { changePasswordFormSchema } from '@forum/core/features/recovery/forms';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { FormSheet } from '@/data/form-sheet';
import { useSchemaForm } from '@/data/use-form';
import { PasswordChangeFields } from '@/features/recovery/password-change-fields';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

export function StolenDeviceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { session } = useClient();
  const showToast = useToast();
  const form = useSchemaForm(changePasswordFormSchema, {
    defaultValues: { currentPassword: '', password: '' },
    onSubmit: (values) => replaceKeys(session, values),
    onSuccess() {
      onClose();
      showToast({ title: 'Your account is secured', message: 'Make a new recovery code under Password and recovery.' });
    },
  });
  return (
    <FormSheet form={form} title="Secure your account" submitLabel="Secure my account" onClose={onClose}>
      <Text tone="muted">
        Choose a new password, and nothing on the stolen device can open what you or your forum write from now on. You
        keep everything. Your other devices ask you to sign in again, and your recovery code stops working.
      </Text>
      <PasswordChangeFields form={form} />
    </FormSheet>
  );
}
