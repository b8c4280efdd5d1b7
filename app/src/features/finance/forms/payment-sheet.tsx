import { getBalance } from '@forum/core/features/finance/balances';
import { createPaymentFormSchema } from '@forum/core/features/finance/forms';
import { formatAmountInput } from '@forum/core/features/finance/money/parse-amount';
import type { Party } from '@forum/core/features/finance/parties';
import type { Transfer } from '@forum/core/features/finance/settle-up';
import type { LedgerEntry } from '@forum/core/features/finance/tables';
import type { ReactElement } from 'react';
import { FormDateField, FormSelect, FormTextField } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useSync } from '@/data/sync-context';
import { useToday } from '@/data/use-now';
import { useToast } from '@/ui/toast';
import { useLedger } from '../use-ledger';
import { AmountFields } from './amount-fields';
import { listSelectablePeople, toPartyOption } from './party-options';
import { useEntryForm, useLocale } from './use-entry-form';

interface PaymentSheetProps {
  /** The initial values of a new payment. */
  draft?: Partial<Transfer>;
  /** The payment to correct. */
  previous?: LedgerEntry;
  onClose: () => void;
}

function toTransfer({ paid, shares, currency, amountMinor }: LedgerEntry): Partial<Transfer> {
  return { fromId: Object.keys(paid)[0], toId: Object.keys(shares)[0], currency, amountMinor };
}

export function PaymentSheet({ draft = {}, previous, onClose }: PaymentSheetProps): ReactElement {
  const { parties, summaries, mainCurrency, hasKitty } = useLedger();
  const { memberId } = useSync();
  const locale = useLocale();
  const today = useToday();
  const showToast = useToast();
  const {
    fromId = memberId,
    toId = '',
    currency = mainCurrency,
    amountMinor,
  } = previous ? toTransfer(previous) : draft;
  const amount = amountMinor === undefined ? '' : formatAmountInput(amountMinor, currency, locale);
  const form = useEntryForm(createPaymentFormSchema(locale), {
    defaultValues: {
      fromId,
      toId,
      amount,
      currency,
      date: previous?.date ?? today,
      description: previous?.description ?? '',
    },
    previousId: previous?.id,
    onSuccess() {
      showToast(previous ? 'Payment corrected' : 'Payment recorded');
      onClose();
    },
  });

  const people = listSelectablePeople(parties, previous);
  const isPayable = (party: Party): boolean =>
    party.type === 'kitty'
      ? hasKitty
      : people.includes(party) || summaries.some(({ balances }) => getBalance(balances, party.id) !== 0);
  const options = parties.filter(isPayable).map(toPartyOption);

  return (
    <FormSheet
      form={form}
      title={previous ? 'Correct payment' : 'Record payment'}
      submitLabel="Save payment"
      onClose={onClose}
    >
      <FormSelect form={form} name="fromId" label="From" options={options} />
      <FormSelect form={form} name="toId" label="To" options={options} />
      <AmountFields form={form} />
      <FormDateField form={form} name="date" label="Date" />
      <FormTextField form={form} name="description" label="Note" placeholder="Optional" />
    </FormSheet>
  );
}
