import { inviteFormSchema } from '@forum/core/features/forum/forms';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { FormSelect, FormStepper } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useSchemaForm } from '@/data/use-form';
import { Text } from '@/ui/text';

const VALIDITY_OPTIONS = [1, 3, 7, 14, 30].map((days) => ({
  value: days,
  label: days === 1 ? '1 day' : `${days} days`,
}));

interface NewInviteSheetProps {
  onIssued: (inviteId: string) => void;
  onClose: () => void;
}

export function NewInviteSheet({ onIssued, onClose }: NewInviteSheetProps): ReactElement {
  const client = useClient();
  const form = useSchemaForm(inviteFormSchema, {
    defaultValues: inviteFormSchema.parse({}),
    async onSubmit(limits) {
      const invite = await client.issueInvite(limits);
      onClose();
      onIssued(invite.id);
    },
  });
  return (
    <FormSheet form={form} title="New invite code" submitLabel="Create code" onClose={onClose}>
      <Text tone="muted">
        Whoever joins can read what the forum has shared, so members are told about every new code.
      </Text>
      <FormSelect form={form} name="validDays" label="Expires after" options={VALIDITY_OPTIONS} />
      <FormStepper
        form={form}
        name="maxUses"
        label="Uses"
        min={1}
        max={20}
        formatValue={(count) => (count === 1 ? '1 person' : `${count} people`)}
      />
    </FormSheet>
  );
}
