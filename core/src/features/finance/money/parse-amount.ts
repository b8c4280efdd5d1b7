import { memoize } from 'es-toolkit/function/memoize';
import { findAmountProblem } from './amount-limits';
import { getDecimalCount, isCurrency } from './currency';
import {
  isAmbiguousDecimal,
  listValidDecimalMarks,
  readDecimal,
  splitNumberText,
  type DecimalMark,
} from './decimal-text';
import { formatDecimal, getCurrencyAffix } from './format-money';
import { toMinorUnits, type MinorUnits } from './minor-units';

export type ParsedAmount = { minor: MinorUnits; problem?: never } | { minor?: never; problem: string };

const getLocaleMarks = memoize((locale: string): { decimalMark: DecimalMark; groupMark: string | undefined } => {
  const format = new Intl.NumberFormat(locale);
  return {
    decimalMark: format.format(0.5).includes(',') ? ',' : '.',
    groupMark: /[.,]/.exec(format.format(1_000_000))?.[0],
  };
});

/** Returns the text for an amount field, which `parseAmount` reads back as `minor`. */
export function formatAmountInput(minor: MinorUnits, currency: string, locale: string): string {
  return formatDecimal(minor, currency, getLocaleMarks(locale).decimalMark);
}

function isAffixOfCurrency(affix: string, currency: string, locale: string): boolean {
  const narrowSymbol = getCurrencyAffix(currency, 'en-US', 'narrowSymbol');
  const countrySymbol = currency.slice(0, 2) + narrowSymbol;
  const localSymbols = ['en-US', locale].map((symbolLocale) => getCurrencyAffix(currency, symbolLocale, 'symbol'));
  return [currency, narrowSymbol, countrySymbol, ...localSymbols].some(
    (symbol) => symbol.normalize('NFKC').replace(/[\s.]/g, '').toUpperCase() === affix.toUpperCase(),
  );
}

/** Returns the decimal mark for digits such as "1,240", only if the currency and the locale imply the same reading. */
function resolveDecimalMark(digits: string, currency: string, locale: string): DecimalMark | undefined {
  const { decimalMark, groupMark } = getLocaleMarks(locale);
  const expectedMark = getDecimalCount(currency) >= 3 ? decimalMark : groupMark;
  return expectedMark !== undefined && digits.includes(expectedMark) ? decimalMark : undefined;
}

function describeAmbiguity(digits: string, currency: string, locale: string): string {
  const integerText = digits.replace(/\D/g, '');
  const decimalMinor = toMinorUnits(Math.round(Number(integerText) * 10 ** (getDecimalCount(currency) - 3)));
  const decimalText = formatAmountInput(decimalMinor, currency, locale);
  return `“${digits}” can be read two ways. Did you mean ${integerText} or ${decimalText}?`;
}

/** Reads a typed amount in any common notation. An ambiguous one is a problem: it is never guessed or rounded. */
export function parseAmount(text: string, currency: string, locale: string): ParsedAmount {
  if (!isCurrency(currency)) return { problem: 'Choose a currency from the list.' };
  if (text.trim() === '') return { problem: 'Enter an amount.' };

  const formatProblem = `Enter an amount such as ${formatAmountInput(toMinorUnits(7250), currency, locale)}.`;
  const numberText = splitNumberText(text);
  if (!numberText) return { problem: formatProblem };
  const { isNegative, digits, affix } = numberText;
  if (affix !== '' && !isAffixOfCurrency(affix, currency, locale)) {
    return { problem: `This amount is in ${currency}. Remove “${affix}” or change the currency.` };
  }

  const isAmbiguous = isAmbiguousDecimal(digits);
  const decimalMark = isAmbiguous ? resolveDecimalMark(digits, currency, locale) : listValidDecimalMarks(digits)[0];
  const value = decimalMark && readDecimal(digits, decimalMark);
  if (value === undefined)
    return { problem: isAmbiguous ? describeAmbiguity(digits, currency, locale) : formatProblem };

  const decimalCount = getDecimalCount(currency);
  if (Number(value.toFixed(decimalCount)) !== value) {
    return { problem: `${currency} amounts have ${decimalCount === 0 ? 'no' : `at most ${decimalCount}`} decimals.` };
  }
  const minor = Math.round((isNegative ? -value : value) * 10 ** decimalCount);
  const problem = findAmountProblem(minor, currency);
  return problem === undefined ? { minor: toMinorUnits(minor) } : { problem };
}
