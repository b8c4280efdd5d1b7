import { createChargeFormSchema, type ChargeForm } from '@forum/core/features/finance/forms';
import { formatAmountInput } from '@forum/core/features/finance/money/parse-amount';
import type { LedgerEntry } from '@forum/core/features/finance/tables';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormDateField, FormTextField } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useToday } from '@/data/use-now';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';
import { useLedger } from '../use-ledger';
import { AmountFields } from './amount-fields';
import { PartyChecklist } from './party-checklist';
import { listSelectablePeople } from './party-options';
import { useEntryForm, useLocale } from './use-entry-form';

const TEXTS = {
  dues: { title: 'Call for dues', placeholder: 'Annual dues', confirmation: 'Dues saved' },
  fine: { title: 'Record a fine', placeholder: 'Late to the meeting', confirmation: 'Fine saved' },
};

interface ChargeSheetProps {
  kind: ChargeForm['kind'];
  /** The entry to correct. */
  previous?: LedgerEntry;
  onClose: () => void;
}

function toFormValues({ description, date, currency, shares }: LedgerEntry, locale: string): Omit<ChargeForm, 'kind'> {
  const [amount = ''] = Object.values(shares).map((share) => formatAmountInput(share, currency, locale));
  return { description, date, currency, amount, partyIds: Object.keys(shares) };
}

/** Dues or a fine: an amount that each chosen member owes the kitty. */
export function ChargeSheet({ kind, previous, onClose }: ChargeSheetProps): ReactElement {
  const { parties, mainCurrency } = useLedger();
  const locale = useLocale();
  const showToast = useToast();
  const { title, placeholder, confirmation } = TEXTS[kind];
  const people = listSelectablePeople(parties, previous);
  const partyIds = kind === 'dues' ? people.map(({ id }) => id) : [];
  const emptyValues = { description: '', amount: '', currency: mainCurrency, date: useToday(), partyIds };
  const form = useEntryForm(createChargeFormSchema(locale), {
    defaultValues: { kind, ...(previous ? toFormValues(previous, locale) : emptyValues) },
    previousId: previous?.id,
    onSuccess() {
      showToast(confirmation);
      onClose();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'partyIds' });

  return (
    <FormSheet form={form} title={previous ? `Correct ${kind}` : title} submitLabel={`Save ${kind}`} onClose={onClose}>
      <Text tone="muted">Members owe this to the kitty, the forum’s own fund.</Text>
      <FormTextField form={form} name="description" label="Description" placeholder={placeholder} nextField="amount" />
      <AmountFields form={form} label="Amount each" />
      <PartyChecklist
        label="Owed by"
        parties={people}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormDateField form={form} name="date" label="Date" />
    </FormSheet>
  );
}
