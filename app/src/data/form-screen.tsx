import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Screen, type ScreenProps } from '@/ui/screen';
import { SubmitButton } from './submit-button';
import { useDiscardGuard } from './use-discard-guard';
import type { Form } from './use-form';

interface FormScreenProps<Values extends FieldValues> extends Omit<ScreenProps, 'footer'> {
  form: Form<Values>;
  submitLabel: string;
}

/** A screen with a submit button in its footer. It asks before discarding changes. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  ...props
}: FormScreenProps<Values>): ReactElement {
  useDiscardGuard(form.isDirty);
  return <Screen gap="xl" {...props} footer={<SubmitButton form={form} label={submitLabel} />} />;
}
