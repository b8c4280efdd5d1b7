import { memoize } from 'es-toolkit/function/memoize';

/** An ISO 8601 instant, or milliseconds since the Unix epoch. */
export type Instant = string | number;

/** Returns a function from a time zone to its formatter. Constructing one is slow on Hermes, so each is cached. */
export function defineFormat(options: Intl.DateTimeFormatOptions): (timeZone: string) => Intl.DateTimeFormat {
  return memoize((timeZone: string) => new Intl.DateTimeFormat('en-US', { ...options, timeZone }));
}
