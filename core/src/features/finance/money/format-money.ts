import { memoize } from 'es-toolkit/function/memoize';
import { getDecimalCount } from './currency';
import { toMinorUnits, type MinorUnits } from './minor-units';

/** Returns what `locale` prints beside the digits of an amount: "$", "CHF" or "US dollars". */
export function getCurrencyAffix(
  currency: string,
  locale: string,
  currencyDisplay: 'symbol' | 'narrowSymbol' | 'name',
): string {
  const fractionDigits = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  const format = new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay, ...fractionDigits });
  return format.format(2).replace('2', '').trim();
}

const getCurrencyPrefix = memoize((currency: string): string => {
  const symbol = getCurrencyAffix(currency, 'en-US', 'symbol');
  return /[A-Z]$/.test(symbol) ? `${symbol}\u00a0` : symbol;
});

function getSign(minor: MinorUnits): string {
  if (minor === 0) return '';
  return minor > 0 ? '+' : '−';
}

/** Returns "-1240.75", for files and input fields. */
export function formatDecimal(minor: MinorUnits, currency: string, decimalMark = '.'): string {
  const decimalCount = getDecimalCount(currency);
  const digits = String(Math.abs(minor)).padStart(decimalCount + 1, '0');
  const integerLength = digits.length - decimalCount;
  const fraction = decimalCount === 0 ? '' : decimalMark + digits.slice(integerLength);
  return (minor < 0 ? '-' : '') + digits.slice(0, integerLength) + fraction;
}

/** Returns the absolute value as "1,240.75". */
export function formatAmount(minor: MinorUnits, currency: string): string {
  return formatDecimal(toMinorUnits(Math.abs(minor)), currency).replace(/^\d+/, (integerDigits) =>
    integerDigits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** Returns "$1,240.75", or "−$30.00" for a negative amount. */
export function formatMoney(minor: MinorUnits, currency: string): string {
  return (minor < 0 ? '−' : '') + getCurrencyPrefix(currency) + formatAmount(minor, currency);
}

/** Returns "+60.00" or "−30.00". */
export function formatSignedAmount(minor: MinorUnits, currency: string): string {
  return getSign(minor) + formatAmount(minor, currency);
}

/** Returns "+$60.00" or "−$30.00". */
export function formatSignedMoney(minor: MinorUnits, currency: string): string {
  return getSign(minor) + getCurrencyPrefix(currency) + formatAmount(minor, currency);
}
