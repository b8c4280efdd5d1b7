import * as z from '../zod';

/** A lower-case UUID, so that ids compare equal in JavaScript whenever they do in PostgreSQL. */
export const idSchema = z.uuid().lowercase();

/** PostgreSQL has no year 0, and date arithmetic near 9999 leaves the four-digit format on every member's device. */
const SUPPORTED_YEAR_PATTERN = /^[12]\d{3}-/;

/** An instant in the form of `Date.toISOString()`, so that string order is time order. Stored as `timestamptz`. */
export const instantSchema = z.iso.datetime({ precision: 3 }).regex(SUPPORTED_YEAR_PATTERN, 'Check the year.');

/** A calendar date, `YYYY-MM-DD`, that belongs to no time zone. Stored as `date`. */
export const dateSchema = z.iso.date('Choose a date.').regex(SUPPORTED_YEAR_PATTERN, 'Check the year.');

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Choose a time zone from the list.');
