import { getCalendars, getLocales } from 'expo-localization';
import { cachePerSecond } from './cache-per-second';
import type { Localization } from './device';

export const localization: Localization = {
  // Android 14 appends regional preferences, as in `en-US-u-fw-mon`. The speech recognizer expects a plain tag.
  getLocale: () => getLocales()[0].languageTag.replace(/-u-.*/, ''),
  // Every row that shows a time asks for it, and `getCalendars` is a synchronous native call.
  getTimeZone: cachePerSecond(() => getCalendars()[0].timeZone ?? 'UTC'),
};
