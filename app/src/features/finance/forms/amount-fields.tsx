import type { EntryFields } from '@forum/core/features/finance/forms';
import { CURRENCY_CODES } from '@forum/core/features/finance/money/currency';
import { getCurrencyAffix } from '@forum/core/features/finance/money/format-money';
import { toMinorUnits } from '@forum/core/features/finance/money/minor-units';
import { formatAmountInput } from '@forum/core/features/finance/money/parse-amount';
import { union } from 'es-toolkit/array/union';
import { once } from 'es-toolkit/function/once';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { FormSelect, FormTextField } from '@/data/form-fields';
import type { Form } from '@/data/use-form';
import { Row, Stack } from '@/ui/layout';
import { useLocale } from './use-entry-form';

const FREQUENT_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'JPY', 'INR', 'SGD', 'AED', 'MXN', 'BRL'];
const CURRENCY_FIELD_WIDTH = 112;

const listCurrencyOptions = once(() =>
  union(FREQUENT_CURRENCIES, CURRENCY_CODES).map((code) => ({
    value: code,
    label: code,
    description: getCurrencyAffix(code, 'en-US', 'name'),
  })),
);

interface AmountFieldsProps<Values extends EntryFields> {
  form: Form<Values>;
  label?: string;
}

export function AmountFields<Values extends EntryFields>({
  form,
  label = 'Amount',
}: AmountFieldsProps<Values>): ReactElement {
  const placeholder = formatAmountInput(toMinorUnits(0), form.watch().currency, useLocale());
  return (
    <Row gap="md" align="start">
      <Stack grow>
        <FormTextField
          form={form}
          name={'amount' as Path<Values>}
          label={label}
          inputMode="decimal"
          placeholder={placeholder}
        />
      </Stack>
      <Stack style={{ minWidth: CURRENCY_FIELD_WIDTH }}>
        <FormSelect form={form} name={'currency' as Path<Values>} label="Currency" options={listCurrencyOptions()} />
      </Stack>
    </Row>
  );
}
