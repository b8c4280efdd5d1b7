import { formatMoney } from './format-money';
import { MAX_AMOUNT_MINOR, toMinorUnits } from './minor-units';

/** Returns why `minor` cannot be an entry's amount, naming the limit in `currency`. */
export function findAmountProblem(minor: number, currency: string): string | undefined {
  if (minor <= 0) return `The amount must be at least ${formatMoney(toMinorUnits(1), currency)}.`;
  if (minor <= MAX_AMOUNT_MINOR) return undefined;
  return `The amount can be at most ${formatMoney(toMinorUnits(MAX_AMOUNT_MINOR), currency)}.`;
}
