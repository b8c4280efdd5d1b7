import { cachePerSecond } from './cache-per-second';
import type { Localization } from './device';

export const localization: Localization = {
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  // Every row that shows a time asks for it, and a `DateTimeFormat` is slow to construct.
  getTimeZone: cachePerSecond(() => new Intl.DateTimeFormat().resolvedOptions().timeZone),
};
