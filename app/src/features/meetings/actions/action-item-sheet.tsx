import { assignActionItem } from '@forum/core/features/meetings/actions/commands';
import type { ActionItem } from '@forum/core/features/meetings/actions/tables';
import { capitalizeFirstWord } from '@forum/core/text/capitalize-first-word';
import type { ReactElement } from 'react';
import { FormDateField, FormSelect } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useCommandForm } from '@/data/use-form';
import { useMemberName } from '@/data/use-members';
import { Text } from '@/ui/text';
import { useMemberOptions } from '../use-member-options';

export function ActionItemSheet({ item, onClose }: { item: ActionItem; onClose: () => void }): ReactElement {
  const { id, ownerId, dueDate } = item;
  const ownerOptions = useMemberOptions('No owner');
  const getMemberName = useMemberName();
  const form = useCommandForm(assignActionItem, { defaultValues: { id, ownerId, dueDate }, onSuccess: onClose });
  return (
    <FormSheet title="Action item" form={form} submitLabel="Save" onClose={onClose}>
      <Text weight="medium" selectable>
        {capitalizeFirstWord(item.text)}
      </Text>
      <FormSelect
        form={form}
        name="ownerId"
        label="Owner"
        options={ownerOptions}
        placeholder={ownerId ? getMemberName(ownerId) : undefined}
      />
      <FormDateField form={form} name="dueDate" label="Due date" clearable />
    </FormSheet>
  );
}
