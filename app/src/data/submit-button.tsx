import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import type { Form } from './use-form';

/** Submits `form`, and shows above itself why the last submission failed. */
export function SubmitButton<Values extends FieldValues>({
  form,
  ...props
}: ButtonProps & { form: Form<Values> }): ReactElement {
  return (
    <Stack gap="md">
      {form.failure && <Notice tone="negative" {...form.failure} />}
      <Button busy={form.isSubmitting} onPress={form.submit} {...props} />
    </Stack>
  );
}
