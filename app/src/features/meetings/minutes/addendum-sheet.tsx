import { addAddendum } from '@forum/core/features/meetings/minutes/commands';
import type { ReactElement } from 'react';
import { FormTextField } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useSync } from '@/data/sync-context';
import { useCommandForm } from '@/data/use-form';

export function AddendumSheet({ meetingId, onClose }: { meetingId: string; onClose: () => void }): ReactElement {
  const sync = useSync();
  const form = useCommandForm(addAddendum, {
    defaultValues: { id: sync.generateId(), meetingId, text: '' },
    onSuccess: onClose,
  });
  return (
    <FormSheet title="Addendum" form={form} submitLabel="Save addendum" onClose={onClose}>
      <FormTextField
        form={form}
        name="text"
        label="Correction or addition"
        hint="It is shown below the minutes with your name, and cannot be changed."
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
