import { getCalendars, getLocales } from 'expo-localization';
import type { Localization } from './device';

export const localization: Localization = {
  // Android 14 appends regional preferences, as in `en-US-u-fw-mon`. The speech recognizer expects a plain tag.
  getLocale: () => getLocales()[0].languageTag.replace(/-u-.*/, ''),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
