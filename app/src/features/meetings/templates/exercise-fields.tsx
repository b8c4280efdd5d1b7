import type { Exercise } from '@forum/core/features/meetings/templates/tables';
import type { ReactElement, ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { FormSwitchRow, FormTextField } from '@/data/form-fields';
import type { Form } from '@/data/use-form';
import { Columns } from '@/ui/layout';
import { DurationField } from './duration-field';

export const EMPTY_EXERCISE: Exercise = { title: '', durationMinutes: 15, instructions: '', isRound: false };

interface ExerciseFieldsProps<Values extends Exercise> {
  form: Form<Values>;
  /** A field to show beside the duration. */
  children?: ReactNode;
}

/** The fields that templates and agenda items share. */
export function ExerciseFields<Values extends Exercise>({ form, children }: ExerciseFieldsProps<Values>): ReactElement {
  // TypeScript cannot resolve `Path` for a type parameter.
  const getPath = (name: keyof Exercise): Path<Values> => name as Path<Values>;
  return (
    <>
      <FormTextField
        form={form}
        name={getPath('title')}
        label="Title"
        autoFocus={form.formState.defaultValues?.title === ''}
      />
      <Columns>
        <DurationField form={form} name={getPath('durationMinutes')} />
        {children}
      </Columns>
      <FormTextField
        form={form}
        name={getPath('instructions')}
        label="Instructions"
        placeholder="One step on each line"
        multiline
      />
      <FormSwitchRow form={form} name={getPath('isRound')} label="Everyone speaks in turn" />
    </>
  );
}
