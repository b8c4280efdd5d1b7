import { deleteAccount, deleteAccountFormSchema } from '@forum/core/features/my-data/account-deletion';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useClient } from '@/data/client-context';
import { FormSwitchRow, FormTextField } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useSchemaForm } from '@/data/use-form';
import { PASSWORD_FIELD_PROPS } from '@/features/accounts/field-props';
import { ERASE_OPTION_PROPS } from '@/features/membership/erase-option';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface DeleteAccountProps {
  offersErasure?: boolean;
  /** What the deletion means for the member's forum. */
  children?: ReactNode;
}

function DeleteAccountSheet({
  offersErasure,
  children,
  onClose,
}: DeleteAccountProps & { onClose: () => void }): ReactElement {
  const { session } = useClient();
  const form = useSchemaForm(deleteAccountFormSchema, {
    defaultValues: { currentPassword: '', erasesContent: false },
    onSubmit: (values) => deleteAccount(session, values),
  });
  return (
    <Sheet
      title="Delete your account?"
      onClose={onClose}
      footer={<SubmitButton form={form} variant="destructive" label="Delete for good" />}
    >
      <Text tone="muted">
        Your name and email address are erased, and nobody can ever open your private history again. This cannot be
        undone.
      </Text>
      {children}
      {offersErasure && <FormSwitchRow form={form} name="erasesContent" {...ERASE_OPTION_PROPS} />}
      <FormTextField form={form} name="currentPassword" {...PASSWORD_FIELD_PROPS} />
    </Sheet>
  );
}

export function DeleteAccountRow(props: DeleteAccountProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={Trash} title="Delete my account" tone="negative" onPress={() => setIsOpen(true)} />
      {isOpen && <DeleteAccountSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** For a user who has no forum, and so no More screen. */
export function DeleteAccountButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="text" compact label="Delete my account" onPress={() => setIsOpen(true)} />
      {isOpen && <DeleteAccountSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
