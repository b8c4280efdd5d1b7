import { createExpenseFormSchema, toExpenseForm, type ExpenseForm } from '@forum/core/features/finance/expense-form';
import { KITTY_ID, type LedgerEntry } from '@forum/core/features/finance/tables';
import { mediaItems } from '@forum/core/features/media/tables';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormDateField, FormTextField } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useSync } from '@/data/sync-context';
import { useDiscardGuard } from '@/data/use-discard-guard';
import type { Form } from '@/data/use-form';
import { useToday } from '@/data/use-now';
import { useRow } from '@/data/use-row';
import { usePhotoUpload } from '@/features/media/use-photo-upload';
import { Columns } from '@/ui/layout';
import { navigateBack } from '@/ui/navigate-back';
import type { Option } from '@/ui/option';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { useToast } from '@/ui/toast';
import { BACK_TO_FINANCE } from '../links';
import { useLedger } from '../use-ledger';
import { AmountFields } from './amount-fields';
import { listSelectablePeople } from './party-options';
import { ReceiptField } from './receipt-field';
import { SplitFields, UnassignedAmount } from './split-fields';
import { useEntryForm, useLocale } from './use-entry-form';

function PayerSelect({ form, options }: { form: Form<ExpenseForm>; options: Option<string | null>[] }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'payerId' });

  function selectPayer(payerId: string | null): void {
    field.onChange(payerId);
    // Members have already funded the kitty, so by default its spending is not charged to them again.
    if (payerId === KITTY_ID) form.setValue('splitMode', 'kitty');
  }

  return (
    <Select
      label="Paid by"
      options={options}
      value={field.value}
      onChange={selectPayer}
      error={fieldState.error?.message}
    />
  );
}

/** Adds an expense, or corrects `expense`. */
export function ExpenseFormScreen({ expense }: { expense?: LedgerEntry }): ReactElement {
  // The revision is captured on opening, so that a correction arriving meanwhile is not overwritten unseen.
  const [previous] = useState(expense);
  const { parties, partyIds, mainCurrency, hasKitty } = useLedger();
  const locale = useLocale();
  const showToast = useToast();
  const people = listSelectablePeople(parties, previous);
  const back = previous ? { label: 'Expense', href: `/finance/${previous.originalId}` } : BACK_TO_FINANCE;
  const emptyValues: ExpenseForm = {
    description: '',
    amount: '',
    currency: mainCurrency,
    date: useToday(),
    payerId: useSync().memberId,
    splitMode: 'equal',
    sharerIds: people.map(({ id }) => id),
    customShares: {},
  };
  const defaultValues = previous ? toExpenseForm(previous, partyIds, locale) : emptyValues;
  const form = useEntryForm(createExpenseFormSchema(locale, previous?.paid), {
    defaultValues,
    previousId: previous?.id,
    onSuccess() {
      showToast(previous ? 'Expense corrected' : 'Expense added');
      navigateBack(back.href);
    },
  });
  const values = form.watch();
  const previousReceipt = useRow(mediaItems, previous?.receiptId);
  const setReceipt = (receipt: ExpenseForm['receipt']): void =>
    form.setValue('receipt', receipt, { shouldDirty: true });
  const { pickPhoto, upload } = usePhotoUpload(setReceipt);
  useDiscardGuard(form.isDirty);

  const payerOptions: Option<string | null>[] = people.map(({ id, shortName }) => ({ value: id, label: shortName }));
  if (hasKitty) payerOptions.push({ value: KITTY_ID, label: 'Kitty' });
  if (defaultValues.payerId === null) payerOptions.unshift({ value: null, label: 'Several people' });

  return (
    <Screen
      title={previous ? 'Correct expense' : 'Add expense'}
      back={back}
      gap="xl"
      footer={
        <>
          <UnassignedAmount values={values} />
          <SubmitButton form={form} label="Save expense" disabled={upload !== undefined} />
        </>
      }
    >
      <FormTextField
        form={form}
        name="description"
        label="Description"
        placeholder="Dinner after the meeting"
        nextField="amount"
        autoFocus={!previous}
      />
      <AmountFields form={form} />
      <Columns>
        <PayerSelect form={form} options={payerOptions} />
        <FormDateField form={form} name="date" label="Date" />
      </Columns>
      <SplitFields form={form} people={people} hasKitty={hasKitty} />
      <ReceiptField
        photo={values.receipt === undefined ? previousReceipt : values.receipt}
        upload={upload}
        onPick={pickPhoto}
        onRemove={() => setReceipt(null)}
      />
    </Screen>
  );
}
