import { mapValues } from 'es-toolkit/object/mapValues';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import * as z from '../../zod';
import type { UploadedMedia } from '../media/attachment';
import { createEntryFormSchema, entryFieldsSchema, type FieldProblem } from './forms';
import type { MinorUnits } from './money/minor-units';
import { formatAmountInput, parseAmount } from './money/parse-amount';
import { findSplitProblem, splitEqually } from './split';
import { KITTY_ID, type AmountsByParty, type EntryContent } from './tables';

const expenseFieldsSchema = entryFieldsSchema.extend({
  /** `null` keeps the several payers of an imported expense. */
  payerId: z.string().nullable(),
  /** With `'kitty'`, the forum itself bears the cost. */
  splitMode: z.enum(['equal', 'custom', 'kitty']),
  /** The parties of an equal split, in joining order. */
  sharerIds: z.array(z.string()),
  customShares: z.record(z.string(), z.string()),
  /** A new photo. In a correction, `null` erases the previous one and `undefined` keeps it. */
  receipt: z.custom<UploadedMedia>().nullish(),
});

export type ExpenseForm = z.input<typeof expenseFieldsSchema>;

const BLANK_OR_ZERO = /^[0.,\s]*$/;

/** Returns the typed shares that can be read, and the problem with each of the others, by party id. */
export function parseCustomShares(
  { customShares, currency }: Pick<ExpenseForm, 'customShares' | 'currency'>,
  locale: string,
): { shares: AmountsByParty; problems: Record<string, string> } {
  const shares: AmountsByParty = {};
  const problems: Record<string, string> = {};
  for (const [partyId, text] of Object.entries(customShares)) {
    if (BLANK_OR_ZERO.test(text)) continue;
    const { minor, problem } = parseAmount(text, currency, locale);
    if (problem === undefined) shares[partyId] = minor;
    else problems[partyId] = problem;
  }
  return { shares, problems };
}

function buildShares(
  values: ExpenseForm,
  amountMinor: MinorUnits,
  locale: string,
): { shares: AmountsByParty } | FieldProblem {
  if (values.splitMode === 'kitty') return { shares: { [KITTY_ID]: amountMinor } };
  if (values.splitMode === 'equal') {
    if (values.sharerIds.length === 0) return { path: ['sharerIds'], message: 'Choose at least one member.' };
    return { shares: splitEqually(amountMinor, values.sharerIds, values.payerId) };
  }
  const { shares, problems } = parseCustomShares(values, locale);
  const message = Object.values(problems)[0] ?? findSplitProblem(amountMinor, shares, values.currency);
  return message === undefined ? { shares } : { path: ['customShares'], message };
}

/** `previousPaid` holds the payers of the expense that is being corrected. */
export function createExpenseFormSchema(
  locale: string,
  previousPaid: AmountsByParty = {},
): z.ZodType<EntryContent, ExpenseForm> {
  return createEntryFormSchema(expenseFieldsSchema, locale, (values, amountMinor) => {
    const { currency, payerId, receipt } = values;
    const paid = payerId === null ? previousPaid : { [payerId]: amountMinor };
    if (findSplitProblem(amountMinor, paid, currency) !== undefined) {
      return { path: ['payerId'], message: 'Choose who paid the new amount.' };
    }
    const result = buildShares(values, amountMinor, locale);
    return 'shares' in result
      ? { kind: 'expense', currency, amountMinor, paid, shares: result.shares, receipt }
      : result;
  });
}

/** Returns the form that reproduces `expense`. `partyIds` are in joining order. */
export function toExpenseForm(expense: EntryContent, partyIds: readonly string[], locale: string): ExpenseForm {
  const { description, date, currency, amountMinor, paid, shares } = expense;
  const payerId = partyIds.find((partyId) => paid[partyId] === amountMinor) ?? null;
  const sharerIds = partyIds.filter((partyId) => partyId !== KITTY_ID && partyId in shares);
  const amount = formatAmountInput(amountMinor, currency, locale);
  const values = { description, date, currency, amount, payerId, sharerIds, customShares: {} };
  if (shares[KITTY_ID] === amountMinor) return { ...values, splitMode: 'kitty' };
  if (isEqual(shares, splitEqually(amountMinor, sharerIds, payerId))) return { ...values, splitMode: 'equal' };
  const customShares = mapValues(shares, (share) => formatAmountInput(share, currency, locale));
  return { ...values, splitMode: 'custom', customShares };
}
