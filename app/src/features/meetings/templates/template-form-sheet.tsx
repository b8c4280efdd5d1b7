import { createTemplate, editTemplate } from '@forum/core/features/meetings/templates/commands';
import { copyExercise, type Exercise } from '@forum/core/features/meetings/templates/tables';
import type { ReactElement } from 'react';
import { FormSheet } from '@/data/form-sheet';
import { useSync } from '@/data/sync-context';
import { useCommandForm } from '@/data/use-form';
import { ExerciseFields } from './exercise-fields';

interface TemplateFormSheetProps {
  /** With an `id`, the template to edit. Without one, the starting values of a new template. */
  template: Exercise & { id?: string };
  onClose: () => void;
}

export function TemplateFormSheet({ template, onClose }: TemplateFormSheetProps): ReactElement {
  const sync = useSync();
  const form = useCommandForm(template.id ? editTemplate : createTemplate, {
    defaultValues: { ...copyExercise(template), id: template.id ?? sync.generateId() },
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={template.id ? 'Edit template' : 'New template'}
      form={form}
      submitLabel="Save template"
      onClose={onClose}
    >
      <ExerciseFields form={form} />
    </FormSheet>
  );
}
