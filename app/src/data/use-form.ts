import { FieldError } from '@forum/core/http/errors';
import type { Command } from '@forum/core/sync/command';
import type * as z from '@forum/core/zod';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useDescribeError, type Failure } from './failure';
import { useSync } from './sync-context';

export interface Form<Values extends FieldValues> extends UseFormReturn<Values> {
  /** Validates and submits. It never rejects, and keeps the fields' values after a failure. */
  submit: () => Promise<void>;
  isSubmitting: boolean;
  isDirty: boolean;
  /** Why the last submission failed, unless the cause is shown beside a field. */
  failure: Failure | null;
}

interface FormOptions<Values extends FieldValues> {
  defaultValues: NoInfer<Values>;
  onSuccess?: (values: NoInfer<Values>) => void;
}

/**
 * A form validated by `schema`. `onSubmit` receives the values as typed, not the schema's output. A `FieldError` that
 * it throws is shown beside its field.
 */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
  options: FormOptions<Values> & { onSubmit: (values: NoInfer<Values>) => unknown },
): Form<Values> {
  const describeError = useDescribeError();
  const [failure, setFailure] = useState<Failure | null>(null);
  // Only the first render's defaults count, so a generated id stays the same.
  const [defaultValues] = useState(options.defaultValues as DefaultValues<Values>);
  const [savedValues, setSavedValues] = useState<Values | null>(null);
  const isSubmissionRunning = useRef(false);
  const form = useForm<Values>({ defaultValues, resolver: standardSchemaResolver(schema, undefined, { raw: true }) });
  const { isDirty, isSubmitting } = form.formState;

  async function submitValues(values: Values): Promise<void> {
    await options.onSubmit(values);
    form.reset(values);
    setSavedValues({ ...values });
  }

  // `onSuccess` often navigates, so it waits for the render that switches the discard guard off.
  const reportSuccess = useEffectEvent((values: Values) => options.onSuccess?.(values));
  useEffect(() => {
    if (savedValues) reportSuccess(savedValues);
  }, [savedValues]);

  async function submit(): Promise<void> {
    if (isSubmissionRunning.current) return;
    isSubmissionRunning.current = true;
    setFailure(null);
    try {
      await form.handleSubmit(submitValues)();
    } catch (error) {
      if (error instanceof FieldError && error.field in form.getValues()) {
        form.setError(error.field as Path<Values>, { message: error.message }, { shouldFocus: true });
      } else {
        setFailure(describeError(error));
      }
    } finally {
      isSubmissionRunning.current = false;
    }
  }

  return { ...form, submit, isSubmitting, isDirty, failure };
}

/** A form whose fields are the arguments of `command`. */
export function useCommandForm<Args, Values extends FieldValues>(
  command: Command<z.ZodType<Args, Values>>,
  options: FormOptions<Values>,
): Form<Values> {
  const sync = useSync();
  return useSchemaForm(command.args, { ...options, onSubmit: (args) => sync.execute(command, args) });
}
