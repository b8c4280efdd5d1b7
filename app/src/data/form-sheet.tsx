import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Sheet, type SheetProps } from '@/ui/sheet';
import { SubmitButton } from './submit-button';
import { useConfirmDiscard } from './use-discard-guard';
import type { Form } from './use-form';
import { useHistoryGuard } from './use-history-guard';
import { useUnloadWarning } from './use-unload-warning';

interface FormSheetProps<Values extends FieldValues> extends Omit<SheetProps, 'footer' | 'visible'> {
  form: Form<Values>;
  submitLabel: string;
}

/** A sheet with a submit button. It asks before discarding changes. Mount it, with its form, only while it is open. */
export function FormSheet<Values extends FieldValues>({
  form,
  submitLabel,
  onClose,
  ...props
}: FormSheetProps<Values>): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  useUnloadWarning(form.isDirty);
  useHistoryGuard(form.isDirty, confirmDiscard);

  async function requestClose(): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet {...props} onClose={() => void requestClose()} footer={<SubmitButton form={form} label={submitLabel} />} />
  );
}
