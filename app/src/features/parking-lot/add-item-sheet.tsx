import { addParkingItem } from '@forum/core/features/parking-lot/commands';
import type { ReactElement } from 'react';
import { FormSwitchRow, FormTextField } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useSync } from '@/data/sync-context';
import { useCommandForm } from '@/data/use-form';
import { Group } from '@/ui/group';
import { useToast } from '@/ui/toast';

interface AddItemSheetProps {
  /** Text from elsewhere, which the member can review and change before the forum sees it. */
  initialText?: string;
  onClose: () => void;
}

export function AddItemSheet({ initialText = '', onClose }: AddItemSheetProps): ReactElement {
  const showToast = useToast();
  const form = useCommandForm(addParkingItem, {
    defaultValues: { id: useSync().generateId(), text: initialText, isUrgent: false, isImportant: false },
    onSuccess() {
      onClose();
      showToast({ title: 'Added to the parking lot' });
    },
  });
  return (
    <FormSheet title="Park a topic" form={form} submitLabel="Add to parking lot" onClose={onClose}>
      <FormTextField
        form={form}
        name="text"
        label="Topic"
        placeholder="An idea or issue to come back to"
        hint="Everyone in your forum will see this text, and that you added it."
        multiline
        minLines={2}
        autoFocus={initialText === ''}
      />
      <Group>
        <FormSwitchRow form={form} name="isUrgent" label="Urgent" />
        <FormSwitchRow form={form} name="isImportant" label="Important" />
      </Group>
    </FormSheet>
  );
}
