import { lockMinutes } from '@forum/core/features/meetings/minutes/commands';
import type { ParsedAction } from '@forum/core/features/meetings/minutes/find-actions';
import { capitalizeFirstWord } from '@forum/core/text/capitalize-first-word';
import type { ReactElement } from 'react';
import { FormDateField, FormSelect } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useCommandForm } from '@/data/use-form';
import { useMemberName } from '@/data/use-members';
import { Divider } from '@/ui/divider';
import { Columns, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useMemberOptions } from '../use-member-options';
import { describeUnclearMention } from './describe-unclear-mention';

export interface LockProposal {
  meetingId: string;
  /** The revision that `actions` were parsed from. */
  revisionId: string;
  actions: (ParsedAction & { id: string; dueDate: string | null })[];
}

export function LockMinutesSheet({ proposal, onClose }: { proposal: LockProposal; onClose: () => void }): ReactElement {
  const getMemberName = useMemberName();
  const ownerOptions = useMemberOptions('No owner');
  const form = useCommandForm(lockMinutes, { defaultValues: proposal, onSuccess: onClose });
  const errors = form.formState.errors.actions;
  const listError = errors?.root?.message ?? errors?.message;
  return (
    <FormSheet title="Lock the minutes?" form={form} submitLabel="Lock minutes" onClose={onClose}>
      <Text tone="muted">
        {proposal.actions.length > 0 ? 'Each action item goes to its owner’s Home.' : 'They hold no action items.'}{' '}
        After this, corrections are added as addenda.
      </Text>
      {listError && <Notice tone="negative" message={listError} />}
      {proposal.actions.map((action, index) => {
        const unclearMention = describeUnclearMention(action, getMemberName);
        const isUnowned = form.watch(`actions.${index}.ownerId`) === null;
        const textError = errors?.[index]?.text?.message;
        return (
          <Stack key={action.id} gap="md">
            <Divider />
            <Text weight="medium">{capitalizeFirstWord(action.text)}</Text>
            {textError && <Notice tone="negative" message={textError} />}
            {unclearMention && isUnowned && <Notice tone="warning" message={`${unclearMention}. Choose the owner.`} />}
            <Columns>
              <FormSelect form={form} name={`actions.${index}.ownerId`} label="Owner" options={ownerOptions} />
              <FormDateField form={form} name={`actions.${index}.dueDate`} label="Due date" clearable />
            </Columns>
          </Stack>
        );
      })}
    </FormSheet>
  );
}
