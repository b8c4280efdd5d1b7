import * as z from '../../zod';
import { findAmountProblem } from './money/amount-limits';
import { toMinorUnits, type MinorUnits } from './money/minor-units';
import { parseAmount } from './money/parse-amount';
import { toPaymentAmounts } from './settle-up';
import { splitEqually } from './split';
import { KITTY_ID, ledgerEntries, type EntryAmounts, type EntryContent } from './tables';

const { description, date, currency } = ledgerEntries.columns;

export const entryFieldsSchema = z.object({
  description: description.schema.min(1, 'Say what this is for.'),
  amount: z.string(),
  currency,
  date,
});

export type EntryFields = z.input<typeof entryFieldsSchema>;

export interface FieldProblem {
  path: string[];
  message: string;
}

/** Returns a schema that validates typed values and outputs the entry. `buildAmounts` gets the parsed `amount`. */
export function createEntryFormSchema<Values extends EntryFields>(
  fieldsSchema: z.ZodType<Values, Values>,
  locale: string,
  buildAmounts: (values: Values, amountMinor: MinorUnits) => EntryAmounts | FieldProblem,
): z.ZodType<EntryContent, Values> {
  function buildContent(values: Values, context: z.RefinementCtx): EntryContent {
    const { minor, problem } = parseAmount(values.amount, values.currency, locale);
    const result = problem === undefined ? buildAmounts(values, minor) : { path: ['amount'], message: problem };
    if ('kind' in result) return { ...result, description: values.description, date: values.date };
    context.addIssue({ code: 'custom', ...result });
    return z.NEVER;
  }
  // Unlike the transform, the refinement also runs while another field is invalid, so errors appear together.
  return fieldsSchema.superRefine((values, context) => void buildContent(values, context)).transform(buildContent);
}

const paymentFieldsSchema = entryFieldsSchema.extend({
  description: description.schema,
  fromId: z.string().min(1, 'Choose who paid.'),
  toId: z.string().min(1, 'Choose who was paid.'),
});

export type PaymentForm = z.input<typeof paymentFieldsSchema>;

export function createPaymentFormSchema(locale: string): z.ZodType<EntryContent, PaymentForm> {
  return createEntryFormSchema(paymentFieldsSchema, locale, (values, amountMinor) =>
    values.fromId === values.toId
      ? { path: ['toId'], message: 'Choose someone else.' }
      : toPaymentAmounts({ ...values, amountMinor }),
  );
}

const chargeFieldsSchema = entryFieldsSchema.extend({
  kind: z.enum(['dues', 'fine']),
  partyIds: z.array(z.string()),
});

/** Dues or a fine. `amount` is what each of `partyIds` owes. */
export type ChargeForm = z.input<typeof chargeFieldsSchema>;

export function createChargeFormSchema(locale: string): z.ZodType<EntryContent, ChargeForm> {
  return createEntryFormSchema(chargeFieldsSchema, locale, ({ kind, currency, partyIds }, shareMinor) => {
    if (partyIds.length === 0) return { path: ['partyIds'], message: 'Choose at least one member.' };
    const amountMinor = toMinorUnits(shareMinor * partyIds.length);
    const problem = findAmountProblem(amountMinor, currency);
    if (problem !== undefined) return { path: ['amount'], message: `${problem} That is for everyone together.` };
    const shares = splitEqually(amountMinor, partyIds);
    return { kind, currency, amountMinor, paid: { [KITTY_ID]: amountMinor }, shares };
  });
}
