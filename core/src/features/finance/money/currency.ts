import * as currencies from 'dinero.js/currencies';
import * as z from '../../../zod';

/** Dinero models MGA and MRU in fifths. ISO 4217 gives both two decimals. */
const DECIMAL_COUNTS = new Map<string, number>(
  Object.values(currencies).map(({ code, base, exponent }) => [code, base === 10 ? exponent : 2]),
);

export const CURRENCY_CODES: readonly string[] = [...DECIMAL_COUNTS.keys()];

export function isCurrency(code: string): boolean {
  return DECIMAL_COUNTS.has(code);
}

export const currencySchema = z.string().refine(isCurrency, { error: 'Choose a currency from the list.', abort: true });

/** Returns the ISO 4217 exponent of `currency`. `Intl` differs from it, for HUF and IDR among others. */
export function getDecimalCount(currency: string): number {
  const decimalCount = DECIMAL_COUNTS.get(currency);
  if (decimalCount === undefined) throw new RangeError(`Unknown currency code "${currency}"`);
  return decimalCount;
}
