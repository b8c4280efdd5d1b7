import { addAgendaItems, agendaItemArgs, editAgendaItem } from '@forum/core/features/meetings/agenda/commands';
import type { AgendaItem } from '@forum/core/features/meetings/agenda/tables';
import { copyExercise } from '@forum/core/features/meetings/templates/tables';
import type { ReactElement } from 'react';
import { FormSelect } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useSync } from '@/data/sync-context';
import { useSchemaForm } from '@/data/use-form';
import { EMPTY_EXERCISE, ExerciseFields } from '../templates/exercise-fields';
import { useMemberOptions } from '../use-member-options';

interface AgendaItemFormSheetProps {
  meetingId: string;
  /** The item to edit. Omit it to add one. */
  item?: AgendaItem;
  onClose: () => void;
}

export function AgendaItemFormSheet({ meetingId, item, onClose }: AgendaItemFormSheetProps): ReactElement {
  const sync = useSync();
  const presenterOptions = useMemberOptions('Nobody');
  const form = useSchemaForm(agendaItemArgs, {
    defaultValues: {
      ...copyExercise(item ?? EMPTY_EXERCISE),
      id: item?.id ?? sync.generateId(),
      presenterId: item?.presenterId ?? null,
    },
    onSubmit: (values) =>
      item ? sync.execute(editAgendaItem, values) : sync.execute(addAgendaItems, { meetingId, items: [values] }),
    onSuccess: onClose,
  });
  return (
    <FormSheet title={item ? 'Edit item' : 'New item'} form={form} submitLabel="Save item" onClose={onClose}>
      <ExerciseFields form={form}>
        <FormSelect form={form} name="presenterId" label="Presenter" options={presenterOptions} />
      </ExerciseFields>
    </FormSheet>
  );
}
