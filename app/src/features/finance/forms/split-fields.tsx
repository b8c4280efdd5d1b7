import { parseCustomShares, type ExpenseForm } from '@forum/core/features/finance/expense-form';
import { parseAmount } from '@forum/core/features/finance/money/parse-amount';
import type { Party } from '@forum/core/features/finance/parties';
import { findSplitProblem, splitEqually } from '@forum/core/features/finance/split';
import { KITTY_ID } from '@forum/core/features/finance/tables';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Form } from '@/data/use-form';
import { Field } from '@/ui/field';
import { Group } from '@/ui/group';
import { Row, Stack } from '@/ui/layout';
import type { Option } from '@/ui/option';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text, TextSlot } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { MoneyText } from '../amount-text';
import { PartyChecklist } from './party-checklist';
import { useLocale } from './use-entry-form';

const SPLIT_MODES: readonly Option<ExpenseForm['splitMode']>[] = [
  { value: 'equal', label: 'Equally' },
  { value: 'custom', label: 'Custom' },
  { value: 'kitty', label: 'Forum cost' },
];

interface SplitProps {
  form: Form<ExpenseForm>;
  people: readonly Party[];
}

function EqualShares({ form, people }: SplitProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'sharerIds' });
  const { amount, currency, payerId } = form.watch();
  const { minor } = parseAmount(amount, currency, useLocale());
  const shares = minor === undefined ? {} : splitEqually(minor, field.value, payerId);
  return (
    <PartyChecklist
      label="Split among"
      hideLabel
      parties={people}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      renderTrailing={(id) => shares[id] !== undefined && <MoneyText minor={shares[id]} currency={currency} />}
    />
  );
}

function CustomShares({ form, people }: SplitProps): ReactElement {
  const { field } = useController({ control: form.control, name: 'customShares' });
  const { problems } = parseCustomShares(form.watch(), useLocale());
  return (
    <Group>
      {people.map(({ id, name }) => (
        <Stack key={id} gap="xs" paddingY="sm">
          <Row gap="md">
            <Text grow>{name}</Text>
            <TextField
              label={`Share of ${name}`}
              hideLabel
              inputMode="decimal"
              placeholder="0"
              aria-invalid={id in problems}
              value={field.value[id] ?? ''}
              onChangeText={(text) => field.onChange({ ...field.value, [id]: text })}
              style={styles.shareInput}
            />
          </Row>
          <TextSlot role="alert" variant="small" tone="negative">
            {problems[id]}
          </TextSlot>
        </Stack>
      ))}
    </Group>
  );
}

export function SplitFields({ form, people, hasKitty }: SplitProps & { hasKitty: boolean }): ReactElement {
  const { field } = useController({ control: form.control, name: 'splitMode' });
  const isPaidByKitty = form.watch('payerId') === KITTY_ID;
  return (
    <Field label="Split">
      <SegmentedControl
        label="Split"
        options={SPLIT_MODES.filter(({ value }) => hasKitty || value !== 'kitty')}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'equal' && <EqualShares form={form} people={people} />}
      {field.value === 'custom' && <CustomShares form={form} people={people} />}
      {field.value === 'kitty' && (
        <Text variant="small" tone="muted">
          {isPaidByKitty
            ? 'The kitty covers this, so no member owes a share.'
            : 'The kitty covers this and owes it to the payer.'}
        </Text>
      )}
    </Field>
  );
}

/** What is left to assign in a custom split. */
export function UnassignedAmount({ values }: { values: ExpenseForm }): ReactElement | null {
  const locale = useLocale();
  const { minor } = parseAmount(values.amount, values.currency, locale);
  if (values.splitMode !== 'custom' || minor === undefined) return null;
  const problem = findSplitProblem(minor, parseCustomShares(values, locale).shares, values.currency);
  return (
    <Text
      role="status"
      aria-live="polite"
      align="center"
      weight="medium"
      tabular
      tone={problem ? 'negative' : 'positive'}
    >
      {problem ?? 'Fully assigned'}
    </Text>
  );
}

const styles = StyleSheet.create({ shareInput: { width: 120, textAlign: 'right' } });
