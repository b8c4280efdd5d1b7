import * as z from '../../../zod';

export const MAX_AMOUNT_MINOR = 10_000_000;

export const minorUnitsSchema = z.int().brand<'MinorUnits'>();

/** A signed whole number of a currency's smallest unit, such as cents. */
export type MinorUnits = z.output<typeof minorUnitsSchema>;

/** Brands `value`, normalizing negative zero. Throws unless it is a safe integer. */
export function toMinorUnits(value: number): MinorUnits {
  if (!Number.isSafeInteger(value)) throw new RangeError(`Minor units must be a safe integer, received ${value}`);
  return (value === 0 ? 0 : value) as MinorUnits;
}
